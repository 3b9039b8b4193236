import {
  RELATED_NAME_DISTANCE,
  type NameVariant,
  type NameVariants,
  type PersonTerms,
} from '../names/nameVariants';
import type { NameField } from '../tables';
import { getPrefixUpperBound } from './conditions';

export const SWAPPED_NAMES_DISTANCE = 0.6;
const MAX_SINGLE_NAME_DISTANCE = 2.6;
const MAX_FULL_NAME_DISTANCE = 4.2;
const MAX_LOOKUP_COUNT = 200;
/** A record without a first name cannot contradict the typed one. */
const MISSING_FIRST_NAME: NameVariant = { field: 'first', key: '', distance: 2.5 };

/** One index lookup: the name in `field` is `key`, and the other name is within a range. */
export interface NameLookup extends NameVariant {
  otherMin: string;
  otherMax: string;
}

function filterByField(variants: NameVariant[], field: NameField): NameVariant[] {
  return variants.filter((variant) => variant.field === field);
}

function listPairLookups(
  lastVariants: NameVariant[],
  firstVariants: NameVariant[],
  extraDistance: number,
): NameLookup[] {
  const firstNames = filterByField(firstVariants, 'first');
  return filterByField(lastVariants, 'last').flatMap((last, lastIndex) =>
    firstNames
      // Both lists are sorted, so a pair past this bound has MAX_LOOKUP_COUNT nearer ones.
      .slice(0, Math.floor(MAX_LOOKUP_COUNT / (lastIndex + 1)))
      .filter((first) => last.distance + first.distance + extraDistance <= MAX_FULL_NAME_DISTANCE)
      .map((first) => ({
        field: last.field,
        key: last.key,
        distance: last.distance + first.distance + extraDistance,
        otherMin: first.key,
        otherMax: first.key,
      })),
  );
}

/** A near name beside the start of the other name ("Smyth, J"), which may be blank. */
function listPrefixLookups(variants: NameVariant[], otherPrefix: string): NameLookup[] {
  return variants
    .filter(({ distance }) => distance <= MAX_SINGLE_NAME_DISTANCE)
    .map(({ field, key, distance }) => ({
      field,
      key,
      distance: distance + RELATED_NAME_DISTANCE,
      otherMin: otherPrefix,
      otherMax: getPrefixUpperBound(otherPrefix),
    }));
}

/** The most promising combinations of name variants, nearest first. */
export function listNameLookups(terms: PersonTerms, variants: NameVariants): NameLookup[] {
  return [
    ...listPairLookups(variants.last, [...variants.first, MISSING_FIRST_NAME], 0),
    ...listPairLookups(variants.first, variants.last, SWAPPED_NAMES_DISTANCE),
    ...listPrefixLookups(filterByField(variants.last, 'last'), terms.first.key),
    ...listPrefixLookups(filterByField(variants.first, 'first'), terms.last.key),
  ]
    .sort((left, right) => left.distance - right.distance)
    .slice(0, MAX_LOOKUP_COUNT);
}
