import { hash, verify } from '@node-rs/argon2';

/** The library defaults to Argon2id. NFKC makes the result independent of the keyboard used. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Costs one hash even when `passwordHash` is null, so timing does not reveal an unknown user. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
