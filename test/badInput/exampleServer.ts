import { linkChangesSchema } from '@watchlamp/contract/link/changes';
import { createRoutes } from '@watchlamp/server/routes';
import { afterAll, vi } from 'vitest';
import { buildAssignment, buildCall } from '../support/linkItems';
import { createPng } from '../support/sampleFiles';
import { startTestServer } from '../support/testServer';
import { addUploader } from '../support/uploads';
import { buildExamples, EXAMPLE_ID, EXAMPLE_UUID } from './schemaExamples';

/** Only catches a hang. One generated test can send a thousand requests. */
const TEST_TIMEOUT_MS = 10 * 60_000;

/** A server for one test file, on which the example ids exist, so that requests get past a 404. */
export async function startExampleServer() {
  vi.setConfig({ testTimeout: TEST_TIMEOUT_MS });
  const server = await startTestServer();
  afterAll(() => server.close());

  const { removed, system, ...lists } = buildExamples(linkChangesSchema)[0];
  await server.link.sendChanges({
    ...lists,
    calls: [buildCall(EXAMPLE_ID)],
    assignments: [buildAssignment(EXAMPLE_ID, EXAMPLE_ID)],
  });
  const uploader = await addUploader(server, EXAMPLE_ID);
  await uploader.uploadFile(await createPng(), { id: EXAMPLE_UUID });
  return { server, routes: createRoutes(server.context) };
}
