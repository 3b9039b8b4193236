import { toSearchKey } from '@watchlamp/contract/searchKey';

const WORD_SEPARATOR = /[\s,;:/()[\]!?#&+]+/u;
const WORD_PART_SEPARATOR = /[\p{Pd}.]/u;

function quoteLexeme(key: string): string {
  return `'${key.replace(/['\\]/g, '\\$&')}'`;
}

function toLexemes(words: string[]): string[] {
  return [...new Set(words.map(toSearchKey))].filter(Boolean).map(quoteLexeme);
}

/** A tsvector literal. "Ray-Ban" is stored as RAYBAN, RAY and BAN, so any spelling finds it. */
export function buildWordVector(description: string): string {
  const words = description.split(WORD_SEPARATOR);
  const wordParts = words.flatMap((word) => word.split(WORD_PART_SEPARATOR));
  return toLexemes([...words, ...wordParts]).join(' ');
}

/** A tsquery literal that requires every word of `terms`, either whole or as a prefix. */
export function buildWordQuery(terms: string, mode: 'whole' | 'prefix'): string {
  const suffix = mode === 'prefix' ? ':*' : '';
  const requireAll = (words: string[]): string =>
    toLexemes(words)
      .map((lexeme) => lexeme + suffix)
      .join(' & ');
  return terms
    .split(WORD_SEPARATOR)
    .filter((word) => toSearchKey(word) !== '')
    .map((word) => `(${requireAll([word])} | ${requireAll(word.split(WORD_PART_SEPARATOR))})`)
    .join(' & ');
}
