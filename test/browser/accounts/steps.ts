import { generateTotpCode } from '../../support/authenticator';
import type { TestServer } from '../../support/testServer';
import type { AppDriver } from '../support/appDriver';

export const NEW_PASSWORD = 'harbor lantern at dusk';

export async function openSignIn(app: AppDriver) {
  await app.openApp();
  await app.addServer();
}

export async function fillNewPassword(app: AppDriver, password = NEW_PASSWORD) {
  await app.getField('New password').fill(password);
  await app.getField('Repeat new password').fill(password);
}

export async function submitTotpCode(app: AppDriver, code: string) {
  await app.getField('6-digit code').fill(code);
  await app.getButton('Verify').click();
}

/** Confirms the key on screen as an authenticator app would, and returns it with the recovery codes. */
export async function completeEnrollment(app: AppDriver, server: TestServer) {
  const secret = await app.page.getByTestId('Setup key').innerText();
  await submitTotpCode(app, generateTotpCode(server, secret));
  const recoveryCodes = (await app.page.getByTestId('Recovery codes').innerText()).split('\n');
  await app.getButton('I have saved them').click();
  return { secret, recoveryCodes };
}
