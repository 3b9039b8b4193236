import { sendNotification } from '@watchlamp/server/database/notifications';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { addSignedInAdministrator } from '../../support/administrator';
import { connectSocketRecorder, openSocketRecorder } from '../../support/socketRecorder';
import type { TestServer } from '../../support/testServer';
import { test } from '../board/support';

async function expectRefusal(server: TestServer, token: unknown, message: string) {
  const { messages } = openSocketRecorder(server.url, token);
  await expect.poll(() => messages).toEqual([{ name: 'connect_error', payload: message }]);
}

test('a socket without a session token is refused', async ({ server }) => {
  await expectRefusal(server, undefined, 'unauthenticated');
  await expectRefusal(server, { nested: true }, 'unauthenticated');
  await expectRefusal(server, server.linkKey, 'session_ended');
});

test('a back office session is refused', async ({ server }) => {
  const { token } = await addSignedInAdministrator(server);

  await expectRefusal(server, token, 'wrong_session_kind');
});

test('an idle session is refused with its reason', async ({ server, officer }) => {
  server.clock.advanceMinutes(31);

  await expectRefusal(server, officer.token, 'session_idle');
});

test('a database failure is not reported as an ended session', async ({ server, officer }) => {
  await sql`alter table sessions rename to unreadable_sessions`.execute(server.database);

  await expectRefusal(server, officer.token, 'unavailable');
});

test('a failed session check leaves sockets open', async ({ server, officer }) => {
  const recorder = await connectSocketRecorder(server.url, officer.token);
  await sql`alter table sessions rename to unreadable_sessions`.execute(server.database);

  await sendNotification(server.database, 'sessions');
  await expect.poll(() => server.logLines.join()).toContain('Live board task failed');
  await server.link.sendChanges({ units: [{ id: 'U12', zoneId: 'A' }] });

  await recorder.waitForRevision(1);
  expect(recorder.listPayloads('session:ended')).toEqual([]);
});

test('a socket receives its user on connection', async ({ server, officer }) => {
  const recorder = await connectSocketRecorder(server.url, officer.token);

  expect(recorder.listPayloads('user:updated')).toMatchObject([
    { user: { id: 'diaz', unitId: 'U12' } },
  ]);
});

test('a change to a user reaches that user’s socket only', async ({ server, officer }) => {
  const partner = await server.addSignedInUser('chen');
  const partnerRecorder = await connectSocketRecorder(server.url, partner.token);
  const recorder = await connectSocketRecorder(server.url, officer.token);
  const change = { unitId: 'U7', permissions: [] };

  await server.database.updateTable('users').set(change).where('id', '=', 'diaz').execute();
  await sendNotification(server.database, 'sessions');

  await expect
    .poll(() => recorder.listPayloads('user:updated').at(-1))
    .toMatchObject({ user: change });
  expect(partnerRecorder.listPayloads('user:updated')).toHaveLength(1);
});

test('sign-out ends the socket', async ({ server, officer }) => {
  const { messages } = await connectSocketRecorder(server.url, officer.token);

  await officer.post('/auth/logout');

  await expect
    .poll(() => messages.slice(-2))
    .toEqual([
      { name: 'session:ended', payload: { reason: 'session_ended' } },
      { name: 'disconnect', payload: 'io server disconnect' },
    ]);
});

test('expiry ends the socket without any notification', async ({ server, officer }) => {
  const recorder = await connectSocketRecorder(server.url, officer.token);

  server.clock.advanceMinutes(12 * 60);

  await expect.poll(() => recorder.socket.connected).toBe(false);
  expect(recorder.listPayloads('session:ended')).toEqual([{ reason: 'session_expired' }]);
});
