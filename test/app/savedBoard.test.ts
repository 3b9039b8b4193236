import { expect } from 'vitest';
import { buildBoardCall } from '../support/boardEntities';
import { advanceSeconds, flushTasks, restartApp, test } from './fakeServerTest';

const RECEIVED_AT = '2027-03-01T20:00:00.000Z';
const RESTRICTED_DETAIL = {
  stateReturns: [
    { id: 'r1', callId: 'c1', queryType: 'Plate', receivedAt: RECEIVED_AT, body: 'STOLEN' },
  ],
  callerLocation: {
    callId: 'c1',
    phone: '555-0142',
    latitude: 1,
    longitude: 2,
    uncertaintyMeters: 5,
    carrier: 'Acme',
    receivedAt: RECEIVED_AT,
  },
};

test('after a restart offline, calls are readable and marked with their time', async ({
  app,
  server,
  device,
}) => {
  server.board.putCall(buildBoardCall('c2'));
  await advanceSeconds(4);
  server.setFailure('offline');
  await advanceSeconds(300);

  const restartedApp = await restartApp(app, device, server);

  expect(restartedApp.getCalls()).toHaveLength(2);
  expect(restartedApp.getRuntime().connectionStore.getState()).toMatchObject({
    status: 'offline',
    lastUpdatedAtMs: Date.parse('2027-03-01T20:00:04Z'),
  });
});

test('an opened call is restored with its comments and without restricted data', async ({
  app,
  server,
  device,
}) => {
  server.board.state.detail = RESTRICTED_DETAIL;
  server.board.addComment({ id: 'm1', callId: 'c1', authorId: 'dispatch', text: 'Gate code 4410' });
  app.openCall('c1');
  await flushTasks();
  server.setFailure('offline');

  const detail = (await restartApp(app, device, server)).getDetail('c1');

  expect(detail?.comments).toMatchObject([{ text: 'Gate code 4410' }]);
  expect(JSON.stringify(detail)).not.toMatch(/STOLEN|555-0142/);
});

test('a damaged cache file is ignored', async ({ app, server, device }) => {
  await app.kill();
  device.state.cacheFiles.set('calls', device.state.cacheFiles.get('calls')!.subarray(0, 40));

  expect((await restartApp(app, device, server)).getCalls()).toHaveLength(1);
});

test('raw storage holds no comment, draft, address or token in the clear', async ({
  app,
  server,
  device,
}) => {
  server.board.addComment({ id: 'm1', callId: 'c1', authorId: 'dispatch', text: 'Gate code 4410' });
  app.openCall('c1');
  await flushTasks();
  server.setFailure('offline');
  await app.sendComment('c1', 'Queued words');
  app.getRuntime().comments.draftsStore.getState().setDraftText('c1', 'Draft words');
  await advanceSeconds(15);

  expect([...device.state.cacheFiles.keys()]).toContain('details');
  const rawText = device.readRawStorage().toString('latin1');
  expect(rawText).toContain('/comments/');
  expect(rawText).not.toMatch(/Gate code|Queued words|Draft words|Main St|Burglary|signature/);
});
