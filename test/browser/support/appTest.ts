import { test as baseTest, expect } from '@playwright/test';
import { BACK_OFFICE_BUILD_DIRECTORY } from '../../../dev/webBuilds';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';
import { startTestServer, type TestServer } from '../../support/testServer';
import { createAppDriver, type AppDriver } from './appDriver';

const LINK_KEEP_ALIVE_INTERVAL_MS = 1000;

interface AppFixtures {
  /** Whether the agency's system keeps sending signs of life. */
  isLinkAlive: boolean;
  server: TestServer;
  /** The app's line to the server. The page itself still loads while the line is cut. */
  network: TcpProxy;
  app: AppDriver;
}

export const test = baseTest.extend<AppFixtures>({
  isLinkAlive: [true, { option: true }],
  async server({ isLinkAlive }, provide) {
    const server = await startTestServer({ backOfficeDirectory: BACK_OFFICE_BUILD_DIRECTORY });
    let keepAlive: Promise<unknown> = Promise.resolve();
    const interval = setInterval(() => {
      if (isLinkAlive) keepAlive = keepAlive.then(() => server.link.sendChanges({}));
    }, LINK_KEEP_ALIVE_INTERVAL_MS);
    await provide(server);
    clearInterval(interval);
    await keepAlive;
    await server.close();
  },
  async network({ server }, provide) {
    const proxy = await startTcpProxy(Number(new URL(server.url).port));
    await provide(proxy);
    proxy.close();
  },
  async app({ page, network }, provide) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await provide(createAppDriver(page, network.url));
    expect(uncaughtErrors).toEqual([]);
  },
});
