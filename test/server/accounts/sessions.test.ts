import { pruneAccountData } from '@watchlamp/server/accounts/prune';
import { decodeJwt, SignJWT } from 'jose';
import { expect } from 'vitest';
import { test } from '../../support/serverTest';

test('requests without reported activity do not prevent the idle timeout', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');
  server.clock.advanceMinutes(20);
  expect((await officer.get('/prefs')).status).toBe(200);

  server.clock.advanceMinutes(10);

  expect(await officer.get('/prefs')).toMatchObject({
    status: 401,
    body: { error: { code: 'session_idle' } },
  });
});

test('reported activity restarts the idle timeout from the time of the touch', async ({
  server,
}) => {
  const officer = await server.addSignedInUser('diaz');
  server.clock.advanceMinutes(20);
  await officer.post('/auth/activity', { idleMs: 5 * 60_000 });

  server.clock.advanceMinutes(23);
  expect((await officer.get('/prefs')).status).toBe(200);
  server.clock.advanceMinutes(2);
  expect((await officer.get('/prefs')).status).toBe(401);
});

test('an active session expires after 12 hours', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');
  for (let elapsedMinutes = 20; elapsedMinutes < 12 * 60; elapsedMinutes += 20) {
    server.clock.advanceMinutes(20);
    expect((await officer.post('/auth/activity')).status).toBe(200);
  }

  server.clock.advanceMinutes(20);

  expect((await officer.get('/prefs')).body.error.code).toBe('session_expired');
});

test('signing out ends that session only', async ({ server }) => {
  const phone = await server.addSignedInUser('diaz');
  const tablet = await server.signIn('diaz');

  await phone.post('/auth/logout');

  expect((await phone.get('/prefs')).body.error.code).toBe('session_ended');
  expect((await tablet.get('/prefs')).status).toBe(200);
});

test('a token signed with another secret is refused', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');
  const token = await new SignJWT(decodeJwt(officer.token))
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.alloc(32));

  expect((await server.createClient(token).get('/prefs')).status).toBe(401);
});

test('pruning deletes old sessions and keeps open ones', async ({ server }) => {
  await server.addSignedInUser('diaz');
  server.clock.advanceMinutes(31 * 24 * 60);
  await server.addSignedInUser('chen');

  await pruneAccountData(server.database, server.clock.getNow());

  expect(await server.database.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: 'chen' },
  ]);
});
