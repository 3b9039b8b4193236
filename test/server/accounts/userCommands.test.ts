import { execa } from 'execa';
import { expect } from 'vitest';
import { enrollSecondFactor } from '../../support/authenticator';
import { test } from '../../support/serverTest';
import type { TestServer } from '../../support/testServer';
import { failLogins, logIn, logInToBackOffice, NEW_PASSWORD } from './requests';

function runUserCommand(server: TestServer, commandArguments: string[], input = '') {
  return execa('tsx', ['server/admin.ts', 'user', ...commandArguments], {
    input,
    env: { DATABASE_URL: server.context.config.DATABASE_URL },
    preferLocal: true,
    reject: false,
  });
}

test('a user added with a password on standard input signs in at once', async ({ server }) => {
  const options = ['--name', 'Ana Diaz', '--unit', 'U12', '--permissions', 'clearCall, attach'];

  await runUserCommand(server, ['add', 'Diaz', ...options], `${NEW_PASSWORD}\r\n`);

  expect((await logIn(server, 'diaz', NEW_PASSWORD)).body.user).toMatchObject({
    displayName: 'Ana Diaz',
    unitId: 'U12',
    permissions: ['attach', 'clearCall'],
  });
});

test('--administrator --no-mobile admits the user to the back office only', async ({ server }) => {
  await runUserCommand(
    server,
    ['add', 'chief', '--name', 'Chief', '--administrator', '--no-mobile'],
    NEW_PASSWORD,
  );

  expect((await logInToBackOffice(server, 'chief', NEW_PASSWORD)).status).toBe(200);
  expect((await logIn(server, 'chief', NEW_PASSWORD)).status).toBe(403);
});

test.for([
  { options: ['--permissions', 'fly'], input: NEW_PASSWORD, cause: 'viewStateReturn' },
  { options: [], input: 'password', cause: 'too common' },
  { options: [], input: '', cause: 'Standard input is empty' },
])('add fails and names the cause: $cause', async ({ options, input, cause }, { server }) => {
  const result = await runUserCommand(
    server,
    ['add', 'diaz', '--name', 'Ana Diaz', ...options],
    input,
  );

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(cause) });
});

test('disable ends the user’s sessions', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  await runUserCommand(server, ['disable', 'DIAZ']);

  expect((await officer.get('/prefs')).status).toBe(401);
});

test('the commands restore access for a locked administrator with no password or authenticator', async ({
  server,
}) => {
  await server.addUser('chief', { isAdministrator: true });
  await enrollSecondFactor(server, 'chief');
  await failLogins(server, 'chief', 5);

  await runUserCommand(server, ['unlock', 'chief']);
  await runUserCommand(server, ['reset-password', 'chief'], NEW_PASSWORD);
  await runUserCommand(server, ['reset-second-factor', 'chief']);

  expect((await logIn(server, 'chief', NEW_PASSWORD)).body).toHaveProperty('token');
});
