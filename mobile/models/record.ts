import type { Involvement } from '@watchlamp/contract/recordDetail';
import type { RecordType, TypedRecord, Vehicle } from '@watchlamp/contract/records';
import { calculateAge, formatCalendarDate } from './calendarDate';
import type { TimeFormatter } from './time';

export const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  person: 'Person',
  vehicle: 'Vehicle',
  property: 'Property',
  incident: 'Incident',
  report: 'Report',
};

export interface RecordFormatContext extends Pick<TimeFormatter, 'formatDateTime'> {
  today: string;
}

/** `short` fields share a line, and `copyable` ones have a copy button. */
export interface RecordField {
  label: string;
  value: string;
  layout: 'short' | 'long' | 'copyable';
}

type OptionalField = Omit<RecordField, 'value'> & { value: string | null };

function joinPresent(parts: (string | number | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function describeVehicle({ color, year, make, model }: Vehicle): string {
  return joinPresent([color, year, make, model], ' ');
}

/** The lines under a record's label in a list, by which an officer tells namesakes apart. */
export function listSummaryLines(
  { type, record }: TypedRecord,
  { today, formatDateTime }: RecordFormatContext,
): string[] {
  const buildLines = (...lines: (string | null)[][]): string[] =>
    lines.map((parts) => joinPresent(parts, ' · ')).filter(Boolean);
  switch (type) {
    case 'person': {
      const { dob, sex, aliases, address } = record;
      return buildLines(
        [dob && formatCalendarDate(dob), dob && `Age\u00A0${calculateAge(dob, today)}`, sex],
        [aliases.length > 0 ? `AKA ${aliases.join('; ')}` : null],
        [address],
      );
    }
    case 'vehicle':
      return buildLines([describeVehicle(record)], [record.vin && `VIN ${record.vin}`]);
    case 'property':
      return buildLines([record.category, record.serial && `Serial ${record.serial}`]);
    case 'incident':
      return buildLines([record.type], [formatDateTime(record.occurredAt)], [record.address]);
    case 'report':
      return buildLines([record.title]);
  }
}

function listOptionalFields(
  { type, record }: TypedRecord,
  { today, formatDateTime }: RecordFormatContext,
): OptionalField[] {
  switch (type) {
    case 'person': {
      const { dob, licenseState } = record;
      const licenseLabel = joinPresent(['Driver’s license', licenseState], ' · ');
      return [
        { label: 'Date of birth', value: dob && formatCalendarDate(dob), layout: 'short' },
        { label: 'Age', value: dob && String(calculateAge(dob, today)), layout: 'short' },
        { label: 'Sex', value: record.sex, layout: 'short' },
        { label: 'Also known as', value: record.aliases.join('; '), layout: 'long' },
        { label: 'Description', value: record.description, layout: 'long' },
        { label: licenseLabel, value: record.licenseNumber, layout: 'copyable' },
        { label: 'Address', value: record.address, layout: 'copyable' },
      ];
    }
    case 'vehicle':
      return [
        { label: 'Vehicle', value: describeVehicle(record), layout: 'long' },
        {
          label: joinPresent(['Plate', record.plateState], ' · '),
          value: record.plate,
          layout: 'copyable',
        },
        { label: 'VIN', value: record.vin, layout: 'copyable' },
      ];
    case 'property':
      return [
        { label: 'Description', value: record.description, layout: 'long' },
        { label: 'Category', value: record.category, layout: 'long' },
        { label: 'Serial number', value: record.serial, layout: 'copyable' },
      ];
    case 'incident':
      return [
        { label: 'Type', value: record.type, layout: 'short' },
        { label: 'Occurred', value: formatDateTime(record.occurredAt), layout: 'short' },
        { label: 'Incident number', value: record.number, layout: 'copyable' },
        { label: 'Address', value: record.address, layout: 'copyable' },
      ];
    case 'report':
      return [
        { label: 'Title', value: record.title, layout: 'long' },
        { label: 'Report number', value: record.number, layout: 'copyable' },
      ];
  }
}

export function listRecordFields(record: TypedRecord, context: RecordFormatContext): RecordField[] {
  return listOptionalFields(record, context).filter((field): field is RecordField =>
    Boolean(field.value),
  );
}

/**
 * The line above the other record's label. A role describes the person, or else what takes part in
 * an incident: a person's screen reads "Suspect in incident", and the incident's reads "Suspect".
 */
export function describeInvolvement(
  viewedType: RecordType,
  { role, toId, other }: Involvement,
): string {
  const capitalizedRole = role.charAt(0).toUpperCase() + role.slice(1);
  if (viewedType === other.type) {
    // Between two persons the role describes the `from` end, as in "Parent of".
    return viewedType === 'person' && other.id === toId ? `${capitalizedRole} of` : capitalizedRole;
  }
  if (viewedType === 'report') return 'Report on incident';
  if (other.type === 'incident') return `${capitalizedRole} in incident`;
  return viewedType === 'person' ? `${capitalizedRole} of ${other.type}` : capitalizedRole;
}
