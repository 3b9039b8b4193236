import { endSessions } from '@watchlamp/server/accounts/sessions';
import type { ProxyConnection } from '../../support/tcpProxy';
import type { Officer } from '../actors/officer';
import type { OperationName } from '../actors/officerWorkload';
import {
  dropSuccessfulReply,
  readRequestLine,
  skewClock,
  TRIGGER_TIMEOUT_MS,
  type Fault,
  type FaultContext,
} from './fault';

const SOCKET_PATH = '/socket.io';
/** About as many as it takes to queue a comment and a file. */
const MAX_DISK_ACCESS_COUNT = 12;

async function dropOperationReply(
  { run, performOperation }: FaultContext,
  officer: Officer,
  operationName: OperationName,
  requestLine: RegExp,
) {
  const [hasDropped] = await Promise.all([
    dropSuccessfulReply(run, officer.proxy, requestLine),
    performOperation(officer, operationName),
  ]);
  return hasDropped;
}

/** Holds the replies to matching requests for the duration of the fault, while events flow. */
async function delayReplies({ run, durationMs }: FaultContext, officer: Officer, pattern: RegExp) {
  const delayedConnections: ProxyConnection[] = [];
  const unsubscribe = officer.proxy.subscribeToRequests((chunk, connection) => {
    if (!pattern.test(readRequestLine(chunk))) return;
    connection.upstream.pause();
    delayedConnections.push(connection);
  });
  await run.sleep(durationMs);
  unsubscribe();
  for (const { upstream } of delayedConnections) upstream.resume();
  return delayedConnections.length > 0;
}

/** Faults of one phone, its line or its user. */
export const CLIENT_FAULTS: Record<string, Fault<Officer>> = {
  commentReplyDropped: (context, officer) =>
    dropOperationReply(context, officer, 'comment', /^POST \/calls\/\w+\/comments/),

  uploadReplyDropped: (context, officer) =>
    dropOperationReply(context, officer, 'upload', /^POST \/attachments/),

  async statusReplyDropped(context, officer) {
    const callId = context.dispatcher.createCall([officer.user.unitId]);
    await context.run.waitUntil(() => officer.isAssigned(callId), TRIGGER_TIMEOUT_MS);
    const requestLine = /^POST \/calls\/\w+\/(enroute|arrive|leave|clear)/;
    return dropOperationReply(context, officer, 'callStatus', requestLine);
  },

  async silentLine({ run, random, durationMs }, { proxy }) {
    proxy.setMode('silent');
    await run.sleep(durationMs);
    // What was sent during the silence is either lost or delivered late.
    if (random.drawFraction() < 0.5) proxy.destroyConnections();
    proxy.setMode('open');
  },

  slowSnapshot(context, officer) {
    void officer.findRuntime()?.liveConnection.refreshBoard();
    return delayReplies(context, officer, /^GET \/(calls|units)/);
  },

  slowSnapshotAfterReconnect(context, officer) {
    officer.proxy.destroyConnections();
    return delayReplies(context, officer, /^GET \/(calls|units)/);
  },

  slowCallDetail(context, officer) {
    void context.run.startTask(() => context.performOperation(officer, 'readCall'));
    return delayReplies(context, officer, /^GET \/calls\//);
  },

  async clientStopsReading({ run, durationMs }, { proxy }) {
    const [connection] = proxy.findConnections(SOCKET_PATH);
    if (!connection) return false;
    connection.upstream.pause();
    await run.sleep(durationMs);
    connection.upstream.resume();
  },

  async eventLost({ run }, { faultState }) {
    faultState.shouldDropEvent = true;
    const hasDropped = await run.waitUntil(() => !faultState.shouldDropEvent, TRIGGER_TIMEOUT_MS);
    faultState.shouldDropEvent = false;
    return hasDropped;
  },

  async appRestart({ run, performOperation }, officer) {
    // The kill comes while a comment is on its way, so the next launch finds it in the outbox.
    let restart: Promise<unknown> | undefined;
    const unsubscribe = officer.proxy.subscribeToRequests((chunk) => {
      if (readRequestLine(chunk).includes('/comments'))
        restart ??= run.startTask(officer.restartApp);
    });
    await performOperation(officer, 'comment');
    const hasRestarted = await run.waitUntil(() => restart !== undefined, TRIGGER_TIMEOUT_MS);
    unsubscribe();
    await restart;
    return hasRestarted;
  },

  async appRestartBetweenDiskWrites({ run, random, performOperation }, officer) {
    const app = officer.getApp();
    app.killAfterDiskAccesses(1 + random.drawInteger(MAX_DISK_ACCESS_COUNT));
    await performOperation(officer, 'comment');
    await performOperation(officer, 'upload');
    await run.waitUntil(app.isKilled);
    await officer.restartApp();
  },

  async sessionEnded({ cluster }, { user }) {
    await cluster.runTransaction((transaction) =>
      endSessions(transaction, { userId: user.id }, cluster.getNow()),
    );
  },

  async permissionsRevoked({ run, durationMs }, officer) {
    await officer.revokePermissions();
    await run.sleep(durationMs);
    await officer.restorePermissions();
  },

  phoneClockSkew: (context, { faultState }) =>
    skewClock(context, (skewMs) => (faultState.clockSkewMs = skewMs)),
};
