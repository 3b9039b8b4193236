import type { LinkChanges, LinkItem } from '@watchlamp/contract/link/changes';
import { getDateAfterDays, subtractMinutes } from './timeline';

export const DISPATCHER = { authorId: 'dispatch-2', authorName: 'Dispatch' };
const CALL_TAKER = { authorId: 'dispatch-5', authorName: 'Call taker' };

const COMMENTS = [
  {
    callId: 'call-domestic',
    ageMinutes: 3.9,
    ...CALL_TAKER,
    text: 'Caller says her ex-boyfriend is inside and will not leave. Shouting heard on the line.',
  },
  {
    callId: 'call-domestic',
    ageMinutes: 3.1,
    ...CALL_TAKER,
    text: 'Male is Raymond Voss, gray hoodie. No weapon seen. Caller is locked in the bedroom.',
  },
  {
    callId: 'call-domestic',
    ageMinutes: 2.2,
    ...DISPATCHER,
    text: 'Voss has a felony warrant. His black Silverado, 482KTW, may be in the rear lot.',
  },
  {
    callId: 'call-domestic',
    ageMinutes: 1,
    authorId: 'nbrooks',
    authorName: 'Ofc. Nina Brooks',
    text: 'Two minutes out. I will cover the rear stairs.',
  },
  {
    callId: 'call-collision',
    ageMinutes: 5.8,
    ...CALL_TAKER,
    text: 'Two vehicles, one on its side. Fire and medics are responding.',
  },
  {
    callId: 'call-collision',
    ageMinutes: 0.7,
    authorId: 'tpetrov',
    authorName: 'Ofc. Tom Petrov',
    text: 'Both drivers are out and talking. Need southbound Main closed at Foundry.',
  },
  {
    callId: 'call-alarm',
    ageMinutes: 2.8,
    ...CALL_TAKER,
    text: 'Motion at the loading dock. Keyholder is 15 minutes away.',
  },
  {
    callId: 'call-welfare',
    ageMinutes: 11.5,
    ...CALL_TAKER,
    text: 'Daughter has not reached Edith Whitlock since yesterday. Neighbor at 28 has a key.',
  },
  {
    callId: 'call-traffic-stop',
    ageMinutes: 5.2,
    ...DISPATCHER,
    text: 'Plate 915MBX returns stolen. Sending U31 to cover.',
  },
  {
    callId: 'call-shoplifting',
    ageMinutes: 1.8,
    ...CALL_TAKER,
    text: 'One adult, cooperative, in the security office.',
  },
  {
    callId: 'call-trespass',
    ageMinutes: 23,
    ...CALL_TAKER,
    text: 'Man camping inside the fence of the old ticket office.',
  },
];

const WANTED_PERSON_RETURN = `** WANTED PERSON - CAUTION **
NAM/VOSS, RAYMOND LEE
DOB/19840317  SEX/M
HGT/601  WGT/205  HAI/BRO
OFF/BURGLARY 1ST DEGREE
BAIL/50000  EXT/STATEWIDE
ORI/MARLOW COUNTY SO
CONFIRM WARRANT WITH ORI`;

const STOLEN_VEHICLE_RETURN = `** STOLEN VEHICLE **
LIC/915MBX  LIS/WA
VIN/2HGFC27F4JH551902
VYR/2018  VMA/HOND  VMO/CIV
VCO/BLU
CONFIRM RECORD WITH ORI`;

function buildHazards(now: Date): LinkItem<'hazards'>[] {
  return [
    {
      id: 'hazard-alder-3',
      address: '418 Alder St Apt 3',
      text: 'Firearm reported in the apartment. Two-unit response.',
    },
    {
      id: 'hazard-alder-1',
      address: '418 Alder St Apt 1',
      text: 'Aggressive dog, often loose in the stairwell.',
      activeUntil: getDateAfterDays(now, 90),
    },
    {
      id: 'hazard-cannery',
      address: '1250 Cannery Row',
      text: 'Ammonia refrigeration on site. Stay upwind if the gas alarm sounds.',
    },
  ];
}

export function buildCallDetails(now: Date): LinkChanges {
  return {
    comments: COMMENTS.map(({ ageMinutes, ...comment }, index) => ({
      ...comment,
      id: `comment-${index}`,
      createdAt: subtractMinutes(now, ageMinutes),
    })),
    stateReturns: [
      {
        id: 'return-voss',
        callId: 'call-domestic',
        queryType: 'Wanted person',
        receivedAt: subtractMinutes(now, 2.5),
        body: WANTED_PERSON_RETURN,
      },
      {
        id: 'return-stolen-vehicle',
        callId: 'call-traffic-stop',
        queryType: 'Vehicle',
        receivedAt: subtractMinutes(now, 5.5),
        body: STOLEN_VEHICLE_RETURN,
      },
    ],
    callerLocations: [
      {
        callId: 'call-domestic',
        phone: '541-555-0142',
        latitude: 44.63681,
        longitude: -124.05345,
        uncertaintyMeters: 12,
        carrier: 'Coastline Wireless',
        receivedAt: subtractMinutes(now, 3.8),
      },
      {
        callId: 'call-collision',
        phone: '541-555-0187',
        latitude: 44.62214,
        longitude: -124.04722,
        uncertaintyMeters: 45,
        carrier: 'Northreach Mobile',
        receivedAt: subtractMinutes(now, 5.9),
      },
    ],
    hazards: buildHazards(now),
  };
}
