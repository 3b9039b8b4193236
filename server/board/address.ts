import {
  extractApartmentIds,
  formatWords,
  isApartmentId,
  normalizeText,
  splitWords,
} from './addressText';
import { DIRECTIONALS, STREET_TYPES } from './addressWords';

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

/** A slash separates streets, except in a fraction such as "12 1/2". */
const INTERSECTION_SEPARATOR = /[&@\\]|(?<!\b\d)\/|\/(?!\d\b)| AND | AT /;
const NUMBER_SUFFIX_PATTERN = /^(BLOCK|\d\/\d)$/;
const NUMBERED_ROUTE_PATTERN = /\b(HWY|RTE|LOOP|(COUNTY|CO|STATE|FARM|RANCH|FOREST|TOWNSHIP) RD)$/;
const UNKNOWN_ADDRESS_PATTERNS = [
  /^(0 |ADDRESS |LOCATION )?(UNK|UNKN|UNKNOWN)\b/,
  /^(0|N A|NA|NONE|NULL|TBD)$/,
  /^(NO (ADDRESS|LOCATION)|NOT (AVAILABLE|GIVEN|KNOWN|PROVIDED))$/,
];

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
  const numberSuffix = NUMBER_SUFFIX_PATTERN.test(streetWords[0] ?? '')
    ? streetWords.splice(0, 1)
    : [];
  const [firstWord = '', secondWord] = streetWords;
  const isOrdinal = STREET_TYPES.has(firstWord) && (!secondWord || DIRECTIONALS.has(secondWord));
  if (!firstWord || isOrdinal) return null;

  const [, houseNumber = houseWord, houseLetter = ''] = /^(\d+)([A-Z])$/.exec(houseWord) ?? [];
  const nextWord = streetWords[countStreetWords(streetWords)] ?? '';
  return {
    buildingKey: `${formatWords([houseNumber, ...numberSuffix])} ${formatStreet(streetWords)}`,
    apartmentIds: [houseLetter, isApartmentId(nextWord) ? nextWord : ''],
    score: streetWords.some((word) => STREET_TYPES.has(word)) ? 3 : 1,
  };
}

function parseLocation(segment: string): Location {
  const plainText = splitWords(segment).join(' ');
  if (UNKNOWN_ADDRESS_PATTERNS.some((pattern) => pattern.test(plainText))) {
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
  const { text, apartmentIds } = extractApartmentIds(normalizeText(address));
  const [location] = text
    .split(/[,;()]| - /)
    .filter((segment) => splitWords(segment).length > 0)
    .map(parseLocation)
    .sort((left, right) => right.score - left.score);
  if (!location?.buildingKey) return { buildingKey: null, apartmentKey: null };

  const apartmentKey = [...location.apartmentIds, ...apartmentIds]
    .map((id) => id.replace(/-|^0+(?=\d)/g, ''))
    .filter((id) => id !== '')
    .join(' ');
  return {
    buildingKey: truncateKey(location.buildingKey),
    apartmentKey: truncateKey(apartmentKey),
  };
}
