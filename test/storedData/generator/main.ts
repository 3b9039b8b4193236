// Writes the fixture of the version in package.json. A released version's fixture never changes.
import { cp, rm, writeFile } from 'node:fs/promises';
import { resolveFromRoot } from '../../../dev/paths';
import { startTestServer } from '../../support/testServer';
import { getFixturePaths, readJsonFile } from '../fixtureFiles';
import { FIXTURE_TIME } from './agencyData';
import { dumpDatabase } from './dumpDatabase';
import { fillDevice } from './fillDevice';
import { fillServer } from './fillServer';

function writeJsonFile(path: string, value: unknown) {
  return writeFile(path, `${JSON.stringify(value, null, 2)}\n`);
}

const paths = getFixturePaths(readJsonFile(resolveFromRoot('package.json')).version);
const server = await startTestServer();
try {
  server.clock.setNow(FIXTURE_TIME);
  const { recordReplies, ...serverState } = await fillServer(server);
  const deviceState = await fillDevice(server);
  const replies = await recordReplies();

  const { DATABASE_URL, ATTACHMENTS_DIR } = server.context.config;
  await rm(paths.directory, { recursive: true, force: true });
  await cp(ATTACHMENTS_DIR, paths.attachments, { recursive: true });
  await writeFile(paths.database, await dumpDatabase(DATABASE_URL));
  await writeJsonFile(paths.server, { now: server.clock.getNow(), ...serverState, replies });
  await writeJsonFile(paths.device, deviceState);
  console.log(`Wrote ${paths.directory}`);
} finally {
  await server.close();
}
