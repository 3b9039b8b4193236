import type { LinkChanges } from '@watchlamp/contract/link/changes';
import { DISPATCHER } from '../agency/callDetails';
import { formatCaseNumber } from '../agency/timeline';
import { buildAddress, getCyclicItem } from '../agency/vocabulary';

const ZONE_IDS = ['A', 'B', 'C', 'A', 'B', 'H', 'C'];

const CALL_TEMPLATES = [
  {
    nature: 'Suspicious vehicle',
    priority: 3,
    comment: 'White van idling for an hour with its lights off. One occupant.',
  },
  {
    nature: 'Residential burglary alarm',
    priority: 2,
    comment: 'Rear door sensor. The alarm company cannot reach the owner.',
  },
  {
    nature: 'Noise complaint',
    priority: 4,
    comment: 'Loud music from a garage. Caller does not want contact.',
  },
  {
    nature: 'Fight in progress',
    priority: 1,
    comment: 'Three or four people in the parking lot. No weapons seen.',
  },
  {
    nature: 'Theft from vehicle',
    priority: 4,
    comment: 'Window broken overnight and tools taken. A doorbell camera faces the street.',
  },
  {
    nature: 'Non-injury collision',
    priority: 3,
    comment: 'Two cars blocking the right lane. The drivers are arguing.',
  },
  {
    nature: '911 hang-up',
    priority: 2,
    comment: 'Open line with a child crying, then disconnected. No answer on callback.',
  },
  {
    nature: 'Found property',
    priority: 5,
    comment: 'Backpack with a laptop left at the bus shelter. Caller is holding it.',
  },
  {
    nature: 'Reckless driver',
    priority: 2,
    comment: 'Silver sedan crossing the center line, last seen northbound.',
  },
  {
    nature: 'Welfare check',
    priority: 3,
    comment: 'Mail is piling up and the porch light has been on for three days.',
  },
  {
    nature: 'Vandalism',
    priority: 4,
    comment: 'Fresh spray paint on the side wall. Two teenagers left on bikes.',
  },
];

export function buildSimulatedCall(sequence: number, now: Date): LinkChanges {
  const { comment, ...template } = getCyclicItem(CALL_TEMPLATES, sequence);
  const callId = `call-${sequence}`;
  const createdAt = now.toISOString();
  return {
    calls: [
      {
        ...template,
        id: callId,
        number: formatCaseNumber(createdAt, sequence),
        address: buildAddress(sequence),
        zoneId: getCyclicItem(ZONE_IDS, sequence),
        createdAt,
      },
    ],
    comments: [{ id: `comment-${callId}`, callId, ...DISPATCHER, text: comment, createdAt }],
    callerLocations: [
      {
        callId,
        phone: `541-555-0${100 + (sequence % 100)}`,
        latitude: (44_620 + (sequence % 31)) / 1000,
        longitude: -(124_030 + (sequence % 29)) / 1000,
        uncertaintyMeters: 8 + (sequence % 60),
        carrier: 'Coastline Wireless',
        receivedAt: createdAt,
      },
    ],
  };
}
