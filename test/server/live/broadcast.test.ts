import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { once } from 'node:events';
import { pruneBoardEvents } from '@watchlamp/server/board/boardEvents';
import { lockBoard } from '@watchlamp/server/board/boardLock';
import { sendNotification } from '@watchlamp/server/database/notifications';
import { applyLinkChanges } from '@watchlamp/server/link/applyLinkChanges';
import { MAX_BACKLOG_BYTES } from '@watchlamp/server/live/broadcaster';
import { openEventFeed } from '@watchlamp/server/live/eventFeed';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { createLinkClient } from '../../../dev/linkClient';
import { createHttpClient } from '../../support/httpClient';
import { buildCall } from '../../support/linkItems';
import { withSecondNode } from '../../support/secondNode';
import { connectSocketRecorder } from '../../support/socketRecorder';
import { CALL, COMMENT, dispatchUnit, test } from '../board/support';

test('the first heartbeat carries the state of the server', async ({ server, officer }) => {
  await dispatchUnit(server);
  server.clock.advanceMinutes(5);

  const [heartbeat] = (await connectSocketRecorder(server.url, officer.token)).listHeartbeats();

  const { serverTime, linkLastHeardAt, ...versions } = heartbeat!;
  expect(versions).toEqual({
    revision: 2,
    agencyVersion: (await officer.get('/agency')).body.version,
  });
  expect(Date.parse(serverTime) - Date.parse(linkLastHeardAt!)).toBeGreaterThanOrEqual(5 * 60_000);
});

test('a new zone raises the agency version of the heartbeat', async ({ server, officer }) => {
  const recorder = await connectSocketRecorder(server.url, officer.token);
  const { version } = (await officer.get('/agency')).body;

  await server.link.sendChanges({ zones: [{ id: 'C', name: 'Zone C' }] });

  await expect.poll(() => recorder.listHeartbeats().at(-1)?.agencyVersion).toBe(version + 1);
});

test('an event whose notification was lost precedes the next heartbeat', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({ calls: [CALL] });
  const recorder = await connectSocketRecorder(server.url, officer.token);

  await sql`
    with next as (update board set revision = 2)
    insert into board_events select 2, name, payload, created_at from board_events
  `.execute(server.database);

  await expect.poll(() => recorder.listHeartbeats().at(-1)?.revision).toBe(2);
  expect(recorder.listBoardEvents()).toMatchObject([{ payload: { revision: 2 } }]);
});

test('a node is silent for as long as it cannot read the database', async ({ server, officer }) => {
  const recorder = await connectSocketRecorder(server.url, officer.token);
  const countFailures = () =>
    server.logLines.filter((line) => line.includes('Live board task failed')).length;
  await sql`alter table board rename to unreadable_board`.execute(server.database);
  await sendNotification(server.database, 'agency');
  await expect.poll(countFailures).toBeGreaterThanOrEqual(1);
  const failureTime = server.clock.getNow().toISOString();
  const listLaterHeartbeats = () =>
    recorder.listHeartbeats().filter(({ serverTime }) => serverTime > failureTime);

  await expect.poll(countFailures).toBeGreaterThanOrEqual(2);
  expect(listLaterHeartbeats()).toEqual([]);

  await sql`alter table unreadable_board rename to board`.execute(server.database);
  await expect.poll(listLaterHeartbeats).not.toEqual([]);
});

test('heartbeats continue while requests occupy the whole pool', async ({ server, officer }) => {
  const recorder = await connectSocketRecorder(server.url, officer.token);

  const queuedQueries = await server.database.transaction().execute(async (transaction) => {
    await lockBoard(transaction);
    const queries = Array.from({ length: 100 }, () =>
      sql`select from board for update`.execute(server.database),
    );
    const heartbeatCount = recorder.listHeartbeats().length;

    await expect.poll(() => recorder.listHeartbeats().length).toBeGreaterThan(heartbeatCount);
    return queries;
  });
  await Promise.all(queuedQueries);
});

