const MAX_KEYWORD_LENGTH = 100;

/** Ignores case, accents, punctuation and spaces, as record search does. */
export function normalizeKeyword(text: string): string {
  const characters =
    text
      .normalize('NFKD')
      .toLowerCase()
      .match(/[\p{L}\p{N}]/gu) ?? [];
  return characters.slice(0, MAX_KEYWORD_LENGTH).join('');
}

/** "Last, First Middle" is also found by last name, in either order, and without the middle name. */
function listNameForms(term: string): string[] {
  const commaIndex = term.lastIndexOf(',');
  if (commaIndex === -1) return [term];
  const lastName = term.slice(0, commaIndex);
  const givenNames = term.slice(commaIndex + 1).trim();
  const [firstName = ''] = givenNames.split(' ');
  return [term, lastName, givenNames + lastName, lastName + firstName, firstName + lastName];
}

export function buildKeywords(terms: string[]): string[] {
  const keywords = terms.flatMap(listNameForms).map(normalizeKeyword);
  return [...new Set(keywords)].filter((keyword) => keyword !== '');
}
