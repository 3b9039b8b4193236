import { DIRECTIONALS, NAME_WORDS, STREET_TYPES } from './addressWords';

/** Both keys are null for an address that identifies no location, so it matches nothing in SQL. */
export interface AddressKeys {
  buildingKey: string | null;
  /** Empty where the address names no apartment, suite or room. */
  apartmentKey: string | null;
}

interface Location {
  buildingKey: string;
  apartmentIds: string[];
  /** Ranks the comma-separated parts of an address, of which a business or a city scores lowest. */
  score: number;
}

/** Normalization can lengthen a text, and PostgreSQL limits the size of an index entry. */
const MAX_KEY_LENGTH = 200;

const DESIGNATOR =
  'APARTMENT|APT|UNIT|SUITE|STE|ROOM|RM|FLOOR|FL|BUILDING|BLDG|LOT|SPACE|SPC|TRAILER|TRLR';
const STREET_TYPE = [...STREET_TYPES.keys()].join('|');
const APARTMENT_NAME = 'REAR|FRONT|UPPER|LOWER|UPSTAIRS|DOWNSTAIRS|BASEMENT';
const APARTMENT_ID = String.raw`(?!(?:${STREET_TYPE})\b)(?:[A-Z]{0,2}-?\d[A-Z\d-]*|[A-Z]{1,2}|${APARTMENT_NAME})\b`;
const APARTMENT_PATTERN = new RegExp(
  String.raw`(?:\b(?:${DESIGNATOR})(?![A-Z]) ?(?:#|NO\b)?|#) ?(${APARTMENT_ID})`,
  'g',
);
/** An apartment that follows the street without a designator, as in "12 Main St 4B". */
const BARE_APARTMENT_PATTERN = new RegExp(String.raw`\d|^([A-Z]|${APARTMENT_NAME})$`);
const TRAILING_ZIP_PATTERN = /(?<!#|\b(?:APT|UNIT|STE|SUITE)) \d{5}(-\d{4})?(,? USA?)?$/;
/** A slash separates streets, except in a fraction such as "12 1/2". */
const INTERSECTION_SEPARATOR = /[&@\\]|(?<!\b\d)\/|\/(?!\d\b)| AND | AT /;
const NUMBERED_ROUTE_PATTERN = /\b(HWY|RTE|LOOP|(COUNTY|CO|STATE|FARM|RANCH|FOREST|TOWNSHIP) RD)$/;
const UNKNOWN_PATTERN =
  /^(0 )?((ADDRESS|LOCATION) )?(UNK|UNKN|UNKNOWN)\b|^(0|N A|NA|NONE|NULL|TBD|NO (ADDRESS|LOCATION)|NOT (AVAILABLE|GIVEN|KNOWN|PROVIDED))$/;
/** Matches in "N W Main St", but not in "N W St", where the second word is the name. */
const SPLIT_DIRECTIONAL_PATTERN = new RegExp(
  String.raw`\b(?:([NS]) ([EW])|(NORTH|SOUTH)[ -](EAST|WEST))\b(?! (?:${STREET_TYPE})\b(?! (?:${STREET_TYPE})\b))`,
  'g',
);
const COMPOUND_ORDINAL_PATTERN =
  /\b([A-Z]+TY)[ -](FIRST|SECOND|THIRD|FOURTH|FIFTH|SIXTH|SEVENTH|EIGHTH|NINTH)\b/g;

function normalizeText(address: string): string {
  return address
    .replaceAll('½', ' 1/2')
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toUpperCase()
    .replace(/[.\s]+/g, ' ')
    .replace(SPLIT_DIRECTIONAL_PATTERN, '$1$2$3$4')
    .replace(COMPOUND_ORDINAL_PATTERN, (text, tens: string, ones: string) =>
      NAME_WORDS.has(tens)
        ? `${Number(NAME_WORDS.get(tens)) + Number(NAME_WORDS.get(ones))}`
        : text,
    )
    .replace(/\b(\d+)(?:ST|ND|RD|TH) (?:FLOOR|FLR|FL)\b/, 'FLOOR $1')
    .replace(/(?<=\d)-(?=[A-Z]\b)/g, '')
    .replace(/(?<=\d )(BLOCK|BLK)( OF)?\b/, 'BLOCK')
    .trim()
    .replace(TRAILING_ZIP_PATTERN, '');
}

function splitWords(text: string): string[] {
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

function formatWords(words: string[]): string {
  return words.map(normalizeWord).join(' ');
}

/** Returns how many of `words` name the street. What follows is an apartment or a city. */
function countStreetWords(words: string[]): number {
  const getWord = (index: number): string => words[index] ?? '';
  // The first word after a directional is a name even if it spells a type: "N St Marys Ave".
  const nameIndex = DIRECTIONALS.has(getWord(0)) ? 1 : 0;
  let count = words.findIndex((word, index) => index > nameIndex && STREET_TYPES.has(word)) + 1;
  if (count === 0) return words.length;

  // Followed by another word, these begin a city: "St Louis", "North Las Vegas".
  const isCityStart = (index: number): boolean =>
    /^(ST|NORTH|SOUTH|EAST|WEST)$/.test(getWord(index)) && /^[A-Z]{3}/.test(getWord(index + 1));
  while (STREET_TYPES.has(getWord(count)) && !isCityStart(count)) count++;
  const isRoute = NUMBERED_ROUTE_PATTERN.test(formatWords(words.slice(0, count)));
  if (isRoute && /^\d/.test(getWord(count))) count++;
  if (DIRECTIONALS.has(getWord(count)) && !isCityStart(count)) count++;
  return count;
}

function formatStreet(words: string[]): string {
  return formatWords(words.slice(0, countStreetWords(words)));
}

/** Returns null unless `words` has a house number. "5 St" is a street and "5 Main St" a house. */
function parseHouse(words: string[]): Location | null {
  const numberIndex = words.findIndex((word) => /^\d+([A-Z]|-\d+)?$/.test(word));
  if (numberIndex < 0 || STREET_TYPES.has(words[numberIndex - 1] ?? '')) return null;
  const [houseWord = '', ...streetWords] = words.slice(numberIndex);
  const [firstWord = '', secondWord] = streetWords;
  const isOrdinal =
    STREET_TYPES.has(firstWord) && (!secondWord || /^[NS]?[EW]?$/.test(normalizeWord(secondWord)));
  if (!firstWord || isOrdinal) return null;

  const [, houseNumber = houseWord, houseLetter = ''] = /^(\d+)([A-Z])$/.exec(houseWord) ?? [];
  const nextWord = streetWords[countStreetWords(streetWords)] ?? '';
  return {
    buildingKey: `${normalizeWord(houseNumber)} ${formatStreet(streetWords)}`,
    apartmentIds: [houseLetter, BARE_APARTMENT_PATTERN.test(nextWord) ? nextWord : ''],
    score: streetWords.some((word) => STREET_TYPES.has(word)) ? 3 : 1,
  };
}

function parseLocation(segment: string): Location {
  if (UNKNOWN_PATTERN.test(splitWords(segment).join(' '))) {
    return { buildingKey: '', apartmentIds: [], score: 0 };
  }
  const streets = segment
    .split(INTERSECTION_SEPARATOR)
    .map(splitWords)
    .filter((words) => words.length > 0);
  const house = streets.map(parseHouse).find((location) => location !== null);
  const buildingKey = streets.map(formatStreet).sort().join(' & ');
  return house ?? { buildingKey, apartmentIds: [], score: streets.length > 1 ? 2 : 0 };
}

function truncateKey(key: string): string {
  return Array.from(key).slice(0, MAX_KEY_LENGTH).join('');
}

/** Equal keys mean the same location: "12 N Main St Apt 4" and "12 North Main Street #4". */
export function parseAddress(address: string): AddressKeys {
  const text = normalizeText(address);
  const [location] = text
    .replace(APARTMENT_PATTERN, ',')
    .split(/[,;:()]| - /)
    .filter((segment) => splitWords(segment).length > 0)
    .map(parseLocation)
    .sort((left, right) => right.score - left.score);
  if (!location?.buildingKey) return { buildingKey: null, apartmentKey: null };

  const designatedIds = Array.from(text.matchAll(APARTMENT_PATTERN), ([, id = '']) => id);
  const apartmentKey = [...location.apartmentIds, ...designatedIds]
    .map((id) => id.replace(/-|^0+(?=\d)/g, ''))
    .filter((id) => id !== '')
    .join(' ');
  return {
    buildingKey: truncateKey(location.buildingKey),
    apartmentKey: truncateKey(apartmentKey),
  };
}
