import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { generateTotpCode } from '../support/authenticator';
import { buildCall } from '../support/linkItems';
import { computeSha256 } from '../support/sampleFiles';
import { createAttachmentClient } from '../support/uploads';
import { getFixturePaths, listReleases, readJsonFile } from './fixtureFiles';
import { openServerFixture } from './openFixture';

describe.for(listReleases())('the database of release %s', (release) => {
  const stored = readJsonFile(getFixturePaths(release).server);
  const commentsPath = `/calls/${stored.comment.callId}/comments`;

  async function signInWithCode(server, code: string) {
    const credentials = { userId: stored.secondFactor.userId, password: stored.password };
    const { challenge } = (await server.createClient().post('/auth/login', credentials)).body;
    const answer = { step: 'secondFactor', code };
    return server.createClient().post('/auth/challenge', { challenge, answer });
  }

  test('gives its sessions and link key the replies that it gave then', async () => {
    const server = await openServerFixture(release);

    for (const { credential, path, body } of stored.replies) {
      expect.soft((await server.createClient(credential).get(path)).body, path).toMatchObject(body);
    }
  });

  test('serves every attachment byte for byte', async () => {
    const server = await openServerFixture(release);
    const client = createAttachmentClient(server.url, stored.credentials.officer);

    for (const { storageUrl, sha256 } of stored.attachments) {
      expect(computeSha256((await client.downloadFile(storageUrl)).buffer)).toBe(sha256);
    }
  });

  test('accepts a stored password and authenticator', async () => {
    const server = await openServerFixture(release);
    const code = generateTotpCode(server, stored.secondFactor.totpSecret);

    expect((await signInWithCode(server, code)).body).toHaveProperty('token');
  });

  test('accepts a stored recovery code', async () => {
    const server = await openServerFixture(release);

    const reply = await signInWithCode(server, stored.secondFactor.recoveryCode);

    expect(reply.body).toHaveProperty('token');
  });

  test('recognizes a repeat of a stored comment', async () => {
    const officer = (await openServerFixture(release)).createClient('officer');
    const { id, text } = stored.comment;

    expect((await officer.post(commentsPath, { id, text })).body).toMatchObject(stored.comment);
  });

  test('gives the link a new action after its stored cursor', async () => {
    const server = await openServerFixture(release);
    const { cursor } = stored.replies.find(({ path }) => path === '/link/actions').body;
    const comment = { id: randomUUID(), text: 'Scene secured' };

    await server.createClient('officer').post(commentsPath, comment);

    const { body } = await server.createClient('link').get(`/link/actions?after=${cursor}`);
    expect(body.actions).toMatchObject([comment]);
  });

  test('warns a new call of a stored hazard at its address', async () => {
    const server = await openServerFixture(release);
    const call = buildCall('new', { address: '88 TERN WAY' });

    await server.createClient('link').post('/link/changes', { calls: [call] });

    const { body } = await server.createClient('officer').get('/calls/new');
    expect(body.call.badges).toMatchObject([{ kind: 'alert' }]);
  });

  test('warns a new call that lacks the street type of a stored hazard', async () => {
    const server = await openServerFixture(release);
    const call = buildCall('new', { address: '88 Tern' });

    await server.createClient('link').post('/link/changes', { calls: [call] });

    const { body } = await server.createClient('officer').get('/calls/new');
    expect(body.call.badges).toEqual([{ kind: 'alert', via: 'Similar address' }]);
  });
});
