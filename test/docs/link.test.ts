import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { buildCall } from '../support/linkItems';
import { computeSha256, createPdf } from '../support/sampleFiles';
import { test } from '../support/serverTest';
import { createTemporaryDirectory } from '../support/temporaryResources';
import { addUploader } from '../support/uploads';
import { getCodeBlock, listCodeBlocks, runShellBlock } from './codeBlocks';

const PAGE = 'docs/link.md';

function runExample(server, heading, { variables = {}, cwd = undefined } = {}) {
  const env = { WATCHLAMP_URL: server.url, LINK_KEY: server.linkKey, ...variables };
  return runShellBlock(PAGE, heading, { env, cwd });
}

function getDocumentedReply(heading) {
  return JSON.parse(getCodeBlock(PAGE, heading, 'json'));
}

async function addDocumentedComment(server) {
  const [{ id, text, userId }] = getDocumentedReply('Read field actions').actions;
  await runExample(server, 'Put a call on a phone');
  const officer = await server.addSignedInUser(userId, { unitId: 'U12' });
  await officer.post('/calls/c1/comments', { id, text });
  return officer;
}

test('the page has no curl example besides those tested here', () => {
  const examples = listCodeBlocks(PAGE, 'sh').filter(({ code }) => code.includes('curl'));

  expect(examples.map(({ heading }) => heading)).toEqual([
    'Report the system',
    'Put a call on a phone',
    'Send a warrant',
    'Recall a warrant',
    'Keep the link alive',
    'Read field actions',
    'Wait for the next action',
    'Download an attachment',
  ]);
});

test('the first two examples allow sign-in and assign a call to U12', async ({ server }) => {
  await server.link.sendChanges({ system: { release: '6.2', mobileLicensed: false } });

  await runExample(server, 'Report the system');
  const output = await runExample(server, 'Put a call on a phone');

  expect(JSON.parse(output)).toEqual(getDocumentedReply('Put a call on a phone'));
  const officer = await server.addSignedInUser('diaz', { unitId: 'U12' });
  expect((await officer.get('/calls')).body.calls).toMatchObject([
    { nature: 'Burglary alarm', units: [{ unitId: 'U12', status: 'dispatched' }] },
  ]);
});

test('the warrant examples add and remove a warning', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');
  const listWarnings = async () => (await officer.get('/records/person/p1')).body.warnings;

  await runExample(server, 'Send a warrant');
  expect(await listWarnings()).toMatchObject([{ kind: 'warrant' }]);

  await runExample(server, 'Recall a warrant');
  expect(await listWarnings()).toEqual([]);
});

test('the keep-alive example changes nothing', async ({ server }) => {
  const output = await runExample(server, 'Keep the link alive');

  expect(JSON.parse(output)).toEqual({ added: 0, changed: 0, unchanged: 0 });
});

test('the actions example returns the documented reply', async ({ server }) => {
  await addDocumentedComment(server);
  const expectedReply = getDocumentedReply('Read field actions');
  expectedReply.actions[0].at = expect.any(String);

  expect(JSON.parse(await runExample(server, 'Read field actions'))).toEqual(expectedReply);
});

test('the long-poll example returns the action after its cursor', async ({ server }) => {
  const officer = await addDocumentedComment(server);
  await officer.post('/calls/c1/arrive');
  const variables = { CURSOR: getDocumentedReply('Read field actions').cursor };

  const output = await runExample(server, 'Wait for the next action', { variables });

  expect(JSON.parse(output).actions).toMatchObject([{ kind: 'status', status: 'onscene' }]);
});

test('the download example saves a file with the action’s SHA-256', async ({ server }) => {
  await (await addUploader(server)).uploadFile(createPdf());
  const [{ id, sha256 }] = (await server.link.getActions()).actions;
  const cwd = await createTemporaryDirectory();

  await runExample(server, 'Download an attachment', { variables: { ATTACHMENT_ID: id }, cwd });

  expect(computeSha256(await readFile(join(cwd, id)))).toBe(sha256);
});

test('the documented refusal is the server’s', async ({ server }) => {
  const calls = [1, 2, 3, 9].map((priority) => buildCall(`c${priority}`, { priority }));

  const reply = await server.createClient(server.linkKey).post('/link/changes', { calls });

  expect(reply.body).toEqual(getDocumentedReply('Refusals'));
});
