import type { LinkItem } from '@watchlamp/contract/link/changes';

export const FICTIONAL_AGENCY = { name: 'Marlow Bay Police', timeZone: 'America/Los_Angeles' };

export const ZONES: LinkItem<'zones'>[] = [
  { id: 'A', name: 'Zone A' },
  { id: 'B', name: 'Zone B' },
  { id: 'C', name: 'Zone C' },
  { id: 'H', name: 'Harbor' },
];

export const DISPOSITIONS: LinkItem<'dispositions'>[] = [
  { code: 'RPT', label: 'Report taken' },
  { code: 'ADV', label: 'Advised' },
  { code: 'ARR', label: 'Arrest made' },
  { code: 'CIT', label: 'Citation issued' },
  { code: 'FAL', label: 'False alarm' },
  { code: 'GOA', label: 'Gone on arrival' },
  { code: 'REF', label: 'Referred to another agency' },
  { code: 'UNF', label: 'Unfounded' },
];

export const UNITS: LinkItem<'units'>[] = [
  { id: 'U11', zoneId: 'A' },
  { id: 'U12', zoneId: 'A' },
  { id: 'U14', zoneId: 'A' },
  { id: 'U15', zoneId: 'A' },
  { id: 'S1', zoneId: 'A' },
  { id: 'U21', zoneId: 'B' },
  { id: 'U22', zoneId: 'B' },
  { id: 'U23', zoneId: 'B' },
  { id: 'U24', zoneId: 'B', inService: false },
  { id: 'K9', zoneId: 'B' },
  { id: 'U31', zoneId: 'C' },
  { id: 'U32', zoneId: 'C' },
  { id: 'U33', zoneId: 'C' },
  { id: 'T7', zoneId: 'C' },
  { id: 'H1', zoneId: 'H' },
  { id: 'H2', zoneId: 'H', inService: false },
];
