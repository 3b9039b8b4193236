import type { RecordDetail, RecordWarning } from '@watchlamp/contract/recordDetail';
import type { RecordReference, Report, TypedRecord } from '@watchlamp/contract/records';
import { listAttachments } from '../attachments/queries';
import type { Database } from '../database/schema';
import { RequestError } from '../http/requestError';
import { getInvolvementPage } from './involvements';
import { findRecord, toReferenceKey } from './queries';
import { addHolderLabels, getCarriedWarnings } from './warnings';

export async function getRecord(
  database: Database,
  reference: RecordReference,
): Promise<TypedRecord> {
  const record = await findRecord(database, reference);
  if (record) return record;
  throw new RequestError(404, 'record_not_found', `There is no ${reference.type} ${reference.id}`);
}

async function listRecordWarnings(
  database: Database,
  record: RecordReference,
  now: Date,
): Promise<RecordWarning[]> {
  const warningsByRecord = await getCarriedWarnings(database, [record], now);
  const warnings = warningsByRecord.get(toReferenceKey(record)) ?? [];
  const labeledWarnings = await addHolderLabels(database, warnings);
  return labeledWarnings.map((warning) => ({ ...warning, via: warning.via ?? undefined }));
}

function listIncidentReports(database: Database, incidentId: string): Promise<Report[]> {
  return database
    .selectFrom('reports')
    .select(['number', 'title', 'incidentId'])
    .where('incidentId', '=', incidentId)
    .orderBy('number')
    .execute();
}

export async function getRecordDetail(
  database: Database,
  reference: RecordReference,
  now: Date,
): Promise<RecordDetail> {
  const record = await getRecord(database, reference);
  const [warnings, involvementPage, reports, attachments] = await Promise.all([
    listRecordWarnings(database, record, now),
    getInvolvementPage(database, record, { offset: 0, now }),
    record.type === 'incident' ? listIncidentReports(database, record.id) : [],
    listAttachments(database, record.type, record.id),
  ]);
  return { ...record, warnings, ...involvementPage, reports, attachments };
}
