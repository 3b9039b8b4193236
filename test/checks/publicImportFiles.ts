import type { ImportKind } from '@watchlamp/contract/import';
import { z } from 'zod';

export type Row = Record<string, string | undefined>;

export interface PublicFile {
  path: string;
  kind: ImportKind;
  timeZone: string;
  mapOptions?: string[];
  /** Returns the stored columns for a row of the file, or null if the row must be refused. */
  buildExpectedRow(row: Row): Row | null;
}

function joinParts(...parts: (string | undefined)[]): string {
  return parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(' ');
}

function buildFebrlPerson(row: Row): Row | null {
  const dob = row.date_of_birth?.replace(/^(\d{4})(\d\d)/, '$1-$2-');
  if (!row.surname || (dob && !z.iso.date().safeParse(dob).success)) return null;
  const address = joinParts(row.street_number, row.address_1, row.address_2);
  return { id: row.rec_id, last_name: row.surname, first_name: row.given_name, dob, address };
}

export const PUBLIC_FILES: PublicFile[] = [
  {
    path: 'incidents/chicago_crimes.csv',
    kind: 'incidents',
    timeZone: 'America/Chicago',
    buildExpectedRow: (row) => ({
      id: row.ID,
      number: row['Case Number'],
      occurred_at: row.Date,
      type: row['Primary Type'],
      address: row.Block,
    }),
  },
  {
    path: 'incidents/san_diego_police_2023.csv',
    kind: 'incidents',
    timeZone: 'America/Los_Angeles',
    buildExpectedRow(row) {
      if (!row.call_type) return null;
      return {
        id: row.incident_num,
        number: row.incident_num,
        occurred_at: row.date_time,
        type: row.call_type,
        address: joinParts(
          row.address_road_intersecting ? '' : row.address_number_primary,
          row.address_dir_primary,
          row.address_road_primary,
          row.address_sfx_primary,
          row.address_road_intersecting && `& ${row.address_road_intersecting}`,
        ),
      };
    },
  },
  {
    path: 'incidents/san_diego_beats.csv',
    kind: 'zones',
    timeZone: 'America/Los_Angeles',
    buildExpectedRow: (row) => ({ id: row.beat, name: row.neighborhood }),
  },
  {
    path: 'incidents/san_diego_dispositions.csv',
    kind: 'dispositions',
    timeZone: 'America/Los_Angeles',
    buildExpectedRow: (row) => ({ code: row.dispo_code, label: row.description }),
  },
  {
    path: 'names/febrl2.csv',
    kind: 'persons',
    timeZone: 'Australia/Sydney',
    buildExpectedRow: buildFebrlPerson,
  },
  {
    path: 'names/febrl3.csv',
    kind: 'persons',
    timeZone: 'Australia/Sydney',
    buildExpectedRow: buildFebrlPerson,
  },
  {
    path: 'calls/dallas_police_active_2025.csv',
    kind: 'incidents',
    timeZone: 'America/Chicago',
    mapOptions: ['occurredAt=Date+Time', 'address=Block+Location'],
    buildExpectedRow: (row) => ({
      id: row['Incident Number'],
      occurred_at: joinParts(row.Date, row.Time),
      type: row['Nature of Call'],
      address: joinParts(row.Block, row.Location),
    }),
  },
];
