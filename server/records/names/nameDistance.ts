import damerauLevenshtein from 'damerau-levenshtein';

/** The share of a name's letters that may be wrong when it does not sound like the typed name. */
const MAX_EDIT_RATIO = 0.4;
const MAX_EDIT_COUNT = 4;
const SOUND_ALIKE_FACTOR = 0.6;

/** A lower bound of the edit count, which rules out most names at a fraction of its cost. */
function countMissingLetters(key: string, otherKey: string): number {
  let missingCount = 0;
  for (const letter of key) if (!otherKey.includes(letter)) missingCount++;
  return missingCount;
}

/**
 * Returns about 1 for each typing error between two name keys, or null if they are different
 * names. An error counts for more in a short name, and for less where the names sound alike.
 */
export function measureNameDistance(
  typedKey: string,
  storedKey: string,
  soundsAlike: boolean,
): number | null {
  const length = Math.max(typedKey.length, storedKey.length);
  const allowedEditCount = Math.min(
    soundsAlike ? Math.ceil(length / 2) : length * MAX_EDIT_RATIO,
    MAX_EDIT_COUNT,
  );
  const minEditCount = Math.max(
    Math.abs(typedKey.length - storedKey.length),
    countMissingLetters(typedKey, storedKey),
    countMissingLetters(storedKey, typedKey),
  );
  if (minEditCount > allowedEditCount) return null;

  const editCount = damerauLevenshtein(typedKey, storedKey).steps;
  if (editCount > allowedEditCount) return null;
  return editCount * (1 + 2 / length) * (soundsAlike ? SOUND_ALIKE_FACTOR : 1);
}
