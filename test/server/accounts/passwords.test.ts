import { hashNewPassword } from '@watchlamp/server/accounts/passwordPolicy';
import { verifyPassword } from '@watchlamp/server/accounts/passwords';
import { expect } from 'vitest';
import { test } from '../../support/serverTest';
import { TEST_PASSWORD } from '../../support/testServer';
import { logIn, NEW_PASSWORD } from './requests';

const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

test.for([
  ['Password1', 'too common'],
  ['zzzzzzzzzzzzz', 'repeat or sequence'],
  ['defghijklm', 'repeat or sequence'],
  ['Officer.Diaz', 'user ID'],
])('"%s" is refused with the reason', async ([password, reason]) => {
  await expect(hashNewPassword(password, 'officer.diaz')).rejects.toThrow(reason);
});

test('a long password is not truncated', async () => {
  const prefix = NEW_PASSWORD.repeat(40);
  const passwordHash = await hashNewPassword(`${prefix}a`, 'diaz');

  expect(await verifyPassword(passwordHash, `${prefix}a`)).toBe(true);
  expect(await verifyPassword(passwordHash, `${prefix}b`)).toBe(false);
});

test('composed and decomposed accents are the same password', async () => {
  const passwordHash = await hashNewPassword('señal de guardia'.normalize('NFC'), 'diaz');

  expect(await verifyPassword(passwordHash, 'señal de guardia'.normalize('NFD'))).toBe(true);
});

test('a password of seven characters is refused', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  const reply = await officer.post('/auth/password', {
    ...PASSWORD_CHANGE,
    newPassword: 'x7!kq🚓🚒',
  });

  expect(reply.body.error.message).toBe('newPassword: Must be at least 8 characters');
});

test('after a change, only the new password signs in', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  await officer.post('/auth/password', PASSWORD_CHANGE);

  expect((await logIn(server, 'diaz')).status).toBe(401);
  expect((await logIn(server, 'diaz', NEW_PASSWORD)).status).toBe(200);
});

test('a change ends the user’s other sessions and keeps the current one', async ({ server }) => {
  const phone = await server.addSignedInUser('diaz');
  const tablet = await server.signIn('diaz');

  await phone.post('/auth/password', PASSWORD_CHANGE);

  expect((await phone.get('/prefs')).status).toBe(200);
  expect((await tablet.get('/prefs')).status).toBe(401);
});

test('a wrong current password is a 400, so the app stays signed in', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  const reply = await officer.post('/auth/password', {
    ...PASSWORD_CHANGE,
    currentPassword: 'wrong',
  });

  expect(reply).toMatchObject({ status: 400, body: { error: { code: 'wrong_password' } } });
});

test('without a mail relay, a code request says to ask an administrator', async ({ server }) => {
  const reply = await server.createClient().post('/auth/password/request-code', { userId: 'diaz' });

  expect(reply.body.error.code).toBe('mail_not_configured');
});

test('code requests beyond the rate limit are refused', async ({ server }) => {
  const requestCode = () =>
    server.createClient().post('/auth/password/request-code', { userId: 'diaz' });

  const replies = await Promise.all(Array.from({ length: 101 }, requestCode));

  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});
