import {
  hasPlateWildcard,
  MIN_SEARCH_TERM_LENGTH,
  type SearchQuery,
} from '@watchlamp/contract/search';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { sql, type RawBuilder } from 'kysely';
import { foldLookAlikes, listPlateTokens, toLikePattern } from '../plates';
import {
  listFieldTiers,
  matchAll,
  matchPrefix,
  matchState,
  sortTiers,
  type Condition,
  type FieldConditions,
  type SearchTier,
} from './conditions';

/** A term this short may be from any part of a plate, not only its start. */
const PLATE_FRAGMENT = /^[^?*]{3,5}$/;
/** With this many leading characters the B-tree is more selective than the token index. */
const SELECTIVE_PREFIX = /^[^?*]{3}|^[^?*]+\*$/;

/** Narrows a pattern to an index. A prepared statement cannot derive that from LIKE. */
function matchPlateIndex(foldedPattern: string): Condition {
  if (SELECTIVE_PREFIX.test(foldedPattern)) {
    const [prefix = ''] = foldedPattern.split(/[?*]/);
    return matchPrefix(sql`folded_plate_key`, prefix);
  }
  const tokens = listPlateTokens(foldedPattern);
  return tokens.length > 0 ? sql`plate_tokens @> ${tokens}::text[]` : sql`true`;
}

function matchPlatePattern(pattern: string): Required<Omit<FieldConditions, 'exact'>> {
  const foldedPattern = foldLookAlikes(pattern);
  const conditions: Condition[] = [
    matchPlateIndex(foldedPattern),
    sql`folded_plate_key like ${toLikePattern(foldedPattern)}`,
  ];
  return {
    partial: matchAll([...conditions, sql`plate_key like ${toLikePattern(pattern)}`]),
    similar: matchAll(conditions),
  };
}

function matchPlate(plateKey: string): FieldConditions {
  if (hasPlateWildcard(plateKey)) return { exact: null, ...matchPlatePattern(plateKey) };

  const isLookAlike: Condition = sql`folded_plate_key = ${foldLookAlikes(plateKey)}`;
  const exact = matchAll([isLookAlike, sql`plate_key = ${plateKey}`]);
  if (plateKey.length < MIN_SEARCH_TERM_LENGTH) return { exact, similar: isLookAlike };
  return { exact, ...matchPlatePattern(`${plateKey}*`) };
}

function matchVin(vinKey: string): FieldConditions {
  const reversedKey = Array.from(foldLookAlikes(vinKey)).reverse().join('');
  const hasLookAlikeSuffix = matchPrefix(sql`reverse(folded_vin_key)`, reversedKey);
  return {
    exact: matchAll([hasLookAlikeSuffix, sql`vin_key = ${vinKey}`]),
    partial: matchAll([hasLookAlikeSuffix, sql`right(vin_key, length(${vinKey})) = ${vinKey}`]),
    similar: hasLookAlikeSuffix,
  };
}

function selectVehicles(condition: Condition): RawBuilder<unknown> {
  return sql`select id, 0 as distance from vehicles where ${condition}`;
}

export function listVehicleTiers({ plate, state, vin }: SearchQuery): SearchTier[] {
  const plateKey = toSearchKey(plate);
  const stateKey = toSearchKey(state);
  const vinKey = toSearchKey(vin);
  if (!plateKey && !vinKey) {
    return listFieldTiers([{ exact: sql`state_key = ${stateKey}` }], selectVehicles);
  }
  const otherFields = matchState(sql`state_key`, stateKey);
  if (vinKey) otherFields.push(matchVin(vinKey));
  if (!plateKey) return listFieldTiers(otherFields, selectVehicles);

  const plateFields = [matchPlate(plateKey)];
  if (PLATE_FRAGMENT.test(plateKey)) plateFields.push(matchPlate(`*${plateKey}*`));
  return sortTiers(
    plateFields.flatMap((field) => listFieldTiers([field, ...otherFields], selectVehicles)),
  );
}
