import { DEFAULT_STATUS_TIMERS } from '@watchlamp/contract/timers';
import { expect } from 'vitest';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { connectSocketRecorder } from '../../support/socketRecorder';
import type { TestServer } from '../../support/testServer';
import { test } from './administratorTest';

async function connectOfficer(server: TestServer) {
  const officer = await server.addSignedInUser('diaz');
  return connectSocketRecorder(server.url, officer.token);
}

test('a change of permissions and unit reaches the user’s open socket', async ({
  server,
  administrator,
}) => {
  const recorder = await connectOfficer(server);
  const changes = { permissions: ['attach'], unitId: 'U14' };

  await administrator.sendRequest('PATCH', '/admin/api/users/diaz', changes);

  await expect
    .poll(() => recorder.listPayloads('user:updated').at(-1))
    .toMatchObject({ user: changes });
});

test('ending a session closes its socket', async ({ server, administrator }) => {
  const recorder = await connectOfficer(server);
  const { sessions } = (await administrator.get('/admin/api/users/diaz')).body;

  await administrator.post(`/admin/api/sessions/${sessions[0].id}/end`);

  await expect.poll(() => recorder.socket.connected).toBe(false);
  expect(recorder.listPayloads('session:ended')).toEqual([{ reason: 'session_ended' }]);
});

test('a changed timer reaches open sockets', async ({ server, administrator }) => {
  await server.link.sendChanges({
    calls: [buildCall('c1')],
    assignments: [buildAssignment('c1', 'U12')],
  });
  const recorder = await connectOfficer(server);

  const statusTimers = { ...DEFAULT_STATUS_TIMERS, dispatched: 7 };
  await administrator.sendRequest('PATCH', '/admin/api/agency', { statusTimers });

  await expect
    .poll(() => recorder.listPayloads('unit:updated').at(-1))
    .toMatchObject({ unit: { timerMinutes: 7 } });
});
