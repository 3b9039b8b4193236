import { DIRECTIONALS, NAME_WORDS, STREET_TYPES } from './addressWords';

const STREET_TYPE = String.raw`(?:${[...STREET_TYPES.keys()].join('|')})\b`;
const DESIGNATOR =
  'APARTMENT|APT|UNIT|SUITE|STE|ROOM|RM|FLOOR|FL|BUILDING|BLDG|LOT|SPACE|SPC|TRAILER|TRLR';
const APARTMENT_NAME = 'REAR|FRONT|UPPER|LOWER|UPSTAIRS|DOWNSTAIRS|BASEMENT';
const APARTMENT_ID = String.raw`[A-Z]{0,2}-?\d[A-Z\d-]*|[A-Z]{1,2}|${APARTMENT_NAME}`;

/** Matches "APT 4", "STE #B" and "#4", but not the street "SPACE DR". */
const DESIGNATED_APARTMENT_PATTERN = new RegExp(
  String.raw`(?:\b(?:${DESIGNATOR})(?![A-Z]) ?(?:#|NO\b)?|#) ?(?!${STREET_TYPE})(${APARTMENT_ID})\b`,
  'g',
);
const BARE_APARTMENT_PATTERN = new RegExp(String.raw`\d|^([A-Z]|${APARTMENT_NAME})$`);
/** Matches in "N W MAIN ST" and "N W COURT ST", but not in "N W ST", where W is the name. */
const SPLIT_DIRECTIONAL_PATTERN = new RegExp(
  String.raw`\b(?:([NS]) ([EW])|(NORTH|SOUTH)[ -](EAST|WEST))\b(?! ${STREET_TYPE}(?! ${STREET_TYPE}))`,
  'g',
);
const COMPOUND_ORDINAL_PATTERN =
  /\b((?:TWEN|THIR|FOR|FIF|SIX|SEVEN|EIGH|NINE)TY)[ -](FIRST|SECOND|THIRD|(?:FOUR|FIF|SIX|SEVEN|EIGH|NIN)TH)\b/g;
const ORDINAL_FLOOR_PATTERN = /\b(\d+)(?:ST|ND|RD|TH) (?:FLOOR|FLR|FL)\b/;
const HYPHEN_BEFORE_LETTER_PATTERN = /(?<=\d)-(?=[A-Z]\b)/g;
const BLOCK_PATTERN = /(?<=\d )(BLOCK|BLK)( OF)?\b/;
const TRAILING_ZIP_PATTERN = /(?<!#|\b(?:APT|UNIT|STE|SUITE)) \d{5}(-\d{4})?(,? USA?)?$/;

function sumOrdinalWords(_match: string, tens: string, ones: string): string {
  return `${Number(NAME_WORDS.get(tens)) + Number(NAME_WORDS.get(ones))}TH`;
}

/** Returns upper-case text without accents or ZIP code, with one spelling for each phrase. */
export function normalizeText(address: string): string {
  return address
    .replaceAll('½', ' 1/2')
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toUpperCase()
    .replace(/[.\s]+/g, ' ')
    .replace(SPLIT_DIRECTIONAL_PATTERN, '$1$2$3$4')
    .replace(COMPOUND_ORDINAL_PATTERN, sumOrdinalWords)
    .replace(ORDINAL_FLOOR_PATTERN, 'FLOOR $1')
    .replace(HYPHEN_BEFORE_LETTER_PATTERN, '')
    .replace(BLOCK_PATTERN, 'BLOCK')
    .trim()
    .replace(TRAILING_ZIP_PATTERN, '');
}

/** Takes out the apartments that have a designator, and leaves a comma in place of each. */
export function extractApartmentIds(text: string): { text: string; apartmentIds: string[] } {
  return {
    text: text.replace(DESIGNATED_APARTMENT_PATTERN, ','),
    apartmentIds: Array.from(text.matchAll(DESIGNATED_APARTMENT_PATTERN), ([, id = '']) => id),
  };
}

/** Tests a word that follows the street without a designator, as in "12 MAIN ST 4B". */
export function isApartmentId(word: string): boolean {
  return BARE_APARTMENT_PATTERN.test(word);
}

/** A fraction ("1/2") and a hyphenated house number ("37-12") are single words. */
export function splitWords(text: string): string[] {
  return text.match(/\b\d\/\d\b|\b\d+-\d+\b|[\p{L}\p{N}]+/gu) ?? [];
}

function normalizeWord(word: string): string {
  return (
    DIRECTIONALS.get(word) ??
    STREET_TYPES.get(word) ??
    NAME_WORDS.get(word) ??
    word.replace(/^0*(\d+)(ST|ND|RD|TH)?$/, '$1')
  );
}

export function formatWords(words: string[]): string {
  return words.map(normalizeWord).join(' ');
}
