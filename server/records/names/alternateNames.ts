import type { LinkItem } from '@watchlamp/contract/link/changes';
import { toSearchKey } from '@watchlamp/contract/searchKey';

const MAX_NAME_WORD_COUNT = 6;
const WORD_SEPARATOR = /[\s\p{Pd},/]+/u;
/** Particles and suffixes, which identify nobody by themselves. */
const NAME_AFFIXES = new Set(
  'AL BIN DA DE DEL DEN DER DI DOS DU EL II III IV JR LA LAS LOS MAC MC SAN SR ST VAN VON'.split(
    ' ',
  ),
);

export interface AlternateName {
  lastKey: string;
  firstKey: string;
  /** False where a key is only one part of a compound name, which is never an exact match. */
  isWholeName: boolean;
}

interface FullName {
  lastName: string;
  firstName: string;
}

function splitWords(name: string): string[] {
  return name.split(WORD_SEPARATOR).filter(Boolean);
}

/** The keys of the parts of a compound name: GARCIA and LOPEZ for "García-López". */
export function listNameParts(name: string): string[] {
  const words = splitWords(name);
  if (words.length < 2) return [];
  return words
    .slice(0, MAX_NAME_WORD_COUNT)
    .map(toSearchKey)
    .filter((key) => key.length > 1 && !NAME_AFFIXES.has(key));
}

/** An alias is free text: "Jones, Bill", "Bill Jones", a former surname or a street name. */
function listAliasReadings(alias: string, legalName: FullName): FullName[] {
  const wholeReadings = [
    { lastName: alias, firstName: legalName.firstName },
    { lastName: legalName.lastName, firstName: alias },
  ].map(({ lastName, firstName }) => ({
    lastName: toSearchKey(lastName),
    firstName: toSearchKey(firstName),
  }));

  const [beforeComma = '', afterComma = ''] = alias.split(',');
  if (afterComma && !NAME_AFFIXES.has(toSearchKey(afterComma))) {
    return [...wholeReadings, { lastName: beforeComma, firstName: afterComma }];
  }
  const [firstName = '', ...otherWords] = beforeComma.split(/\s+/);
  if (otherWords.length === 0) {
    return [
      ...wholeReadings,
      { lastName: firstName, firstName: afterComma || legalName.firstName },
    ];
  }
  return [...wholeReadings, { lastName: otherWords.join(' '), firstName }];
}

function expandNameParts({ lastName, firstName }: FullName): AlternateName[] {
  const lastKeys = [toSearchKey(lastName), ...listNameParts(lastName)];
  const firstKeys = [toSearchKey(firstName), ...listNameParts(firstName)];
  return lastKeys.flatMap((lastKey, lastIndex) =>
    firstKeys.map((firstKey, firstIndex) => ({
      lastKey,
      firstKey,
      isWholeName: lastIndex === 0 && firstIndex === 0,
    })),
  );
}

/** Every name under which `person` is found, except for the whole legal name. */
export function listAlternateNames(person: LinkItem<'persons'>): AlternateName[] {
  const legalName = { lastName: person.lastName, firstName: person.firstName ?? '' };
  const aliases = person.aliases ?? [];
  const isCompound = WORD_SEPARATOR.test(legalName.lastName + legalName.firstName);
  if (!isCompound && aliases.length === 0) return [];

  const legalNameParts = expandNameParts(legalName).filter((name) => !name.isWholeName);
  const aliasNames = aliases
    .flatMap((alias) => listAliasReadings(alias, legalName))
    .flatMap(expandNameParts);
  const names = [...legalNameParts, ...aliasNames];
  return [...new Map(names.map((name) => [JSON.stringify(name), name])).values()];
}
