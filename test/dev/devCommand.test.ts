import { randomBytes, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { expect, onTestFinished } from 'vitest';
import { TEST_LOGIN_PASSWORD } from '../../dev/agency/testLogins';
import { getDevInstance } from '../../dev/instance';
import { dropDatabase } from '../../dev/postgres';
import { createHttpClient } from '../support/httpClient';
import { runEntryPoint, waitForOutput } from '../support/serverProcess';
import { test } from '../support/serverTest';
import { findFreePort } from '../support/temporaryResources';

const BUNDLER_TEST_OPTIONS = { timeout: 600_000 };

async function createDevCommand() {
  const environment = { DEV_INSTANCE: `test_${randomBytes(6).toString('hex')}` };
  const { databaseName, directory } = getDevInstance(environment);
  onTestFinished(async () => {
    await dropDatabase(databaseName);
    await rm(directory, { recursive: true, force: true });
  });
  const [port, appPort] = await Promise.all([findFreePort(), findFreePort()]);
  const run = (overrides = {}, args = []) =>
    runEntryPoint('dev/main.ts', { ...environment, ...overrides }, [
      '--port',
      port,
      '--app-port',
      appPort,
      ...args,
    ]);

  return {
    serverUrl: `http://127.0.0.1:${port}`,
    appUrl: `http://localhost:${appPort}`,
    run,
    runDispatch: (...args) => runEntryPoint('dev/dispatch/main.ts', environment, args),
    async start() {
      const subprocess = run();
      await waitForOutput(subprocess, /Ctrl-C stops everything/);
      return { subprocess };
    },
  };
}

async function signInOfficer(serverUrl) {
  const credentials = { userId: 'officer', password: TEST_LOGIN_PASSWORD };
  const { body } = await createHttpClient(serverUrl).post('/auth/login', credentials);
  return createHttpClient(serverUrl, body.token);
}

test('a test login exchanges comments with the stand-in', BUNDLER_TEST_OPTIONS, async () => {
  const command = await createDevCommand();
  const { subprocess } = await command.start();
  const officer = await signInOfficer(command.serverUrl);

  await command.runDispatch('comment', 'From dispatch', '4812');
  await Promise.all([
    waitForOutput(subprocess, /\[dispatch\] officer commented on \d\d-04812: "From the field"/),
    officer.post('/calls/call-domestic/comments', { id: randomUUID(), text: 'From the field' }),
  ]);

  const { comments } = (await officer.get('/calls/call-domestic')).body;
  expect(comments.slice(-2)).toMatchObject([{ text: 'From dispatch' }, { text: 'From the field' }]);
});

test('after SIGINT a second run reuses the ports and the data', BUNDLER_TEST_OPTIONS, async () => {
  const command = await createDevCommand();
  const { subprocess } = await command.start();
  const officer = await signInOfficer(command.serverUrl);
  await officer.post('/calls/call-domestic/clear', { disposition: 'RPT' });

  subprocess.kill('SIGINT');
  expect((await subprocess).exitCode).toBe(0);
  await expect(fetch(command.appUrl)).rejects.toThrow();
  await command.start();

  expect((await officer.get('/calls/call-domestic')).body.call.state).toBe('cleared');
});

test('a port in use is reported in one line', async ({ server }) => {
  const { port } = new URL(server.url);

  const { stdout, stderr, exitCode } = await (await createDevCommand()).run({}, ['--port', port]);

  expect(stdout + stderr).toMatch(new RegExp(`^Port ${port} is in use\\..*--port.*$`));
  expect(exitCode).toBe(1);
});

test('a missing PostgreSQL server is reported in one line', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/postgres`;

  const { stdout, stderr, exitCode } = await (await createDevCommand()).run({ DATABASE_URL });

  expect(stdout + stderr).toMatch(/^Cannot connect to PostgreSQL .*DATABASE_URL\.$/);
  expect(exitCode).toBe(1);
});
