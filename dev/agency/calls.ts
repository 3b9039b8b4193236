import type { LinkChanges, LinkItem } from '@watchlamp/contract/link/changes';
import { formatCaseNumber, subtractMinutes } from './timeline';

const MINUTES_PER_DAY = 24 * 60;
const STATUS_SEQUENCE = ['dispatched', 'enroute', 'onscene', 'available'] as const;

interface CallDefinition extends Pick<
  LinkItem<'calls'>,
  'id' | 'nature' | 'priority' | 'address' | 'zoneId' | 'incidentId'
> {
  sequence: number;
  ageMinutes: number;
  /** For each unit, the minutes since it entered each status of STATUS_SEQUENCE that it reached. */
  statusAgesByUnit?: Record<string, number[]>;
  clearing?: { ageMinutes: number; disposition: string };
}

const OPEN_CALLS: CallDefinition[] = [
  {
    id: 'call-domestic',
    sequence: 4812,
    nature: 'Domestic disturbance',
    priority: 1,
    address: '418 Alder St Apt 3',
    zoneId: 'A',
    incidentId: 'incident-domestic',
    ageMinutes: 4,
    statusAgesByUnit: { U11: [3.4, 3], U12: [0.5] },
  },
  {
    id: 'call-shoplifting',
    sequence: 4814,
    nature: 'Shoplifter in custody',
    priority: 3,
    address: '2200 Tidewater Blvd',
    zoneId: 'B',
    ageMinutes: 2,
  },
  {
    id: 'call-parking',
    sequence: 4803,
    nature: 'Blocked driveway',
    priority: 5,
    address: '931 Juniper Ave',
    zoneId: 'C',
    ageMinutes: 26,
  },
  {
    id: 'call-alarm',
    sequence: 4813,
    nature: 'Commercial burglary alarm',
    priority: 2,
    address: '1250 Cannery Row',
    zoneId: 'H',
    ageMinutes: 3,
    statusAgesByUnit: { H1: [1] },
  },
  {
    id: 'call-collision',
    sequence: 4811,
    nature: 'Injury collision',
    priority: 1,
    address: 'S Main St / Foundry Ave',
    zoneId: 'B',
    ageMinutes: 6,
    statusAgesByUnit: { U21: [5.5, 5, 1], U22: [5, 4.5] },
  },
  {
    id: 'call-welfare',
    sequence: 4808,
    nature: 'Welfare check',
    priority: 3,
    address: '26 Heron Ct',
    zoneId: 'A',
    ageMinutes: 12,
    statusAgesByUnit: { U15: [5, 4] },
  },
  {
    id: 'call-traffic-stop',
    sequence: 4810,
    nature: 'Traffic stop',
    priority: 2,
    address: 'Orchard Blvd / Quarry Rd',
    zoneId: 'C',
    incidentId: 'incident-traffic-stop',
    ageMinutes: 7,
    statusAgesByUnit: { T7: [7, 6.9, 6.8], U31: [5, 4.8, 2] },
  },
  {
    id: 'call-trespass',
    sequence: 4805,
    nature: 'Trespassing',
    priority: 4,
    address: '60 Ferry St',
    zoneId: 'B',
    ageMinutes: 24,
    statusAgesByUnit: { U23: [21, 20, 14] },
  },
];

const CLEARED_CALLS = [
  {
    sequence: 4779,
    nature: 'Theft from vehicle',
    priority: 4,
    address: '1504 Lantern St',
    ageMinutes: 95,
    unitId: 'U12',
    disposition: 'RPT',
  },
  {
    sequence: 4761,
    nature: 'Suspicious person',
    priority: 3,
    address: '300 N Main St',
    ageMinutes: 190,
    unitId: 'U12',
    disposition: 'GOA',
  },
  {
    sequence: 4310,
    nature: 'Noise complaint',
    priority: 4,
    address: '418 Alder St Apt 5',
    ageMinutes: 6.2 * MINUTES_PER_DAY,
    unitId: 'U15',
    disposition: 'ADV',
  },
  {
    sequence: 3877,
    nature: 'Domestic disturbance',
    priority: 1,
    address: '418 Alder St Apt 3',
    ageMinutes: 12.9 * MINUTES_PER_DAY,
    unitId: 'U11',
    disposition: 'GOA',
  },
  {
    sequence: 1642,
    nature: 'Assault',
    priority: 1,
    address: '418 Alder St Apt 3',
    ageMinutes: 47.1 * MINUTES_PER_DAY,
    unitId: 'U11',
    disposition: 'ARR',
  },
].map(({ unitId, disposition, ...call }): CallDefinition => {
  const clearedAgeMinutes = call.ageMinutes - 34;
  const statusAges = [call.ageMinutes - 1, call.ageMinutes - 2, call.ageMinutes - 8];
  return {
    ...call,
    id: `call-${call.sequence}`,
    zoneId: 'A',
    statusAgesByUnit: { [unitId]: [...statusAges, clearedAgeMinutes] },
    clearing: { ageMinutes: clearedAgeMinutes, disposition },
  };
});

function buildCall(definition: CallDefinition, now: Date): LinkItem<'calls'> {
  const { sequence, ageMinutes, statusAgesByUnit, clearing, ...fields } = definition;
  const createdAt = subtractMinutes(now, ageMinutes);
  return {
    ...fields,
    number: formatCaseNumber(createdAt, sequence),
    createdAt,
    clearedAt: clearing && subtractMinutes(now, clearing.ageMinutes),
    disposition: clearing?.disposition,
  };
}

function buildAssignments(
  { id: callId, statusAgesByUnit = {} }: CallDefinition,
  now: Date,
): LinkItem<'assignments'>[] {
  return Object.entries(statusAgesByUnit).flatMap(([unitId, statusAges]) =>
    STATUS_SEQUENCE.flatMap((status, index) => {
      const ageMinutes = statusAges[index];
      if (ageMinutes === undefined) return [];
      return { callId, unitId, status, at: subtractMinutes(now, ageMinutes) };
    }),
  );
}

export function buildCalls(now: Date): LinkChanges {
  const definitions = [...CLEARED_CALLS, ...OPEN_CALLS];
  return {
    calls: definitions.map((definition) => buildCall(definition, now)),
    assignments: definitions.flatMap((definition) => buildAssignments(definition, now)),
  };
}
