import { dictionary } from '@zxcvbn-ts/language-common';
import { RequestError } from '../http/requestError';
import { hashPassword } from './passwords';

const SEQUENCES = ['01234567890123456789', '98765432109876543210', 'abcdefghijklmnopqrstuvwxyz'];

function findWeakness(password: string, userId: string): string | null {
  const candidate = password.normalize('NFKC').toLowerCase();
  if (dictionary['passwords-common'].includes(candidate)) {
    return 'That password is too common: it is on a list that attackers try first.';
  }
  if (/^(.{1,4})\1+$/su.test(candidate) || SEQUENCES.some((run) => run.includes(candidate))) {
    return 'That password is too common: it is a simple repeat or sequence.';
  }
  if (candidate === userId || candidate === 'watchlamp') {
    return 'A password cannot be the user ID or the name of this app.';
  }
  return null;
}

/** Refuses a common password. Length is checked by `newPasswordSchema`, which the forms share. */
export async function hashNewPassword(password: string, userId: string): Promise<string> {
  const weakness = findWeakness(password, userId);
  if (weakness) throw new RequestError(400, 'weak_password', `${weakness} Choose another.`);
  return hashPassword(password);
}

export function createUnchangedPasswordError(): RequestError {
  return new RequestError(
    400,
    'weak_password',
    'The new password must differ from the current one.',
  );
}
