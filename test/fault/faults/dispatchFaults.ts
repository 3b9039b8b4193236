import { CALL_ACTION_NAMES, sendCallAction } from '../actors/fieldActions';
import type { Link } from '../actors/link';
import { ignoreExpectedFailure } from '../actors/officerWorkload';
import {
  dropSuccessfulReply,
  skewClock,
  TRIGGER_TIMEOUT_MS,
  type Fault,
  type FaultContext,
} from './fault';

const REPEATED_MESSAGE_COUNT = 40;

/** One officer clears a call while a second officer and dispatch act on it. */
async function actSimultaneously(context: FaultContext, link: Link) {
  const { run, random, officers, dispatcher, ledger } = context;
  const candidates = officers.filter((officer) => officer.isAvailableForFault());
  const pair = candidates.splice(random.drawInteger(candidates.length - 1), 2);
  if (pair.length < 2) return false;

  const callId = dispatcher.createCall(pair.map(({ user }) => user.unitId));
  const areBothAssigned = () => pair.every((officer) => officer.isAssigned(callId));
  const isCleared = () => Boolean(dispatcher.calls.get(callId)?.clearedAt);
  await run.waitUntil(() => areBothAssigned() || isCleared(), TRIGGER_TIMEOUT_MS);
  if (!areBothAssigned()) return false;

  const actionNames = ['clear', random.drawItem(CALL_ACTION_NAMES)] as const;
  const messageName = random.drawItem(['assignment', 'radioStatus', 'edit', 'clearing'] as const);
  await Promise.all([
    ...pair.map((officer, index) =>
      ignoreExpectedFailure(officer, () =>
        sendCallAction(officer, ledger, { name: actionNames[index], callId }),
      ),
    ),
    link.sendMessages([dispatcher.messageBuilders[messageName](callId)]),
  ]);
}

/** Faults of the agency's system and its link. They run one at a time. */
export const DISPATCH_FAULTS: Record<string, Fault<Link>> = {
  linkMessagesRepeated: async (_context, link) => link.repeatMessages(REPEATED_MESSAGE_COUNT),
  linkMessagesReordered: ({ durationMs }, link) => link.reorderMessages(durationMs),
  linkChangesReplyDropped: ({ run }, { proxy }) =>
    dropSuccessfulReply(run, proxy, /^POST \/link\/changes/),
  linkActionsReplyDropped: ({ run }, { proxy }) =>
    dropSuccessfulReply(run, proxy, /^GET \/link\/actions/),
  dispatchClockSkew: (context) =>
    skewClock(context, (skewMs) => (context.dispatcher.faultState.clockSkewMs = skewMs)),
  simultaneousActions: actSimultaneously,
};
