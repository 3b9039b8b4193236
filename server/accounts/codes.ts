import { hash, randomInt } from 'node:crypto';
import { formatInGroups } from '@watchlamp/contract/account';

/** Excludes 0, 1, I and O, which are easily confused. Each character carries five bits. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 16;

/** Generates a recovery, invitation or reset code. */
export function generateCode(): string {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return formatInGroups(characters.join(''), '-');
}

export function normalizeCode(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** A code has 80 random bits, so a fast hash salted with `userId` protects it at rest. */
export function hashCode(userId: string, code: string): string {
  return hash('sha256', `${userId}:${normalizeCode(code)}`);
}
