import type { CallerLocation, StateReturn } from '@watchlamp/contract/callDetail';
import type { Call, CallUnit } from '@watchlamp/contract/calls';
import type { CallComment } from '@watchlamp/contract/comments';
import type { BoardEventName } from '@watchlamp/contract/events';
import type { Unit } from '@watchlamp/contract/units';
import type { Generated } from 'kysely';
import type { AddressKeys } from './address';
import type { CallFact } from './callHistory';

interface Updated {
  updatedAt: string;
}

export type CallFields = Pick<
  Call,
  'id' | 'number' | 'nature' | 'priority' | 'address' | 'zoneId' | 'createdAt' | 'incidentId'
>;

export interface BoardTables {
  board: { revision: number };
  /** `payload` lacks the revision, which is added when the event is read. */
  boardEvents: { revision: number; name: BoardEventName; payload: object; createdAt: string };

  // Source tables: what the link and the field reported.
  calls: CallFields & AddressKeys & Updated;
  callFacts: CallFact & Updated & { receivedAt: string };
  units: { id: string; zoneId: string } & Updated;
  unitFacts: {
    unitId: string;
    /** `listed` is a roster entry that says nothing about being in service. */
    kind: 'listed' | 'available' | 'outofservice' | 'checkedIn' | 'removed';
    at: string;
  };
  /** `sequence` is null only between a comment's insertion and its numbering, in one transaction. */
  callComments: Omit<CallComment, 'sequence'> & { sequence: Generated<number> } & Updated;
  commentCounters: { callId: string; lastSequence: number };
  /** The first reply to each field comment, by lower-case id. It outlives a removal by dispatch. */
  fieldComments: { id: string; comment: CallComment };
  stateReturns: StateReturn & Updated;
  callerLocations: CallerLocation & Updated;
  hazards: {
    id: string;
    address: string;
    text: string;
    activeUntil: string | null;
    stemKey: string | null;
  } & AddressKeys &
    Updated;

  // Derived tables: written only by publishChanges.
  assignments: {
    callId: string;
    unitId: string;
    assignedAt: string;
    releasedAt: string | null;
    /** Null once released. */
    callUnit: CallUnit | null;
  };
  publishedCalls: {
    id: string;
    call: Call;
    isOpen: boolean;
    buildingKey: string | null;
    incidentId: string | null;
    /** Null for a removed call. */
    timelineHash: string | null;
    briefHash: string;
    warningsHash: string;
    /** The agency's date for which the safety brief was computed. */
    briefDate: string;
  };
  publishedUnits: { id: string; unit: Unit };
}
