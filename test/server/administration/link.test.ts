import { expect } from 'vitest';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { test } from './administratorTest';

test('a new key works until it is revoked', async ({ server, administrator }) => {
  const { id, key } = (await administrator.post('/admin/api/link/keys', { name: 'CAD' })).body;
  expect((await server.createClient(key).post('/link/changes', {})).status).toBe(200);

  await administrator.post(`/admin/api/link/keys/${id}/revoke`);

  expect((await server.createClient(key).post('/link/changes', {})).status).toBe(401);
});

test('the key list holds neither a key nor its hash', async ({ administrator }) => {
  const { keys } = (await administrator.get('/admin/api/link')).body;

  expect(Object.keys(keys[0])).toEqual(['id', 'name', 'createdAt', 'lastUsedAt', 'revokedAt']);
});

test('the link is disconnected after 60 seconds of silence', async ({ server, administrator }) => {
  expect((await administrator.get('/admin/api/link')).body.isConnected).toBe(true);

  server.clock.advanceMinutes(1);

  expect((await administrator.get('/admin/api/link')).body.isConnected).toBe(false);
});

test('a refused link request is listed with its cause', async ({ server, administrator }) => {
  await server
    .createClient(server.linkKey)
    .post('/link/changes', { calls: [buildCall('c1', { priority: 9 })] });

  expect((await administrator.get('/admin/api/link')).body.refusals).toMatchObject([
    {
      keyName: 'test',
      route: 'POST /link/changes',
      message: expect.stringContaining('calls[0].priority'),
    },
  ]);
});

test.for([
  ['behind', 600, expect.closeTo(600, -2)],
  ['ahead', -600, expect.closeTo(-600, -2)],
  ['right', 0, null],
] as const)(
  'the status gives the lag of a dispatch clock that is %s',
  async ([, lagSeconds, expected], { server, administrator }) => {
    const at = new Date(Date.now() - lagSeconds * 1000).toISOString();

    await server.link.sendChanges({ assignments: [buildAssignment('c1', 'U12', { at })] });

    expect((await administrator.get('/admin/api/link')).body.lagSeconds).toEqual(expected);
  },
);
