import { describe, expect, test } from 'vitest';
import type { Transport } from '@/api/transport';
import { computeSha256 } from '../support/sampleFiles';
import {
  createRedirectingTransport,
  getFixturePaths,
  listReleases,
  readAppState,
  readJsonFile,
} from './fixtureFiles';
import { openDeviceFixture, openServerFixture } from './openFixture';

const OFFLINE_TRANSPORT: Transport = {
  httpAdapter: () => Promise.reject(new Error('The device is offline')),
  openSocket: () => () => undefined,
};

describe.for(listReleases())('the device storage of release %s', (release) => {
  const { expectedState, sha256ByFileName } = readJsonFile(getFixturePaths(release).device);

  /** Returns a client of the server that the app has connected to. */
  async function connectApp() {
    const server = await openServerFixture(release);
    await openDeviceFixture(release, createRedirectingTransport(server.url));
    return server.createClient('officer');
  }

  test('restores the servers, session, settings, board, drafts and outbox offline', async () => {
    const app = await openDeviceFixture(release, OFFLINE_TRANSPORT);

    expect(readAppState(app)).toMatchObject(expectedState);
  });

  test('keeps the file of every queued upload and draft intact', async () => {
    const app = await openDeviceFixture(release, OFFLINE_TRANSPORT);
    const { queuedUploads, uploadDrafts } = readAppState(app);
    const files = [
      ...queuedUploads.map(({ id, payload }) => ({ id, ...payload })),
      ...uploadDrafts.flatMap((draft) => draft.files),
    ];

    const actualSha256ByFileName = {};
    for (const { id, fileName } of files) {
      const content = await app.getRuntime().uploads.files.readContent(id);
      actualSha256ByFileName[fileName] = computeSha256(content);
    }

    expect(actualSha256ByFileName).toEqual(sha256ByFileName);
  });

  test('sends its queued comments in order', async () => {
    const { callId } = expectedState.queuedComments[0].payload;
    const expectedTexts = expectedState.queuedComments.map(({ payload }) => payload.text);

    const client = await connectApp();

    await expect
      .poll(async () =>
        (await client.get(`/calls/${callId}`)).body.comments.slice(-expectedTexts.length),
      )
      .toMatchObject(expectedTexts.map((text) => ({ text })));
  });

  test('sends its queued upload', async () => {
    const { id, payload } = expectedState.queuedUploads.find(({ failure }) => failure === null);
    const { target, fileName, description } = payload;

    const client = await connectApp();

    await expect
      .poll(async () => (await client.get(`/records/${target.type}/${target.id}`)).body.attachments)
      .toContainEqual(
        expect.objectContaining({ id, description, sha256: sha256ByFileName[fileName] }),
      );
  });
});
