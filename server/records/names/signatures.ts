import { doubleMetaphone } from 'double-metaphone';

const MAX_SIGNATURE_LENGTH = 24;

/** Double Metaphone codes. Empty for a name in a script that the algorithm does not cover. */
export function listSoundCodes(nameKey: string): string[] {
  // Keys are upper case, so a lower-case code cannot collide with another kind of signature.
  return [...new Set(doubleMetaphone(nameKey))].filter(Boolean).map((code) => code.toLowerCase());
}

/**
 * Two names share a signature when they sound alike or are one typing error apart: deleting at
 * most one letter from each undoes an insertion, an omission, a substitution or a transposition.
 */
export function listSignatures(nameKey: string): string[] {
  const letters = Array.from(nameKey).slice(0, MAX_SIGNATURE_LENGTH);
  const deletions = letters.map((_letter, index) => letters.toSpliced(index, 1).join(''));
  return [...new Set([nameKey, ...deletions, ...listSoundCodes(nameKey)])].filter(Boolean);
}
