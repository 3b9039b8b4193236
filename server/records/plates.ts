const DIGIT_BY_LOOK_ALIKE: Record<string, string> = { O: '0', I: '1', B: '8', S: '5' };
/** Keys are upper case, so these lower-case markers cannot be characters of a plate. */
const POSITION_MARKER = 'p';
const END_MARKER = 'e';

/** Gives characters that are mistaken for one another the same form. */
export function foldLookAlikes(key: string): string {
  return key.replace(/[OIBS]/g, (letter) => DIGIT_BY_LOOK_ALIKE[letter] ?? letter);
}

/**
 * The index tokens of a plate or a pattern: each character with its position, and each pair of
 * adjacent characters. A plate that matches a pattern has all of the pattern's tokens.
 */
export function listPlateTokens(foldedKey: string): string[] {
  const characters = Array.from(foldedKey);
  const [anchoredPart = ''] = foldedKey.split('*');
  const positionTokens = Array.from(anchoredPart).map(
    (character, index) => character + POSITION_MARKER + index,
  );
  const pairTokens = characters.map(
    (character, index) => character + (characters[index + 1] ?? END_MARKER),
  );
  return [...positionTokens, ...pairTokens].filter((token) => !/[?*]/.test(token));
}

/** Converts `?` and `*` to the wildcards of LIKE, and escapes the characters special to it. */
export function toLikePattern(patternKey: string): string {
  return patternKey
    .replace(/[\\%_]/g, '\\$&')
    .replace(/\*+/g, '%')
    .replaceAll('?', '_');
}
