import { expect, onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../../support/tcpProxy';
import { getNodeEnvironment, startServerProcess } from '../../support/serverProcess';
import { test } from '../../support/serverTest';

async function startProxiedNode(server) {
  const proxy = await startDatabaseProxy(server.context.config.DATABASE_URL);
  onTestFinished(proxy.close);
  const node = await startServerProcess({ ...getNodeEnvironment(server), DATABASE_URL: proxy.url });
  const getStatus = async (path) => (await fetch(node.url + path)).status;
  expect(await getStatus('/ready')).toBe(200);
  return { proxy, getStatus };
}

test('without its database a node is healthy and not ready', async ({ server }) => {
  const { proxy, getStatus } = await startProxiedNode(server);

  proxy.close();

  expect(await getStatus('/ready')).toBe(503);
  expect(await getStatus('/health')).toBe(200);
});

test('a node becomes ready again after all its database connections are cut', async ({
  server,
}) => {
  const { proxy, getStatus } = await startProxiedNode(server);

  proxy.destroyConnections();

  await expect.poll(() => getStatus('/ready')).toBe(200);
});
