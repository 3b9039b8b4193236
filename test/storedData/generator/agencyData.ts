import type { LinkChanges } from '@watchlamp/contract/link/changes';

export const FIXTURE_TIME = '2027-03-01T20:00:00.000Z';

export const OPEN_CALL = {
  id: 'c2',
  number: '27-000412',
  nature: 'Burglary in progress',
  priority: 1,
  address: '88 Tern Way Apt 4',
  zoneId: 'B',
  incidentId: 'i1',
  createdAt: '2027-03-01T19:50:00Z',
};

const CLEARED_CALL = {
  ...OPEN_CALL,
  id: 'c1',
  number: '27-000377',
  nature: 'Noise complaint',
  priority: 4,
  incidentId: null,
  createdAt: '2027-03-01T15:00:00Z',
  clearedAt: '2027-03-01T15:40:00Z',
  disposition: 'GOA',
};

/** At least one item in every list of the link. All of it is fictional. */
export const AGENCY_DATA: LinkChanges = {
  units: [
    { id: 'U12', zoneId: 'A' },
    { id: 'U14', zoneId: 'B', inService: false },
  ],
  calls: [CLEARED_CALL, OPEN_CALL],
  assignments: [
    { callId: 'c1', unitId: 'U12', status: 'onscene', at: '2027-03-01T15:10:00Z' },
    { callId: 'c2', unitId: 'U12', status: 'dispatched', at: '2027-03-01T19:51:00Z' },
  ],
  comments: [
    {
      id: 'm1',
      callId: 'c2',
      authorId: 'dispatch',
      text: 'Caller heard glass break at the rear.',
      createdAt: '2027-03-01T19:52:00Z',
    },
  ],
  stateReturns: [
    {
      id: 's1',
      callId: 'c2',
      queryType: 'Plate',
      receivedAt: '2027-03-01T19:53:00Z',
      body: '  LIC/4TRN882\n  REPORTED STOLEN',
    },
  ],
  callerLocations: [
    {
      callId: 'c2',
      phone: '555-0164',
      latitude: 36.5,
      longitude: -123.25,
      uncertaintyMeters: 12,
      carrier: 'Tidewater Mobile',
      receivedAt: '2027-03-01T19:50:10Z',
    },
  ],
  hazards: [{ id: 'h1', address: '88 Tern Way', text: 'Aggressive dog in the courtyard' }],
  persons: [
    {
      id: 'p1',
      lastName: 'Quiñones-Harrow',
      firstName: 'Ansel',
      aliases: ['Andy Marrow'],
      dob: '1988-06-14',
      licenseNumber: 'Q4410927',
      licenseState: 'CA',
    },
  ],
  vehicles: [
    { id: 'v1', plate: '4TRN882', plateState: 'CA', vin: '1ZZZZ00Z0Z0004882', year: 2019 },
  ],
  properties: [{ id: 'g1', serial: 'SX-20417', description: 'Brass marine sextant' }],
  incidents: [
    { id: 'i1', number: '27-00093', occurredAt: '2027-03-01T19:45:00Z', type: 'Burglary' },
  ],
  reports: [{ number: 'R-93', title: 'Burglary at 88 Tern Way', incidentId: 'i1' }],
  warnings: [
    { id: 'w1', recordType: 'person', recordId: 'p1', kind: 'warrant', text: 'Failure to appear' },
  ],
  involvements: [
    { id: 'n1', fromType: 'person', fromId: 'p1', toType: 'vehicle', toId: 'v1', role: 'Owner' },
    { id: 'n2', fromType: 'person', fromId: 'p1', toType: 'incident', toId: 'i1', role: 'Suspect' },
  ],
  removed: [{ list: 'warnings', id: 'w0' }],
};
