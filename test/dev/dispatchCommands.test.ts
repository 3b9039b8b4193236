import { expect } from 'vitest';
import { test } from '../support/serverTest';
import { setUpStandIn } from './setUpStandIn';

test('commands without a call number act on the call that was just created', async ({ server }) => {
  const { runCommand, listCalls, officer } = await setUpStandIn(server);
  await runCommand('call', 'Armed robbery', '--priority', '1');
  const { id } = (await listCalls()).find((call) => call.nature === 'Armed robbery');

  await runCommand('send', 'u12');
  await runCommand('status', 'U12', 'enroute');
  await runCommand('comment', 'Suspect left on foot');

  expect((await officer.get(`/calls/${id}`)).body).toMatchObject({
    call: { priority: 1, units: [{ unitId: 'U12', status: 'enroute' }] },
    comments: [{ text: 'Suspect left on foot' }],
  });
});

test('clear selects a call by the last digits of its number', async ({ server }) => {
  const { runCommand, officer } = await setUpStandIn(server);

  await runCommand('clear', '4805', '--disposition', 'GOA');

  const { call } = (await officer.get('/calls/call-trespass')).body;
  expect(call).toMatchObject({ state: 'cleared', disposition: 'GOA' });
});

test('warrant issues a warrant and --recall removes it', async ({ server }) => {
  const { runCommand, officer } = await setUpStandIn(server);
  const listWarnings = async () =>
    (await officer.get('/records/person/person-keller')).body.warnings;

  await runCommand('warrant', 'Dana Keller');
  expect(await listWarnings()).toMatchObject([{ kind: 'warrant' }]);

  await runCommand('warrant', 'Dana Keller', '--recall');
  expect(await listWarnings()).toEqual([]);
});

test.for([
  [['send', 'U99'], 'Unknown unit "U99"'],
  [['status', 'U14', 'onscene'], 'U14 is on no call'],
  [['clear', '9999'], 'ends in "9999"'],
  [['call', 'Theft', '--priority', '7'], 'calls[0].priority'],
])('the command %j is refused with its cause', async ([args, expectedMessage], { server }) => {
  const { runCommand } = await setUpStandIn(server);

  await expect(runCommand(...args)).rejects.toThrow(expectedMessage);
});
