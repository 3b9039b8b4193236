import { searchMatchSchema, type SearchMatch } from '@watchlamp/contract/search';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

export type Condition = RawBuilder<SqlBool>;

/**
 * One step of a search. Every record that it selects outranks those of later tiers.
 * `candidates` selects `id` and `distance`, nearest first; equal distances are equally good.
 */
export interface SearchTier {
  match: SearchMatch;
  candidates: RawBuilder<unknown>;
  /** Weak evidence, which is read only if no earlier tier found anything. */
  isFallback?: boolean;
}

/** What one search field accepts as each kind of match. A looser kind includes the stricter. */
export interface FieldConditions {
  exact: Condition | null;
  partial?: Condition;
  similar?: Condition;
}

/** Sorts after every key that starts with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\u{10FFFF}`;
}

export function matchPrefix(column: RawBuilder<unknown>, prefix: string): Condition {
  return sql`${column} between ${prefix} and ${getPrefixUpperBound(prefix)}`;
}

export function matchAll(conditions: Condition[]): Condition {
  return sql`(${sql.join(conditions, sql`) and (`)})`;
}

/** Returns no conditions for a blank field. */
export function matchKey(column: RawBuilder<unknown>, key: string): FieldConditions[] {
  return key ? [{ exact: sql`${column} = ${key}`, partial: matchPrefix(column, key) }] : [];
}

/** A record without a state is kept, because hiding it could hide a warrant. */
export function matchState(column: RawBuilder<unknown>, stateKey: string): FieldConditions[] {
  return stateKey ? [{ exact: sql`coalesce(${column} = ${stateKey}, true)` }] : [];
}

function getCondition(field: FieldConditions, match: SearchMatch): Condition | null {
  if (match === 'exact') return field.exact;
  return field[match] ?? field.partial ?? field.exact;
}

/** One tier for each kind of match that some field defines. All of `fields` must match. */
export function listFieldTiers(
  fields: FieldConditions[],
  selectCandidates: (condition: Condition) => RawBuilder<unknown>,
): SearchTier[] {
  return searchMatchSchema.options
    .filter((match) => fields.some((field) => field[match]))
    .flatMap((match) => {
      const conditions = fields.map((field) => getCondition(field, match));
      if (!conditions.every((condition) => condition !== null)) return [];
      return [{ match, candidates: selectCandidates(matchAll(conditions)) }];
    });
}

/** Orders tiers from exact to similar, keeping their order within a kind of match. */
export function sortTiers(tiers: SearchTier[]): SearchTier[] {
  return searchMatchSchema.options.flatMap((match) => tiers.filter((tier) => tier.match === match));
}
