import type { StepAnswer } from '@watchlamp/contract/signIn';
import { TEST_PASSWORD, type TestServer } from '../../support/testServer';

export const NEW_PASSWORD = 'harbor lantern at dusk';

export function logIn(server: TestServer, userId: string, password = TEST_PASSWORD) {
  return server.createClient().post('/auth/login', { userId, password });
}

export function logInToBackOffice(server: TestServer, userId: string, password = TEST_PASSWORD) {
  return server.createClient().post('/admin/api/login', { userId, password });
}

export function answerStep(server: TestServer, challenge: string, answer: StepAnswer) {
  return server.createClient().post('/auth/challenge', { challenge, answer });
}

export async function failLogins(server: TestServer, userId: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await logIn(server, userId, 'wrong password');
}

export function setAgencyColumns(server: TestServer, values: object) {
  return server.database.updateTable('agency').set(values).execute();
}
