/** Keeps two keys and an id within PostgreSQL's limit on the size of an index entry. */
export const MAX_SEARCH_KEY_LENGTH = 100;

/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENTS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;
/** Spaces, invisible characters, dashes, apostrophes, quotation marks, periods and commas. */
const IGNORED_CHARACTERS = /[\s\p{Cf}\p{Pd}\u2212'`\u2018-\u201F\u02B9-\u02BF\u2032".,]/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  Þ: 'TH',
};

/** The form in which stored values and search terms are compared. */
export function toSearchKey(text: string | null | undefined): string {
  if (!text) return '';
  // Most values need no more than this, and an import computes millions of keys.
  if (/^[A-Za-z0-9]+$/.test(text)) return text.slice(0, MAX_SEARCH_KEY_LENGTH).toUpperCase();
  const key = text
    .normalize('NFKD')
    // Lower case first, so that both ẞ and ß become SS.
    .toLowerCase()
    .toUpperCase()
    .replace(ACCENTS, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ÆÐĐĦŁØŒÞ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
  if (key.length <= MAX_SEARCH_KEY_LENGTH) return key;
  return Array.from(key).slice(0, MAX_SEARCH_KEY_LENGTH).join('');
}
