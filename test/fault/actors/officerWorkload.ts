import { recentCallsSchema } from '@watchlamp/contract/calls';
import type { SessionRuntime } from '@/api/sessionRuntime';
import { ApiError } from '@/models/apiError';
import { createTaskQueue } from '@/stores/taskQueue';
import type { Ledger } from '../invariants/ledger';
import { expandWeights, type RunContext } from '../runContext';
import { sendCallAction, sendCheckIn, sendComment, sendFile, sendUnitStatus } from './fieldActions';
import type { Officer } from './officer';

const MAX_QUEUED_ITEM_COUNT = 5;
/** Several TCP reads long, so that a proxy can stall an upload partway. */
const UPLOAD_SIZE_BYTES = 200_000;
/** Longer than the staleness bound, so that the bound applies to the call's screen. */
const READ_DURATION_MS = 15_000;
/** How often an officer returns to the call that they last opened. */
const SAME_CALL_FRACTION = 0.8;

const OPERATION_NAMES = expandWeights({
  openCall: 25,
  recentCalls: 20,
  comment: 15,
  callStatus: 15,
  refreshBoard: 3,
  retryFailedItems: 4,
  acknowledge: 3,
  unitStatus: 2,
  readCall: 1,
  checkIn: 1,
  upload: 1,
});

export type OperationName = (typeof OPERATION_NAMES)[number];

/** Includes repeats of the current status, which an officer sends after an error. */
const CALL_ACTIONS_BY_STATUS = {
  dispatched: ['enroute', 'arrive'],
  enroute: ['enroute', 'arrive'],
  onscene: ['arrive', 'arrive', 'leave', 'leave', 'clear'],
} as const;

/** Taps Retry on each failed item of the outbox. Returns whether there was one. */
export function retryFailedItems({ comments, uploads }: SessionRuntime) {
  let hasRetried = false;
  for (const { lane } of [comments, uploads]) {
    for (const { id } of lane.store.getState().items.filter((item) => item.failure)) {
      lane.retryItem(id);
      hasRetried = true;
    }
  }
  return hasRetried;
}

/** Under faults a request may fail and the app may be killed. Any other error is a defect. */
export async function ignoreExpectedFailure(officer: Officer, action: () => unknown) {
  const app = officer.getApp();
  try {
    return await action();
  } catch (error) {
    if (!(error instanceof ApiError) && !app.isKilled()) throw error;
  }
}

/** Returns a function that performs an operation, by default a random one, or else signs in. */
export function createOfficerWorkload(run: RunContext, officer: Officer, ledger: Ledger) {
  const { random, user } = officer;
  let viewEndTime = 0;

  /** Status buttons are disabled unless the board is live. */
  const findLiveUnit = () =>
    officer.isLive()
      ? officer
          .getApp()
          .getUnits()
          ?.find(({ id }) => id === user.unitId)
      : undefined;
  const hasQueueSpace = ({ lane }) => lane.store.getState().items.length < MAX_QUEUED_ITEM_COUNT;

  function openCall(minDurationMs: number) {
    const calls = officer.getApp().getCalls() ?? [];
    const shownCall = calls.find(({ id }) => id === officer.findCallScreen()?.callId);
    const call =
      (random.drawFraction() < SAME_CALL_FRACTION && shownCall) || random.drawItem(calls);
    if (!call || (officer.findCallScreen() && performance.now() < viewEndTime)) return false;
    viewEndTime = performance.now() + minDurationMs;
    officer.openCallScreen(call.id);
  }

  /** An operation returns false when it is not on offer, and is then not counted. */
  const operations: Record<string, (runtime: SessionRuntime) => unknown> = {
    openCall: () => openCall(0),
    readCall: () => openCall(READ_DURATION_MS),
    comment({ comments }) {
      const callId = officer.findCallScreen()?.callId ?? officer.getApp().getCalls()?.[0]?.id;
      return (
        callId !== undefined && hasQueueSpace(comments) && sendComment(officer, ledger, callId)
      );
    },
    callStatus() {
      const unit = findLiveUnit();
      if (!unit?.currentCallId) return false;
      const name = random.drawItem(CALL_ACTIONS_BY_STATUS[unit.status]);
      return sendCallAction(officer, ledger, { name, callId: unit.currentCallId });
    },
    unitStatus() {
      const unit = findLiveUnit();
      if (!unit || unit.currentCallId) return false;
      return sendUnitStatus(officer, ledger, random.drawItem(['available', 'outofservice']));
    },
    acknowledge({ assignmentAlerts }) {
      const [call] = assignmentAlerts.store.getState().calls;
      return call !== undefined && assignmentAlerts.acknowledgeCall(call.id);
    },
    checkIn: () => officer.isLive() && sendCheckIn(officer, ledger),
    upload: ({ uploads }) => hasQueueSpace(uploads) && sendFile(officer, ledger, UPLOAD_SIZE_BYTES),
    recentCalls: ({ api }) => api.sendRequest(recentCallsSchema, { url: '/me/calls' }),
    refreshBoard: ({ liveConnection }) => void liveConnection.refreshBoard(),
    retryFailedItems,
  };

  async function performOperation(name: string) {
    if (officer.getApp().isKilled()) return;
    const runtime = officer.findRuntime();
    runtime?.sessionTimer.recordTouch();
    const result = await ignoreExpectedFailure(officer, () =>
      runtime ? operations[name](runtime) : officer.signIn(),
    );
    if (result !== false) run.operations.increment(runtime ? name : 'signIn');
  }

  // A person does one thing at a time.
  const runInOrder = createTaskQueue();
  return (name = random.drawItem(OPERATION_NAMES)) => runInOrder(() => performOperation(name));
}
