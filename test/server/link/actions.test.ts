import { getEventListeners } from 'node:events';
import {
  actionsQuerySchema,
  MAX_ACTION_WAIT_SECONDS,
  MAX_ACTIONS_PER_REPLY,
} from '@watchlamp/contract/link/actions';
import { recordFieldAction } from '@watchlamp/server/link/fieldActions';
import { expect } from 'vitest';
import { createLinkClient } from '../../../dev/linkClient';
import { getNodeEnvironment, startServerProcess } from '../../support/serverProcess';
import { test } from '../../support/serverTest';
import { buildCommentAction, getActionIds, recordCommentActions } from './commentActions';

function buildIds(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
}

function countShutdownListeners(server) {
  return getEventListeners(server.context.shutdownSignal, 'abort').length;
}

/** Resolves once the server holds the request, which it shows by listening for its own shutdown. */
async function startLongPoll(server, signal?) {
  const listenerCount = countShutdownListeners(server);
  const reply = server.link.getActions({ waitSeconds: 50, signal });
  await expect.poll(() => countShutdownListeners(server)).toBe(listenerCount + 1);
  return { reply };
}

test('without a cursor, actions start at the oldest', async ({ server }) => {
  await recordCommentActions(server, ['a', 'b']);

  const reply = await server.createClient(server.linkKey).get('/link/actions');

  expect(reply.body.actions).toEqual([buildCommentAction('a'), buildCommentAction('b')]);
});

test('a cursor returns the same later actions each time it is sent', async ({ server }) => {
  await recordCommentActions(server, ['a']);
  const { cursor } = await server.link.getActions();
  await recordCommentActions(server, ['b']);

  expect(getActionIds(await server.link.getActions({ cursor }))).toEqual(['b']);
  expect(getActionIds(await server.link.getActions({ cursor }))).toEqual(['b']);
});

test('a backlog is split into pages without a gap', async ({ server }) => {
  const ids = buildIds('action', MAX_ACTIONS_PER_REPLY + 1);
  await recordCommentActions(server, ids);

  const firstPage = await server.link.getActions();
  const secondPage = await server.link.getActions({ cursor: firstPage.cursor });

  expect(getActionIds(firstPage)).toEqual(ids.slice(0, -1));
  expect(getActionIds(secondPage)).toEqual(ids.slice(-1));
});

test('a reader gets every action of concurrent writers once, in each writer’s order', async ({
  server,
}) => {
  const idsByWriter = buildIds('writer', 8).map((writer) => buildIds(writer, 40));
  const writers = idsByWriter.map(async (ids) => {
    for (const id of ids) await recordCommentActions(server, [id]);
  });
  const writing = Promise.all(writers).then(() => recordCommentActions(server, ['last']));

  const receivedIds = [];
  let cursor;
  while (receivedIds.at(-1) !== 'last') {
    const reply = await server.link.getActions({ cursor, waitSeconds: 50 });
    receivedIds.push(...getActionIds(reply));
    cursor = reply.cursor;
  }
  await writing;

  for (const ids of idsByWriter) expect(receivedIds.filter((id) => ids.includes(id))).toEqual(ids);
});

test('an action of a rolled-back transaction is never listed', async ({ server }) => {
  const transaction = await server.database.startTransaction().execute();
  await recordFieldAction(transaction, buildCommentAction('rolled-back'));
  await transaction.rollback().execute();
  await recordCommentActions(server, ['committed']);

  expect(getActionIds(await server.link.getActions())).toEqual(['committed']);
});

test('a long poll returns an action that is recorded while it waits', async ({ server }) => {
  const { reply } = await startLongPoll(server);

  await recordCommentActions(server, ['a']);

  expect(getActionIds(await reply)).toEqual(['a']);
});

test('a long poll whose key is revoked while it waits gets no action', async ({ server }) => {
  const { reply } = await startLongPoll(server);
  const refusal = expect(reply).rejects.toThrow('returned 401');

  await server.database
    .updateTable('linkKeys')
    .set({ revokedAt: server.clock.getNow().toISOString() })
    .execute();
  await recordCommentActions(server, ['a']);

  await refusal;
});

test('a long poll that times out returns the cursor that it was given', async ({ server }) => {
  await recordCommentActions(server, ['a']);
  const { cursor } = await server.link.getActions();

  expect(await server.link.getActions({ cursor, waitSeconds: 0.1 })).toEqual({
    actions: [],
    cursor,
  });
});

test('a long poll ends when its client disconnects', async ({ server }) => {
  const listenerCount = countShutdownListeners(server);
  const controller = new AbortController();
  const { reply } = await startLongPoll(server, controller.signal);

  controller.abort();

  await expect(reply).rejects.toThrow();
  await expect.poll(() => countShutdownListeners(server)).toBe(listenerCount);
});

test('a cursor stays valid after the server is killed and restarted', async ({ server }) => {
  const connectLink = (node) => createLinkClient({ serverUrl: node.url, linkKey: server.linkKey });
  await recordCommentActions(server, ['a']);
  const node = await startServerProcess(getNodeEnvironment(server));
  const { cursor } = await connectLink(node).getActions();

  node.subprocess.kill('SIGKILL');
  await recordCommentActions(server, ['b']);
  const restartedNode = await startServerProcess(getNodeEnvironment(server));

  expect(getActionIds(await connectLink(restartedNode).getActions({ cursor }))).toEqual(['b']);
});

test('a cursor from before a restore is refused even after new actions pass it', async ({
  server,
}) => {
  await recordCommentActions(server, ['after-backup']);
  const { cursor } = await server.link.getActions();
  await server.database.deleteFrom('fieldActions').execute();
  await server.database.updateTable('fieldActionCounter').set({ lastSequence: 0 }).execute();
  await recordCommentActions(server, ['after-restore-1', 'after-restore-2']);

  const reply = await server.createClient(server.linkKey).get(`/link/actions?after=${cursor}`);

  expect([reply.status, reply.body.error.code]).toEqual([409, 'unknown_cursor']);
});

test('an empty cursor starts at the oldest action', async ({ server }) => {
  await recordCommentActions(server, ['a', 'b']);

  const reply = await server.createClient(server.linkKey).get('/link/actions?after=');

  expect(getActionIds(reply.body)).toEqual(['a', 'b']);
});

test('a wait above the limit is capped', () => {
  expect(actionsQuerySchema.parse({ wait: '300' }).wait).toBe(MAX_ACTION_WAIT_SECONDS);
});

test.for([
  ['after=yesterday', /^after: /],
  ['after=%D1', /not percent-encoded UTF-8/],
  ['wait=-1', /^wait: /],
  ['wait=soon', /^wait: /],
])('the query %s is refused with its cause', async ([query, expectedMessage], { server }) => {
  const reply = await server.createClient(server.linkKey).get(`/link/actions?${query}`);

  expect(reply.status).toBe(400);
  expect(reply.body.error.message).toMatch(expectedMessage);
});
