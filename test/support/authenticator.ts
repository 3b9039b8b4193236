import { TOTP } from 'otpauth';
import { TEST_PASSWORD, type TestServer } from './testServer';

/** The code that an authenticator app with `secret` shows at the server's current time. */
export function generateTotpCode(server: TestServer, secret: string) {
  return new TOTP({ secret }).generate({ timestamp: server.clock.getNow().getTime() });
}

/** Enrolls `userId` and moves the clock past the period of the code that confirmed it. */
export async function enrollSecondFactor(server: TestServer, userId: string) {
  const session = await server.signIn(userId);
  const currentPassword = TEST_PASSWORD;
  const { secret } = (await session.post('/auth/second-factor/start', { currentPassword })).body;
  const code = generateTotpCode(server, secret);
  const confirmation = await session.post('/auth/second-factor/confirm', { currentPassword, code });
  server.clock.advanceMinutes(1);
  return { session, secret, recoveryCodes: confirmation.body.recoveryCodes };
}
