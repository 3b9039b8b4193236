import type { LinkChanges, LinkItem } from '@watchlamp/contract/link/changes';
import { buildInvolvement } from './involvements';
import { formatCaseNumber, getDateAfterDays, subtractDays, subtractMinutes } from './timeline';

const PERSONS: LinkItem<'persons'>[] = [
  {
    id: 'person-voss',
    lastName: 'Voss',
    firstName: 'Raymond',
    middleName: 'Lee',
    aliases: ['Ray Vance'],
    dob: '1984-03-17',
    sex: 'M',
    licenseNumber: 'B418207',
    licenseState: 'OR',
    description: '6 ft 1 in, 205 lb, brown hair, gray eyes. Anchor tattoo on left forearm.',
    address: '418 Alder St Apt 3',
  },
  {
    id: 'person-keller',
    lastName: 'Keller',
    firstName: 'Dana',
    dob: '1988-11-02',
    sex: 'F',
    licenseNumber: 'C902551',
    licenseState: 'OR',
    description: '5 ft 5 in, 130 lb, red hair, green eyes',
    address: '418 Alder St Apt 3',
  },
  {
    id: 'person-voss-senior',
    lastName: 'Voss',
    firstName: 'Harold',
    dob: '1955-07-29',
    sex: 'M',
    description: '5 ft 11 in, 180 lb, gray hair, gray eyes',
    address: '77 Quarry Rd',
  },
  { id: 'person-foss', lastName: 'Foss', firstName: 'Raymond', dob: '1991-05-08', sex: 'M' },
  {
    id: 'person-whitlock',
    lastName: 'Whitlock',
    firstName: 'Edith',
    dob: '1941-01-23',
    sex: 'F',
    description: '5 ft 2 in, 110 lb, white hair, blue eyes. Uses a cane.',
    address: '26 Heron Ct',
  },
];

const VEHICLES: LinkItem<'vehicles'>[] = [
  {
    id: 'vehicle-voss',
    plate: '482KTW',
    plateState: 'OR',
    vin: '1GCRK44E7DZ208315',
    make: 'Chevrolet',
    model: 'Silverado',
    year: 2013,
    color: 'Black',
  },
  {
    id: 'vehicle-stolen',
    plate: '915MBX',
    plateState: 'WA',
    vin: '2HGFC27F4JH551902',
    make: 'Honda',
    model: 'Civic',
    year: 2018,
    color: 'Blue',
  },
];

const PROPERTIES: LinkItem<'properties'>[] = [
  {
    id: 'property-pistol',
    serial: 'KD774120',
    description: 'Pistol, 9 mm, black',
    category: 'Firearm',
  },
];

function buildIncidents(now: Date): LinkItem<'incidents'>[] {
  return [
    {
      id: 'incident-domestic',
      sequence: 1207,
      occurredAt: subtractMinutes(now, 4),
      type: 'Domestic disturbance',
      address: '418 Alder St Apt 3',
    },
    {
      id: 'incident-traffic-stop',
      sequence: 1205,
      occurredAt: subtractMinutes(now, 7),
      type: 'Recovered vehicle',
      address: 'Orchard Blvd / Quarry Rd',
    },
    {
      id: 'incident-burglary',
      sequence: 1143,
      occurredAt: subtractDays(now, 20.6),
      type: 'Burglary',
      address: '1250 Cannery Row',
    },
  ].map(({ sequence, ...incident }) => ({
    ...incident,
    number: formatCaseNumber(incident.occurredAt, sequence),
  }));
}

function buildWarnings(now: Date): LinkItem<'warnings'>[] {
  return [
    {
      id: 'warning-voss-warrant',
      recordType: 'person',
      recordId: 'person-voss',
      kind: 'warrant',
      text: 'Felony warrant: burglary in the first degree. Bail $50,000. Confirm before arrest.',
    },
    {
      id: 'warning-voss-alert',
      recordType: 'person',
      recordId: 'person-voss',
      kind: 'alert',
      text: 'May be armed. Fled on foot at last contact.',
      activeUntil: getDateAfterDays(now, 180),
    },
    {
      id: 'warning-whitlock',
      recordType: 'person',
      recordId: 'person-whitlock',
      kind: 'alert',
      text: 'Has dementia and may wander. Call her daughter, Ann, at 541-555-0164.',
    },
    {
      id: 'warning-stolen-vehicle',
      recordType: 'vehicle',
      recordId: 'vehicle-stolen',
      kind: 'alert',
      text: 'Reported stolen. Hold for prints.',
    },
    {
      id: 'warning-stolen-pistol',
      recordType: 'property',
      recordId: 'property-pistol',
      kind: 'alert',
      text: 'Stolen firearm.',
    },
    {
      id: 'warning-expired',
      recordType: 'person',
      recordId: 'person-voss-senior',
      kind: 'alert',
      text: 'Trespass notice for the ferry terminal.',
      activeUntil: getDateAfterDays(now, -30),
    },
  ];
}

/** The records that the open calls and docs/development.md refer to. */
export function buildFeaturedRecords(now: Date): LinkChanges {
  return {
    persons: PERSONS,
    vehicles: VEHICLES,
    properties: PROPERTIES,
    incidents: buildIncidents(now),
    warnings: buildWarnings(now),
    reports: [
      { number: 'R-100', title: 'Domestic disturbance, Alder St', incidentId: 'incident-domestic' },
      { number: 'R-101', title: 'Burglary, Cannery Row', incidentId: 'incident-burglary' },
    ],
    involvements: [
      buildInvolvement('person-voss', 'Owner', 'vehicle-voss'),
      buildInvolvement('person-voss', 'Suspect', 'incident-domestic'),
      buildInvolvement('person-voss', 'Suspect', 'incident-burglary'),
      buildInvolvement('person-keller', 'Victim', 'incident-domestic'),
      buildInvolvement('person-voss-senior', 'Relative', 'person-voss'),
      buildInvolvement('vehicle-voss', 'Suspect vehicle', 'incident-burglary'),
      buildInvolvement('property-pistol', 'Stolen', 'incident-burglary'),
      buildInvolvement('vehicle-stolen', 'Recovered', 'incident-traffic-stop'),
    ],
  };
}
