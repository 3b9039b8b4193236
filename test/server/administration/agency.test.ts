import { DEFAULT_STATUS_TIMERS } from '@watchlamp/contract/timers';
import { expect } from 'vitest';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { test } from './administratorTest';

function updateAgency(administrator, changes: object) {
  return administrator.sendRequest('PATCH', '/admin/api/agency', changes);
}

test('a changed timer applies to a unit that is already on a call', async ({
  server,
  administrator,
}) => {
  const officer = await server.addSignedInUser('diaz');
  await server.link.sendChanges({
    calls: [buildCall('c1')],
    assignments: [buildAssignment('c1', 'U12')],
  });

  await updateAgency(administrator, { statusTimers: { ...DEFAULT_STATUS_TIMERS, dispatched: 7 } });

  expect((await officer.get('/calls')).body.calls[0].units[0].timerMinutes).toBe(7);
});

test('a changed time zone raises the version on which phones refetch', async ({
  server,
  administrator,
}) => {
  const officer = await server.addSignedInUser('diaz');
  const { version } = (await officer.get('/agency')).body;

  await updateAgency(administrator, { timeZone: 'America/Chicago' });

  expect((await officer.get('/agency')).body).toMatchObject({
    timeZone: 'America/Chicago',
    version: version + 1,
  });
});

test('the minimum release appears in the server info', async ({ server, administrator }) => {
  await updateAgency(administrator, { minimumRelease: '2021.1' });

  expect((await server.createClient().get('/server/info')).body.minimumRelease).toBe('2021.1');
});

test('invalid settings are refused by name', async ({ administrator }) => {
  for (const [field, value] of [
    ['minimumRelease', '6.2'],
    ['timeZone', 'Mars/Olympus'],
    ['useNotice', ' '],
  ]) {
    const reply = await updateAgency(administrator, { [field]: value });

    expect(reply.body.error.message).toMatch(new RegExp(`^${field}: `));
  }
});

test('a removed disposition can be added again', async ({ administrator }) => {
  await administrator.sendRequest('DELETE', '/admin/api/agency/dispositions/GOA');
  await administrator.sendRequest('DELETE', '/admin/api/agency/dispositions/RPT');

  await administrator.put('/admin/api/agency/dispositions/GOA', { label: 'Gone' });

  expect((await administrator.get('/admin/api/agency')).body.dispositions).toEqual([
    { code: 'GOA', label: 'Gone' },
  ]);
});

test('an edit that a newer link item overrides is refused, not silently ignored', async ({
  server,
  administrator,
}) => {
  const updatedAt = new Date(Date.now() + 4 * 60_000).toISOString();
  await server.link.sendChanges({ zones: [{ id: 'A', name: 'North', updatedAt }] });

  const reply = await administrator.put('/admin/api/agency/zones/A', { label: 'South' });

  expect(reply.body.error.code).toBe('superseded');
});
