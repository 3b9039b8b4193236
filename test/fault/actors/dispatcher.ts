import { randomUUID } from 'node:crypto';
import type { FieldAction } from '@watchlamp/contract/link/actions';
import type { LinkChanges, LinkItem } from '@watchlamp/contract/link/changes';
import { buildAssignment, buildCall } from '../../support/linkItems';
import type { Cluster } from '../cluster/cluster';
import { DISPATCH_DISPOSITION, RADIO_UNIT_IDS, USERS, ZONE_IDS } from '../cluster/roster';
import { CALLER_LOCATION_MARKERS, STATE_RETURN_MARKERS } from '../invariants/restrictedData';
import { expandWeights, type RunContext } from '../runContext';
import type { Link } from './link';

const OPEN_CALL_COUNT = 25;
const ADDRESS_COUNT = 5000;
const MAX_QUEUE_LENGTH = 400;

const MESSAGE_NAMES = expandWeights({
  unchangedCall: 40,
  edit: 34,
  comment: 14,
  assignment: 5,
  radioStatus: 2,
  stateReturn: 2,
  callerLocation: 2,
  clearing: 1,
});

/** The agency's dispatch system. It keeps its own record of what it has sent. */
export function startDispatcher(run: RunContext, cluster: Cluster, link: Link) {
  const random = run.createRandom();
  const faultState = { clockSkewMs: 0 };
  /** The latest version of every call. */
  const calls = new Map<string, LinkItem<'calls'>>();
  /** The units that each open call has had. An officer is dispatched to a call at most once. */
  const unitIdsByOpenCall = new Map<string, Set<string>>();
  const commentIds: string[] = [];
  const getNowMs = () => cluster.getNow().getTime() + faultState.clockSkewMs;
  const formatNow = () => new Date(getNowMs()).toISOString();

  function updateCall(callId: string, changes: Partial<LinkItem<'calls'>>): LinkChanges {
    const previous = calls.get(callId)!;
    // Versions stay in order when the clock is set back.
    const updatedAtMs = Math.max(getNowMs(), Date.parse(previous.updatedAt!) + 1);
    const call = { ...previous, ...changes, updatedAt: new Date(updatedAtMs).toISOString() };
    calls.set(callId, call);
    if (call.clearedAt) unitIdsByOpenCall.delete(callId);
    return { calls: [call] };
  }

  function assignUnit(callId: string, unitId: string): LinkChanges {
    const unitIds = unitIdsByOpenCall.get(callId);
    if (!unitIds || unitIds.has(unitId)) return {};
    unitIds.add(unitId);
    return { assignments: [buildAssignment(callId, unitId, { at: formatNow() })] };
  }

  const messageBuilders = {
    assignment: (callId) => assignUnit(callId, random.drawItem(USERS).unitId),
    unchangedCall: (callId) => ({ calls: [calls.get(callId)!] }),
    edit: (callId) => updateCall(callId, { nature: `Nature ${random.drawInteger(1_000_000)}` }),
    clearing: (callId) =>
      updateCall(callId, { clearedAt: formatNow(), disposition: DISPATCH_DISPOSITION }),
    radioStatus(callId) {
      const status = random.drawItem(['dispatched', 'enroute', 'onscene', 'available'] as const);
      const unitId = random.drawItem(RADIO_UNIT_IDS);
      return { assignments: [{ callId, unitId, status, at: formatNow() }] };
    },
    comment(callId) {
      const id = randomUUID();
      commentIds.push(id);
      return { comments: [{ id, callId, authorId: 'dispatch', text: id, createdAt: formatNow() }] };
    },
    stateReturn: (callId) => ({
      stateReturns: [
        { id: randomUUID(), callId, receivedAt: formatNow(), ...STATE_RETURN_MARKERS },
      ],
    }),
    callerLocation: (callId) => ({
      callerLocations: [{ callId, receivedAt: formatNow(), ...CALLER_LOCATION_MARKERS }],
    }),
  } satisfies Record<string, (callId: string) => LinkChanges>;

  /** Returns the id of the new call. */
  function createCall(unitIds: string[]) {
    const call = buildCall(`call${calls.size}`, {
      address: `${1 + random.drawInteger(ADDRESS_COUNT)} Harbor Rd`,
      zoneId: random.drawItem(ZONE_IDS),
      createdAt: formatNow(),
      updatedAt: formatNow(),
    });
    calls.set(call.id, call);
    unitIdsByOpenCall.set(call.id, new Set());
    link.enqueueMessage({ calls: [call] });
    link.enqueueMessage(messageBuilders.callerLocation(call.id));
    link.enqueueMessage(messageBuilders.stateReturn(call.id));
    for (const unitId of unitIds) link.enqueueMessage(assignUnit(call.id, unitId));
    return call.id;
  }

  /** A dispatch system sends what it took from the field back like any other change. */
  function echoAction(action: FieldAction) {
    if (action.kind === 'comment') {
      const { id, callId, userId: authorId, text, at: createdAt } = action;
      link.enqueueMessage({ comments: [{ id, callId, authorId, text, createdAt }] });
    } else if (action.kind === 'status') {
      const { callId, unitId, status, at } = action;
      link.enqueueMessage({ assignments: [{ callId, unitId, status, at }] });
    } else if (action.kind === 'clear') {
      const { callId, at: clearedAt, disposition } = action;
      link.enqueueMessage(updateCall(callId, { clearedAt, disposition }));
    }
  }
  void run.startTask(() => link.readActions(echoAction));

  return {
    faultState,
    calls,
    commentIds,
    messageBuilders,
    createCall,
    performOperation() {
      if (link.getQueueLength() >= MAX_QUEUE_LENGTH) return;
      if (unitIdsByOpenCall.size < OPEN_CALL_COUNT) return void createCall([]);
      const callId = random.drawItem([...unitIdsByOpenCall.keys()]);
      link.enqueueMessage(messageBuilders[random.drawItem(MESSAGE_NAMES)](callId));
    },
  };
}
