import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { pruneImports } from '@watchlamp/server/importer/pruneImports';
import { getUploadsDirectory } from '@watchlamp/server/importer/uploads/files';
import pg from 'pg';
import { expect, vi } from 'vitest';
import { addSignedInAdministrator } from '../../support/administrator';
import { createHttpClient } from '../../support/httpClient';
import { getNodeEnvironment, startServerProcess, waitForOutput } from '../../support/serverProcess';
import { test as serverTest } from '../../support/serverTest';
import type { TestServer } from '../../support/testServer';
import { buildPersonLines, joinLines } from './importTest';

// A forked run has a low priority, so on a busy machine it is slow.
const POLL_OPTIONS = { timeout: 120_000 };
vi.setConfig({ testTimeout: 300_000 });

const CONTENT = joinLines('ID,Surname,DOB', '1,Lee,3/4/1980', '2,,');

async function createImportClient(server: TestServer) {
  const client = await addSignedInAdministrator(server);

  async function postUpload(body: FormData | string, headers = {}) {
    const response = await fetch(`${server.url}/admin/api/imports?kind=persons`, {
      method: 'POST',
      headers: { authorization: `Bearer ${client.token}`, ...headers },
      body,
    });
    const reply = await response.json();
    return { status: response.status, body: reply, path: `/admin/api/imports/${reply.id}` };
  }

  async function waitForOutcome(path: string) {
    await expect
      .poll(async () => (await client.get(path)).body.status, POLL_OPTIONS)
      .not.toBe('running');
    return (await client.get(path)).body;
  }

  return {
    ...client,
    postUpload,
    waitForOutcome,
    uploadFile(content: string) {
      const form = new FormData();
      form.append('file', new Blob([content]), 'names.csv');
      return postUpload(form);
    },
    async runToEnd(path: string, isDryRun = false) {
      await client.post(`${path}/run`, { isDryRun });
      return waitForOutcome(path);
    },
  };
}

const test = serverTest.extend<{ client: Awaited<ReturnType<typeof createImportClient>> }>({
  client: async ({ server }, provide) => provide(await createImportClient(server)),
});

function listUploadDirectories(server: TestServer) {
  return readdir(getUploadsDirectory(server.context.config));
}

/** Keeps any run from finishing until `run` resolves. The pool would drop a connection this idle. */
async function runWithPersonsLocked<Result>(server: TestServer, run: () => Promise<Result>) {
  const connection = new pg.Client(server.context.config.DATABASE_URL);
  await connection.connect();
  try {
    await connection.query('begin; lock table persons in exclusive mode');
    return await run();
  } finally {
    await connection.end();
  }
}

test('previews an upload’s matches and first rows', async ({ client }) => {
  const { path } = await client.uploadFile(CONTENT);
  const { body } = await client.post(`${path}/preview`, {});
  expect(body.fields).toContainEqual({
    name: 'lastName',
    label: 'Last name',
    constant: null,
    choices: [],
    isRequired: true,
    columns: ['Surname'],
    problem: null,
  });
  expect(body.rows).toMatchObject([
    { line: 2, values: { lastName: 'Lee', dob: 'Mar 4, 1980' }, cause: null },
    { line: 3, cause: 'lastName: A value is required' },
  ]);
});

test('a real run follows a dry run of the same upload', async ({ client, server }) => {
  const { path } = await client.uploadFile(CONTENT);
  await client.runToEnd(path, true);
  expect(await client.runToEnd(path)).toMatchObject({
    status: 'finished',
    progress: { counts: { added: 1, refused: 1 } },
  });
  expect(await server.database.selectFrom('persons').select('id').execute()).toEqual([{ id: '1' }]);
});

test('audits a run under the administrator’s ID', async ({ client, server }) => {
  await client.runToEnd((await client.uploadFile(CONTENT)).path);
  expect(await server.listAuditEntries('import.start')).toMatchObject([
    { actorId: 'admin', targetLabel: 'names.csv' },
  ]);
});

test('downloads the refused rows of the latest run only', async ({ client }) => {
  const { path } = await client.uploadFile(CONTENT);
  await client.runToEnd(path, true);
  await client.runToEnd(path);
  const { body, headers } = await client.get(`${path}/refused`);
  expect(headers.get('content-disposition')).toBe('attachment; filename="names.refused.csv"');
  expect(body).toBe('Refused line,Cause,ID,Surname,DOB\r\n3,lastName: A value is required,2,,\r\n');
});

test('refuses to start without a required column', async ({ client }) => {
  const { path } = await client.uploadFile(CONTENT);
  const reply = await client.post(`${path}/run`, { isDryRun: false, mapping: { lastName: [] } });
  expect(reply).toMatchObject({ status: 422, body: { error: { code: 'unmatched_columns' } } });
});