test('clients are dropped when events were pruned before being emitted', async ({
  server,
  officer,
}) => {
  const recorder = await connectSocketRecorder(server.url, officer.token);

  await server.database.transaction().execute(async (transaction) => {
    await applyLinkChanges(transaction, { calls: [CALL] }, new Date(0));
    await pruneBoardEvents(transaction, new Date());
  });

  await expect.poll(() => recorder.socket.connected).toBe(false);
  expect(recorder.listPayloads('session:ended')).toEqual([]);
});

test('a large backlog for many clients is replaced by a reset', async ({ server }) => {
  const listener = { emitEvents: vi.fn(), resetClients: vi.fn(), getClientCount: () => 5000 };
  const feed = await openEventFeed(server.context, listener);
  const units = Array.from({ length: 600 }, (_, index) => ({ id: `U${index}`, zoneId: 'A' }));
  await server.link.sendChanges({ units });

  await feed.emitNewEvents();

  expect(listener.resetClients).toHaveBeenCalledOnce();
  expect(listener.emitEvents).not.toHaveBeenCalled();
});

/** A TCP relay to `serverUrl`. Pausing one of `upstreams` stops reading from the server. */
async function startRelay(serverUrl: string) {
  const upstreams: Socket[] = [];
  const relay = createServer((client) => {
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    upstreams.push(upstream);
    client.pipe(upstream);
    upstream.on('data', (chunk) => client.write(chunk));
    upstream.on('error', () => client.destroy()).on('close', () => client.destroy());
    client.on('error', () => upstream.destroy());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  return { url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`, upstreams };
}

test('a client that stops reading is dropped, and others are not', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [CALL] });
  const relay = await startRelay(server.url);
  const stalled = await connectSocketRecorder(relay.url, officer.token);
  const healthy = await connectSocketRecorder(server.url, officer.token);
  const text = 'x'.repeat(100_000);
  // The operating system's buffers must fill before a backlog begins.
  const batchCount = Math.ceil((6 * MAX_BACKLOG_BYTES) / (10 * text.length));

  relay.upstreams[0]!.pause();
  for (let batch = 1; batch <= batchCount; batch++) {
    const comments = Array.from({ length: 10 }, (_, index) => ({
      ...COMMENT,
      id: `${batch}-${index}`,
      text,
    }));
    await server.link.sendChanges({ comments });
    await healthy.waitForRevision(1 + batch * 10);
  }
  relay.upstreams[0]!.resume();

  await expect.poll(() => stalled.socket.connected).toBe(false);
  expect(healthy.socket.connected).toBe(true);
});

test('two nodes emit the same events in order under concurrent writes', async ({
  server,
  officer,
}) => {
  await withSecondNode(server, async (secondUrl) => {
    const urls = [server.url, secondUrl];
    const recorders = await Promise.all(
      urls.map((url) => connectSocketRecorder(url, officer.token)),
    );
    const links = urls.map((serverUrl) => createLinkClient({ serverUrl, linkKey: server.linkKey }));
    const revisions = Array.from({ length: 40 }, (_, index) => index + 1);

    await Promise.all(
      revisions.map((index) =>
        links[index % 2]!.sendChanges({ calls: [buildCall(`C${index}`, { address: '' })] }),
      ),
    );

    await Promise.all(recorders.map((recorder) => recorder.waitForRevision(40)));
    const [firstEvents, secondEvents] = recorders.map((recorder) => recorder.listBoardEvents());
    expect(firstEvents?.map((event) => event.payload.revision)).toEqual(revisions);
    expect(secondEvents).toEqual(firstEvents);
  });
});

test('a node’s cached snapshot reflects another node’s write at once', async ({
  server,
  officer,
}) => {
  await withSecondNode(server, async (secondUrl) => {
    const client = createHttpClient(secondUrl, officer.token);
    await client.get('/calls');

    await server.link.sendChanges({ calls: [CALL] });

    expect((await client.get('/calls')).body).toMatchObject({ revision: 1, calls: [{ id: 'C1' }] });
  });
});

test('a node that shuts down leaves its clients ready to reconnect', async ({
  server,
  officer,
}) => {
  const recorder = await withSecondNode(server, (url) => connectSocketRecorder(url, officer.token));

  await expect.poll(() => recorder.listPayloads('disconnect')).toEqual(['transport close']);
});
