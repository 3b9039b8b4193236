import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createDispatchSystem } from '../../dev/dispatch/dispatchSystem';
import { planNextChanges } from '../../dev/dispatch/simulation';
import { test } from '../support/serverTest';
import { setUpStandIn } from './setUpStandIn';

/** Returns every request that the simulation sent. */
async function simulateOneHour(server, system) {
  const requests = [];
  for (let step = 1; step <= 120; step++) {
    const now = new Date(server.clock.getNow().getTime() + step * 30_000);
    const changes = planNextChanges(await system.readState(), now);
    await system.sendChanges(changes);
    requests.push(changes);
  }
  return requests;
}

test('the simulation takes a new call through every status and clears it', async ({ server }) => {
  const { system, officer } = await setUpStandIn(server);

  const requests = await simulateOneHour(server, system);

  const newCall = requests.flatMap(({ calls = [] }) => calls).find((call) => !call.clearedAt);
  const { timeline } = (await officer.get(`/calls/${newCall.id}`)).body;
  expect(timeline.map((entry) => entry.kind)).toEqual([
    'created',
    'dispatched',
    'enroute',
    'onscene',
    'cleared',
  ]);
});

test('the simulation never changes the unit of a test login', async ({ server }) => {
  const { system, officer } = await setUpStandIn(server);
  const listTestUnits = async () =>
    (await officer.get('/units')).body.units.filter(({ id }) => ['U12', 'U14', 'S1'].includes(id));
  await officer.post('/calls/call-domestic/arrive');
  const initialUnits = await listTestUnits();

  await simulateOneHour(server, system);

  expect(await listTestUnits()).toEqual(initialUnits);
});

test('a restarted stand-in receives only the actions that it has not seen', async ({ server }) => {
  const { system, journalFile, officer } = await setUpStandIn(server);
  const postComment = (text) =>
    officer.post('/calls/call-domestic/comments', { id: randomUUID(), text });
  await postComment('Before the restart');
  await system.receiveActions();
  await postComment('After the restart');

  const actions = await createDispatchSystem(server.link, journalFile).receiveActions();

  expect(actions).toMatchObject([{ kind: 'comment', text: 'After the restart' }]);
});

test('a call cleared in the field leaves the stand-in’s list', async ({ server }) => {
  const { system, officer, runCommand } = await setUpStandIn(server);
  expect(await runCommand('list')).toContain('U12 dispatched');

  await officer.post('/calls/call-domestic/clear', { disposition: 'RPT' });
  await system.receiveActions();

  expect(await runCommand('list')).not.toContain('Domestic disturbance');
});
