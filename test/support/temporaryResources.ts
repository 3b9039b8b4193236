import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/postgres';

/** The database of this name is dropped when the test finishes. */
export function reserveDatabaseName() {
  const databaseName = `watchlamp_test_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => dropDatabase(databaseName));
  return databaseName;
}

/** Returns the URL of an empty, unmigrated database. */
export function createTemporaryDatabase() {
  return createDatabase(reserveDatabaseName());
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'watchlamp-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}
