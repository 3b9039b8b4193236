import { hash } from 'node:crypto';
import type { LinkChanges, LinkItem } from '@watchlamp/contract/link/changes';
import { buildInvolvement } from './involvements';
import { formatCaseNumber, subtractDays } from './timeline';
import {
  buildAddress,
  EYE_COLORS,
  FEMALE_FIRST_NAMES,
  getCyclicItem,
  HAIR_COLORS,
  INCIDENT_TYPES,
  LAST_NAMES,
  MALE_FIRST_NAMES,
  PROPERTY_TYPES,
  VEHICLE_COLORS,
  VEHICLE_MODELS,
} from './vocabulary';

const PERSON_COUNT = 320;
const VEHICLE_COUNT = 220;
const INCIDENT_COUNT = 150;
const WARNING_COUNT = 24;
const LATEST_BIRTH_DATE = new Date('2006-01-01');

const WARNING_TYPES = [
  { kind: 'warrant', text: 'Misdemeanor warrant: failure to appear. Bail $2,500.' },
  { kind: 'alert', text: 'Has resisted arrest. Request a second unit.' },
  { kind: 'warrant', text: 'Felony warrant: probation violation. No bail.' },
  { kind: 'alert', text: 'Diabetic. May seem intoxicated when blood sugar is low.' },
  { kind: 'alert', text: 'Respondent in an active protection order.' },
] as const;

function buildList<Item>(count: number, buildItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => buildItem(index));
}

/** Replaces each `A` of `pattern` with a letter and each `9` with a digit, determined by `seed`. */
function fillPattern(pattern: string, seed: string): string {
  const bytes = hash('sha256', seed, 'buffer');
  return pattern.replace(/[A9]/g, (placeholder, offset: number) => {
    const alphabet = placeholder === 'A' ? 'BCDFGHJKLMNPRSTVWXZ' : '0123456789';
    return alphabet.charAt(bytes.readUInt8(offset) % alphabet.length);
  });
}

function buildPerson(index: number): LinkItem<'persons'> {
  const isFemale = index % 2 === 0;
  const heightInches = (isFemale ? 61 : 66) + (index % 9);
  const weightPounds = (isFemale ? 115 : 150) + (index % 13) * 5;
  return {
    id: `person-${index}`,
    lastName: getCyclicItem(LAST_NAMES, index),
    firstName: getCyclicItem(isFemale ? FEMALE_FIRST_NAMES : MALE_FIRST_NAMES, index),
    dob: subtractDays(LATEST_BIRTH_DATE, (index * 7919) % 19_000).slice(0, 10),
    sex: isFemale ? 'F' : 'M',
    licenseNumber: fillPattern('A999999', `license-${index}`),
    licenseState: 'OR',
    description:
      `${Math.floor(heightInches / 12)} ft ${heightInches % 12} in, ${weightPounds} lb, ` +
      `${getCyclicItem(HAIR_COLORS, index)} hair, ${getCyclicItem(EYE_COLORS, index)} eyes`,
    address: buildAddress(index),
  };
}

function buildVehicle(index: number): LinkItem<'vehicles'> {
  return {
    id: `vehicle-${index}`,
    plate: fillPattern('999AAA', `plate-${index}`),
    plateState: getCyclicItem(['OR', 'OR', 'OR', 'WA', 'CA'], index),
    vin: fillPattern('1AAAA99A9AA999999', `vin-${index}`),
    ...getCyclicItem(VEHICLE_MODELS, index),
    year: 2009 + (index % 17),
    color: getCyclicItem(VEHICLE_COLORS, index),
  };
}

function buildProperty(index: number): LinkItem<'properties'> {
  return {
    id: `property-${index}`,
    serial: fillPattern('AA9999999', `serial-${index}`),
    ...getCyclicItem(PROPERTY_TYPES, index),
  };
}

function buildIncident(index: number, now: Date): LinkItem<'incidents'> {
  const occurredAt = subtractDays(now, 1 + index * 0.83);
  return {
    id: `incident-${index}`,
    number: formatCaseNumber(occurredAt, 1190 - index * 2),
    occurredAt,
    type: getCyclicItem(INCIDENT_TYPES, index),
    address: buildAddress(index),
  };
}

function buildIncidentInvolvements(index: number): LinkItem<'involvements'>[] {
  const otherRole = getCyclicItem(['Suspect', 'Witness', 'Reporting party'], index);
  return [
    buildInvolvement(`person-${index}`, 'Victim', `incident-${index}`),
    buildInvolvement(`person-${index + INCIDENT_COUNT}`, otherRole, `incident-${index}`),
    buildInvolvement(`person-${index}`, 'Owner', `property-${index}`),
    buildInvolvement(`property-${index}`, 'Evidence', `incident-${index}`),
  ];
}

function buildWarning(index: number): LinkItem<'warnings'> {
  return {
    id: `warning-${index}`,
    recordType: 'person',
    recordId: `person-${index * 13}`,
    ...getCyclicItem(WARNING_TYPES, index),
  };
}

/** Background records that give searches realistic result counts. The output is deterministic. */
export function buildGeneratedRecords(now: Date): LinkChanges {
  return {
    persons: buildList(PERSON_COUNT, buildPerson),
    vehicles: buildList(VEHICLE_COUNT, buildVehicle),
    properties: buildList(INCIDENT_COUNT, buildProperty),
    incidents: buildList(INCIDENT_COUNT, (index) => buildIncident(index, now)),
    warnings: buildList(WARNING_COUNT, buildWarning),
    involvements: [
      ...buildList(VEHICLE_COUNT, (index) =>
        buildInvolvement(`person-${index}`, 'Owner', `vehicle-${index}`),
      ),
      ...buildList(INCIDENT_COUNT, buildIncidentInvolvements).flat(),
    ],
  };
}