test('reports a problem that the check finds', async ({ client }) => {
  const { path } = await client.uploadFile(`${CONTENT}3,Cole,25/12/1975\n`);
  expect(await client.runToEnd(path)).toMatchObject({
    status: 'failed',
    failure: expect.stringContaining('day-first'),
  });
});

test('refuses a second run of a running upload', async ({ client, server }) => {
  const { path } = await client.uploadFile(CONTENT);
  const reply = await runWithPersonsLocked(server, async () => {
    await client.post(`${path}/run`, { isDryRun: false });
    return client.post(`${path}/run`, { isDryRun: false });
  });
  await client.waitForOutcome(path);
  expect(reply).toMatchObject({ status: 409, body: { error: { code: 'import_running' } } });
});

test('runs one import at a time', async ({ client, server }) => {
  const first = await client.uploadFile(CONTENT);
  const second = await client.uploadFile(CONTENT);
  const reply = await runWithPersonsLocked(server, async () => {
    await client.post(`${first.path}/run`, { isDryRun: false });
    return client.post(`${second.path}/run`, { isDryRun: false });
  });
  await client.waitForOutcome(first.path);
  expect(reply.body.error.message).toBe('Another import is running. Wait for it to finish.');
});

test('stops a run on request', async ({ client, server }) => {
  const { path } = await client.uploadFile(joinLines('id,lastName,dob', buildPersonLines(30_000)));
  await runWithPersonsLocked(server, async () => {
    await client.post(`${path}/run`, { isDryRun: false });
    await client.post(`${path}/stop`);
  });
  const outcome = await client.waitForOutcome(path);
  expect(outcome).toMatchObject({ status: 'failed', failure: 'An administrator stopped it.' });
  expect(outcome.progress.counts.added).toBeLessThan(30_000);
});

test('reports a run without a heartbeat as failed', async ({ client, server }) => {
  const { path } = await client.uploadFile(CONTENT);
  await server.database.updateTable('importUploads').set({ status: 'running' }).execute();
  server.clock.advanceMinutes(2);
  expect((await client.get(path)).body).toMatchObject({
    status: 'failed',
    failure: 'The server stopped before the end of the file.',
  });
});

test('keeps no file of a refused upload', async ({ client, server }) => {
  expect(await client.uploadFile('')).toMatchObject({
    status: 422,
    body: { error: { code: 'empty_file' } },
  });
  expect(await listUploadDirectories(server)).toEqual([]);
});

test('refuses a multipart body that is cut off', async ({ client }) => {
  const body = `--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n${CONTENT}`;
  const reply = await client.postUpload(body, {
    'content-type': 'multipart/form-data; boundary=x',
  });
  expect(reply).toMatchObject({ status: 400, body: { error: { code: 'invalid_multipart' } } });
});

test('discarding an upload deletes its file', async ({ client, server }) => {
  await client.sendRequest('DELETE', (await client.uploadFile(CONTENT)).path);
  expect(await listUploadDirectories(server)).toEqual([]);
});

test.for([
  [23, 1],
  [25, 0],
])(
  'pruning after %i hours leaves %i uploads',
  async ([hours, expectedCount], { client, server }) => {
    await client.uploadFile(CONTENT);
    server.clock.advanceMinutes(hours * 60);
    await pruneImports(server.context);
    expect(await listUploadDirectories(server)).toHaveLength(expectedCount);
  },
);

/** Starts the run on the production entry point, which forks a process for it. */
async function startRunOnSecondNode(server: TestServer, token: string, path: string) {
  const { subprocess, url } = await startServerProcess(getNodeEnvironment(server));
  await createHttpClient(url, token).post(`${path}/run`, { isDryRun: false });
  return { subprocess };
}

test('a forked run loads the file', async ({ client, server }) => {
  const { path } = await client.uploadFile(CONTENT);
  await startRunOnSecondNode(server, client.token, path);
  expect(await client.waitForOutcome(path)).toMatchObject({
    status: 'finished',
    progress: { counts: { added: 1, refused: 1 } },
  });
});

test.for(['SIGTERM', 'SIGKILL'] as const)(
  'a forked run stops when its node receives %s',
  async (signal, { client, server }) => {
    const { path } = await client.uploadFile(joinLines('ID,Surname,DOB', buildPersonLines(20_000)));
    await runWithPersonsLocked(server, async () => {
      const { subprocess } = await startRunOnSecondNode(server, client.token, path);
      await expect
        .poll(async () => (await client.get(path)).body.progress.phase, POLL_OPTIONS)
        .toBe('loading');
      const shutdown =
        signal === 'SIGTERM'
          ? waitForOutput(subprocess, /Shutting down/)
          : once(subprocess, 'exit');
      subprocess.kill(signal);
      await shutdown;
    });
    expect(await client.waitForOutcome(path)).toMatchObject({
      status: 'failed',
      failure: 'The server stopped before the end of the file.',
    });
  },
);
