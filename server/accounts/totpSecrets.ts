import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { Secret } from 'otpauth';
import type { Config } from '../config';
import { RequestError } from '../http/requestError';

const KEY_BYTE_COUNT = 32;

/** The key depends on `userId`, so a ciphertext copied to another user's row does not decrypt. */
function deriveKey(config: Config, userId: string): Uint8Array {
  const keyMaterial = config.SECOND_FACTOR_SECRET ?? config.SESSION_SECRET;
  return new Uint8Array(hkdfSync('sha256', keyMaterial, userId, 'watchlamp-totp', KEY_BYTE_COUNT));
}

export function encryptTotpSecret(config: Config, userId: string, secret: Secret): Promise<string> {
  return new CompactEncrypt(secret.bytes)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(config, userId));
}

export async function decryptTotpSecret(
  config: Config,
  userId: string,
  ciphertext: string,
): Promise<Secret> {
  try {
    const { plaintext } = await compactDecrypt(ciphertext, deriveKey(config, userId));
    return Secret.fromHex(Buffer.from(plaintext).toString('hex'));
  } catch (cause) {
    const message =
      'The server’s secret has changed since you set up your authenticator. ' +
      'Use a recovery code, or ask an administrator to reset your second factor.';
    throw new RequestError(409, 'second_factor_unreadable', message, { cause });
  }
}
