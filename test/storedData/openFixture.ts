import { cp, readFile } from 'node:fs/promises';
import { parseConfig } from '@watchlamp/server/config';
import { createServer } from '@watchlamp/server/createServer';
import { createLogger } from '@watchlamp/server/operations/logger';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import type { Transport } from '@/api/transport';
import { createTestClock } from '../support/clock';
import { launchHeadlessApp } from '../support/headlessApp';
import { createHttpClient } from '../support/httpClient';
import { createMemoryDevice } from '../support/memoryDevice';
import { createTemporaryDatabase, createTemporaryDirectory } from '../support/temporaryResources';
import { getFixturePaths, readJsonFile } from './fixtureFiles';

async function restoreDatabase(dumpPath: string) {
  const databaseUrl = await createTemporaryDatabase();
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(await readFile(dumpPath, 'utf8')).finally(() => client.end());
  return databaseUrl;
}

/** Starts today's server on a copy of what `release` stored, at the time when it stored it. */
export async function openServerFixture(release: string) {
  const paths = getFixturePaths(release);
  const { now, sessionSecret, credentials } = readJsonFile(paths.server);
  const config = parseConfig({
    DATABASE_URL: await restoreDatabase(paths.database),
    SESSION_SECRET: sessionSecret,
    ATTACHMENTS_DIR: await createTemporaryDirectory(),
  });
  await cp(paths.attachments, config.ATTACHMENTS_DIR, { recursive: true });
  const clock = createTestClock();
  clock.setNow(now);

  const logger = createLogger('error');
  const { http } = await createServer({
    config,
    clock,
    logger,
    mailer: null,
    backOfficeDirectory: null,
  });
  onTestFinished(() => http.close());
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    clock,
    createClient: (credential?: string) =>
      createHttpClient(url, credential && credentials[credential]),
  };
}

/** Launches today's app on a copy of what `release` stored on a device. */
export async function openDeviceFixture(release: string, transport: Transport) {
  const paths = getFixturePaths(release);
  const stored = readJsonFile(paths.device);
  const device = createMemoryDevice();
  const { keychain, storage, cacheFiles, media } = device.state;
  device.state.clockOffsetMs = Date.parse(readJsonFile(paths.server).now) - Date.now();
  for (const [key, value] of stored.keychain) keychain.set(key, value);
  for (const [key, value] of stored.storage) storage.set(key, value);
  for (const [name, base64] of stored.cacheFiles)
    cacheFiles.set(name, Buffer.from(base64, 'base64'));
  for (const [name, base64] of stored.queuedFiles) {
    media.queuedFiles.set(name, Buffer.from(base64, 'base64'));
  }

  const app = await launchHeadlessApp(device, transport);
  onTestFinished(app.kill);
  return app;
}
