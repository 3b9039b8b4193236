import type { RecordWarning } from '@watchlamp/contract/recordDetail';
import { formatRecordLabel, type TypedRecord } from '@watchlamp/contract/records';
import type { SearchQuery, SearchReply } from '@watchlamp/contract/search';
import type { AuditSubject } from '../audit/auditLog';

/** Each searchable result costs index rows in the audit log. `resultIds` lists them all. */
const SEARCHABLE_RESULT_COUNT = 10;

function getAuditLabel(typedRecord: TypedRecord): string {
  const { type, record } = typedRecord;
  if (type === 'vehicle') return record.plate;
  if (type === 'property' && record.serial) return record.serial;
  return formatRecordLabel(typedRecord);
}

export function describeRecordView(
  typedRecord: TypedRecord,
  warnings: RecordWarning[] = [],
): AuditSubject {
  const { type, id, record } = typedRecord;
  const vins = type === 'vehicle' && record.vin ? [record.vin] : [];
  const warningHolders = warnings.flatMap((warning) => [warning.recordId, warning.recordLabel]);
  return {
    targetType: type,
    targetId: id,
    targetLabel: getAuditLabel(typedRecord),
    searchTerms: [...vins, ...warningHolders],
  };
}

export function describeSearch(query: SearchQuery, { results }: SearchReply): AuditSubject {
  const { type, ...terms } = query;
  const name = [terms.lastName, terms.firstName].filter(Boolean).join(', ');
  const identifiers = {
    person: [name, terms.licenseNumber],
    vehicle: [terms.plate, terms.vin],
    property: [terms.serial, terms.description],
    incident: [terms.number],
  }[type].filter((term): term is string => Boolean(term));
  const resultTerms = results
    .slice(0, SEARCHABLE_RESULT_COUNT)
    .flatMap((result) => [result.id, getAuditLabel(result)]);
  return {
    targetType: type,
    targetLabel: identifiers[0],
    searchTerms: [...identifiers, ...resultTerms],
    detail: { query: terms, resultCount: results.length, resultIds: results.map(({ id }) => id) },
  };
}
