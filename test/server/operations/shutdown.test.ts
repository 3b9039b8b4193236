import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { createLinkKey } from '@watchlamp/server/link/keys';
import { expect } from 'vitest';
import { createLinkClient } from '../../../dev/linkClient';
import { getNodeEnvironment, startServerProcess, waitForOutput } from '../../support/serverProcess';
import { test } from '../../support/serverTest';

test('a request in flight at SIGTERM is completed', async ({ server }) => {
  const { url, subprocess } = await startServerProcess(getNodeEnvironment(server));
  const pendingRequest = request(`${url}/link/changes`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${server.linkKey}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(pendingRequest, 'continue');

  subprocess.kill('SIGTERM');
  await waitForOutput(subprocess, /Shutting down/);
  pendingRequest.end(JSON.stringify({ zones: [{ id: 'C', name: 'Zone C' }] }));

  const [response] = await once(pendingRequest, 'response');
  expect(await json(response)).toMatchObject({ added: 1 });
  expect((await subprocess).exitCode).toBe(0);
});

test('a long poll is answered at SIGTERM', async ({ server }) => {
  const { url, subprocess } = await startServerProcess(getNodeEnvironment(server));
  const { id, key } = await createLinkKey(server.database, 'unused', server.clock.getNow());
  const keyQuery = server.database.selectFrom('linkKeys').select('lastUsedAt').where('id', '=', id);
  const reply = createLinkClient({ serverUrl: url, linkKey: key }).getActions({ waitSeconds: 50 });
  await expect.poll(() => keyQuery.executeTakeFirst()).not.toEqual({ lastUsedAt: null });

  subprocess.kill('SIGTERM');

  expect(await reply).toEqual({ actions: [], cursor: '0' });
  expect((await subprocess).exitCode).toBe(0);
});

test('a connection that never sends a request does not block the shutdown', async ({ server }) => {
  const { url, subprocess } = await startServerProcess(getNodeEnvironment(server));
  const idleSocket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => undefined);
  await once(idleSocket, 'connect');
  // Connections are accepted in order, so this reply shows that the server holds the idle one.
  await fetch(`${url}/health`);

  subprocess.kill('SIGTERM');

  expect((await subprocess).exitCode).toBe(0);
});
