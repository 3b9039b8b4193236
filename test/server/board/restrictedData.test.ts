import { expect } from 'vitest';
import { connectSocketRecorder } from '../../support/socketRecorder';
import {
  addOfficer,
  CALL,
  CALLER_LOCATION,
  dispatchUnit,
  getMinute,
  listActions,
  STATE_RETURN,
  test,
} from './support';

const CHANGES = { calls: [CALL], stateReturns: [STATE_RETURN], callerLocations: [CALLER_LOCATION] };
const RESTRICTED_PATTERN = /7QRS123|Registration|010 4477|37\.774931|122\.419418|Coastal/;

test.for([
  ['viewStateReturn', 'stateReturns', 'callerLocation'],
  ['viewCallerLocation', 'callerLocation', 'stateReturns'],
] as const)('%s grants %s and not %s', async ([permission, grantedKey, absentKey], { server }) => {
  const user = await addOfficer(server, 'lee', { permissions: [permission] });
  await server.link.sendChanges(CHANGES);

  const { body } = await user.get('/calls/C1');

  expect(JSON.stringify(body[grantedKey])).toMatch(RESTRICTED_PATTERN);
  expect(body).not.toHaveProperty(absentKey);
});

test('no reply or event shows restricted data without the permission', async ({ server }) => {
  const user = await addOfficer(server, 'lee', { unitId: 'U12', permissions: ['clearCall'] });
  const recorder = await connectSocketRecorder(server.url, user.token);
  await dispatchUnit(server);
  await server.link.sendChanges(CHANGES);

  const replies = [
    await user.get('/calls'),
    await user.get('/units'),
    await user.get('/calls/C1'),
    await user.post('/calls/C1/arrive'),
    await user.post('/calls/C1/clear', { disposition: 'RPT' }),
    await user.get('/me/calls'),
  ];
  await recorder.waitForRevision((await user.getCalls()).revision);

  expect(replies.filter((reply) => reply.status !== 200)).toEqual([]);
  expect(JSON.stringify([replies, recorder.messages])).not.toMatch(RESTRICTED_PATTERN);
});

test('a permitted read leaves no restricted data in any log', async ({ server, officer }) => {
  await server.link.sendChanges(CHANGES);

  await officer.getDetail();

  const auditLog = await server.database.selectFrom('auditLog').selectAll().execute();
  const logs = [auditLog, server.logLines, await listActions(server)];
  expect(JSON.stringify(logs)).not.toMatch(RESTRICTED_PATTERN);
});

test('the audit row names the restricted data that was sent', async ({ server, officer }) => {
  const user = await addOfficer(server, 'lee', { permissions: [] });
  await server.link.sendChanges(CHANGES);

  await officer.getDetail();
  await user.getDetail();

  expect(await server.listAuditEntries('call.view')).toMatchObject([
    {
      actorId: 'diaz',
      detail: { restricted: ['stateReturns', 'callerLocation'], stateReturnIds: ['S1'] },
    },
    { actorId: 'lee', detail: { restricted: [] } },
  ]);
});

test('a revoked permission applies to the next read', async ({ server, officer }) => {
  await server.link.sendChanges(CHANGES);
  await officer.getDetail();

  await server.database.updateTable('users').set({ permissions: [] }).execute();

  expect(JSON.stringify(await officer.getDetail())).not.toMatch(RESTRICTED_PATTERN);
});

test('a delayed caller location does not replace a later one', async ({ server, officer }) => {
  await server.link.sendChanges(CHANGES);
  const delayed = { ...CALLER_LOCATION, uncertaintyMeters: 900, receivedAt: getMinute(0) };

  await server.link.sendChanges({ callerLocations: [delayed] });

  expect((await officer.getDetail()).callerLocation).toEqual(CALLER_LOCATION);
});
