// The entry point of a node under test: the production server with a movable clock. Its database
// proxy runs here, because in the test process every query would wait behind 50 clients.
import { parseConfig } from '@watchlamp/server/config';
import { createServer } from '@watchlamp/server/createServer';
import { createLogger } from '@watchlamp/server/operations/logger';
import { getEachMessage, sendMessage } from 'execa';
import { dropNextReply, startDatabaseProxy, type ProxyConnection } from '../../support/tcpProxy';

const LISTENER_APPLICATION_NAME = 'watchlamp-listener';

const proxy = await startDatabaseProxy(process.env.DATABASE_URL!);
const state = { clockOffsetMs: Number(process.env.CLOCK_OFFSET_MS), isListenerBlocked: false };

proxy.subscribeToRequests((chunk, { client }) => {
  if (state.isListenerBlocked && chunk.includes(LISTENER_APPLICATION_NAME)) client.destroy();
});

function killProcess() {
  process.kill(process.pid, 'SIGKILL');
}

/** Calls `listener` just before a field action's COMMIT is sent. Returns the unsubscriber. */
function subscribeToCommits(listener: (connection: ProxyConnection) => void) {
  let writingConnection: ProxyConnection | undefined;
  return proxy.subscribeToRequests((chunk, connection) => {
    if (chunk.includes('insert into field_actions')) writingConnection = connection;
    if (connection === writingConnection && chunk.includes('commit\0')) listener(connection);
  });
}

function dropNextCommitReply() {
  return new Promise<void>((resolve) => {
    const unsubscribe = subscribeToCommits((connection) =>
      dropNextReply(connection, () => {
        unsubscribe();
        resolve();
      }),
    );
  });
}

const commands = {
  setClockOffset: (offsetMs: number) => void (state.clockOffsetMs = offsetMs),
  setDatabaseMode: proxy.setMode,
  setListenerBlocked(isBlocked: boolean) {
    state.isListenerBlocked = isBlocked;
    for (const { client } of proxy.findConnections(LISTENER_APPLICATION_NAME)) client.destroy();
  },
  killBeforeNextCommit: () => void subscribeToCommits(killProcess),
  killAfterNextCommit: () => void dropNextCommitReply().then(killProcess),
  dropNextCommitReply,
};
export type NodeCommands = typeof commands;

const { http } = await createServer({
  config: parseConfig({ ...process.env, DATABASE_URL: proxy.url }),
  clock: { getNow: () => new Date(Date.now() + state.clockOffsetMs) },
  logger: createLogger('debug'),
  mailer: null,
  backOfficeDirectory: null,
});
const url = await http.listen({ host: '127.0.0.1', port: 0 });

const messages = getEachMessage();
await sendMessage(url);
for await (const { name, argument } of messages) {
  await commands[name](argument);
  await sendMessage('done');
}
// The channel closes when the test process exits, however it exits.
process.exit();
