import { DIRECTIONALS, NAME_WORDS, NUMBERED_ROUTE_TYPES, STREET_TYPES } from './addressWords';

/** Both keys are null for an address that identifies no location, so it matches nothing in SQL. */
export interface AddressKeys {
  buildingKey: string | null;
  /** Empty where the address names no apartment, suite or room. */
  apartmentKey: string | null;
}

const DESIGNATOR =
  'APARTMENT|APT|UNIT|SUITE|STE|ROOM|RM|FLOOR|FL|BUILDING|BLDG|LOT|SPACE|SPC|TRAILER|TRLR';
const APARTMENT_ID = String.raw`(?:[A-Z]{0,2}-?\d[A-Z\d-]*|[A-Z]{1,2}|REAR|FRONT|UPPER|LOWER)\b`;
const APARTMENT_PATTERN = new RegExp(
  String.raw`(?:\b(?:${DESIGNATOR})(?![A-Z]) ?(?:#|NO\b)?|#) ?(${APARTMENT_ID})`,
  'g',
);
const TRAILING_ZIP_PATTERN = new RegExp(String.raw`(?<!#|\b(?:APT|UNIT|STE)) \d{5}(-\d{4})?$`);
const INTERSECTION_SEPARATOR = /[&@\\]|(?<!\b\d)\/|\/(?!\d\b)| AND | AT /;
const UNKNOWN_PATTERN =
  /^(0 )?((ADDRESS|LOCATION) )?(UNK|UNKN|UNKNOWN)\b|^(0|N A|NA|NONE|NULL|TBD|NO (ADDRESS|LOCATION)|NOT (AVAILABLE|GIVEN|KNOWN|PROVIDED))?$/;

function normalizeText(address: string): string {
  return address
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toUpperCase()
    .replace(/\b([NS])\.([EW])\b/g, '$1$2')
    .replace(/[.\s]+/g, ' ')
    .replace(/(?<=\d )(BLOCK|BLK)( OF)?\b/, 'BLOCK')
    .trim();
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

/** "5 St" is a street and "5 Main St" a house. */
function hasHouseNumber([first = '', ...rest]: string[]): boolean {
  const nameWords = rest.filter((word) => !STREET_TYPES.has(word));
  return /^\d/.test(first) && (nameWords.length > 0 || rest.length > 1);
}

/** Returns how many of `words` name the street. What follows is an apartment or a city. */
function countStreetWords(words: string[]): number {
  const isType = (index: number): boolean => STREET_TYPES.has(words[index] ?? '');
  // The first word after a directional is a name even if it spells a type: "N St Marys Ave".
  const nameIndex = DIRECTIONALS.has(words[0] ?? '') ? 1 : 0;
  let lastIndex = words.findIndex((_word, index) => index > nameIndex && isType(index));
  if (lastIndex < 0) return words.length;

  // A second "St" begins a city, as in "Main St St Louis".
  while (isType(lastIndex + 1) && (words[lastIndex + 1] !== 'ST' || !words[lastIndex + 2])) {
    lastIndex++;
  }
  const isNumberedRoute = NUMBERED_ROUTE_TYPES.has(words[lastIndex] ?? '');
  if (isNumberedRoute && /^\d/.test(words[lastIndex + 1] ?? '')) lastIndex++;
  if (DIRECTIONALS.has(words[lastIndex + 1] ?? '')) lastIndex++;
  return lastIndex + 1;
}

function formatStreet(words: string[]): string {
  return words.slice(0, countStreetWords(words)).join(' ');
}

interface Location {
  buildingKey: string;
  apartmentIds: string[];
  /** False for a bare name, such as a business or a city. */
  isPrecise: boolean;
}

function parseHouse([houseWord = '', ...words]: string[]): Location {
  const [, houseNumber = houseWord, houseLetter = ''] = /^(\d+)([A-Z])$/.exec(houseWord) ?? [];
  const nextWord = words[countStreetWords(words)] ?? '';
  return {
    buildingKey: `${houseNumber} ${formatStreet(words)}`,
    apartmentIds: [houseLetter, /\d|^[A-Z]$/.test(nextWord) ? nextWord : ''],
    isPrecise: true,
  };
}

function parseLocation(segment: string): Location {
  const parts = segment
    .split(INTERSECTION_SEPARATOR)
    .map((part) => splitWords(part).map(normalizeWord))
    .filter((words) => words.length > 0);
  const house = parts.find(hasHouseNumber);
  // In "5th Ave N & Main St", the leading number is an ordinal.
  const isOrdinal = parts.length > 1 && STREET_TYPES.has(house?.[1] ?? '');
  if (house && !isOrdinal) return parseHouse(house);
  const buildingKey = parts.map(formatStreet).sort().join(' & ');
  return { buildingKey, apartmentIds: [], isPrecise: parts.length > 1 };
}

/** Equal keys mean the same location: "12 N Main St Apt 4" and "12 North Main Street #4". */
export function parseAddress(address: string): AddressKeys {
  const text = normalizeText(address).replace(TRAILING_ZIP_PATTERN, '');
  const locations = text
    .replace(APARTMENT_PATTERN, ',')
    .split(/[,;:()]| - /)
    .filter((segment) => splitWords(segment).length > 0)
    .map((segment) =>
      UNKNOWN_PATTERN.test(splitWords(segment).join(' ')) ? null : parseLocation(segment),
    );
  const location = locations.find((candidate) => candidate?.isPrecise) ?? locations[0];
  if (!location?.buildingKey) return { buildingKey: null, apartmentKey: null };

  const designatedIds = Array.from(text.matchAll(APARTMENT_PATTERN), ([, id = '']) => id);
  const apartmentKey = [...location.apartmentIds, ...designatedIds]
    .map((id) => id.replace(/-|^0+(?=\d)/g, ''))
    .filter((id) => id !== '')
    .join(' ');
  return { buildingKey: location.buildingKey, apartmentKey };
}
