import { DIRECTIONALS, STREET_TYPES } from './addressWords';
import { compareText } from './callHistory';

interface StreetParts {
  /** The house number, if any, and the street's name. */
  stem: string;
  directionals: string[];
  types: string[];
}

const HOUSE_NUMBER_PATTERN = /^\d\S* (?:(?:BLOCK|\d\/\d) )?/;

/** No street is named after one of these types. */
const GENERIC_STREET_TYPES = ['AVE', 'BLVD', 'DR', 'RD', 'ST'];

/** "W Court" is taken as West Court Street, and "N St" as the street that is named N. */
function isDirectionalAndName(words: string[]): boolean {
  const [first = '', second = ''] = words;
  return words.length === 2 && DIRECTIONALS.has(first) && !GENERIC_STREET_TYPES.includes(second);
}

/** The last remaining word is the name, even if it spells a directional or a type: "100 N ST". */
function splitStreet(street: string, hasHouseNumber: boolean): StreetParts {
  const houseNumber = (hasHouseNumber && HOUSE_NUMBER_PATTERN.exec(street)?.[0]) || '';
  const words = street.slice(houseNumber.length).split(' ');
  const takeWord = (index: number, spellings: ReadonlyMap<string, string>): string[] =>
    words.length > 1 && spellings.has(words.at(index) ?? '') ? words.splice(index, 1) : [];

  const trailingDirectionals = takeWord(-1, DIRECTIONALS);
  const types = isDirectionalAndName(words) ? [] : takeWord(-1, STREET_TYPES);
  const directionals = [...takeWord(0, DIRECTIONALS), ...trailingDirectionals];
  return { stem: houseNumber + words.join(' '), directionals, types };
}

/** Returns one street for a house, and each street of an intersection in the order of their stems. */
function splitBuildingKey(buildingKey: string): StreetParts[] {
  const streets = buildingKey.split(' & ');
  return streets
    .map((street) => splitStreet(street, streets.length === 1))
    .sort((left, right) => compareText(left.stem, right.stem));
}

/** Returns `buildingKey` without directionals and street types: "100 N MAIN ST" gives "100 MAIN". */
export function getStemKey(buildingKey: string): string {
  return splitBuildingKey(buildingKey)
    .map(({ stem }) => stem)
    .join(' & ');
}

function isEitherSubset(left: string[], right: string[]): boolean {
  return left.every((word) => right.includes(word)) || right.every((word) => left.includes(word));
}

/** True where the building keys differ only in directionals and types that one of them omits. */
export function canBeSameBuilding(leftKey: string, rightKey: string): boolean {
  const leftStreets = splitBuildingKey(leftKey);
  const rightStreets = splitBuildingKey(rightKey);
  return (
    leftStreets.length === rightStreets.length &&
    leftStreets.every((left, index) => {
      const right = rightStreets[index];
      return (
        left.stem === right?.stem &&
        isEitherSubset(left.directionals, right.directionals) &&
        isEitherSubset(left.types, right.types)
      );
    })
  );
}
