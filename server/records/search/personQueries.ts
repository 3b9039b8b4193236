import { sql, type RawBuilder } from 'kysely';
import { RELATED_NAME_DISTANCE, type NameVariants, type PersonTerms } from '../names/nameVariants';
import type { NameField } from '../tables';
import { matchPrefix, type Condition } from './conditions';
import { SWAPPED_NAMES_DISTANCE, type NameLookup } from './nameLookups';

/** Greater than the distances of any two near names together. */
const DIFFERENT_NAME_DISTANCE = 100;
const MAX_RARE_NAME_PERSON_COUNT = 5;

/** Every name of every person: the legal one, its parts, and aliases. */
export const ALL_NAMES = sql`(
  select id, last_key, first_key, dob, true as is_whole_name from persons
  union all
  select person_id, last_key, first_key, dob, is_whole_name from alternate_names
) as name`;

export function selectByLookups(lookups: NameLookup[], condition: Condition): RawBuilder<unknown> {
  return sql`
    select found.id, lookup.distance
    from rows from (
      json_to_recordset(${JSON.stringify(lookups)})
        as (field text, key text, "otherMin" text, "otherMax" text, distance float8)
    ) with ordinality as lookup (field, key, other_min, other_max, distance, position),
    lateral (
      select id from ${ALL_NAMES} where field = 'last'
        and last_key = key and first_key between other_min and other_max and ${condition}
      union all
      select id from ${ALL_NAMES} where field = 'first'
        and first_key = key and last_key between other_min and other_max and ${condition}
    ) as found
    order by lookup.position
  `;
}

/** Persons born on `terms.dob` for whom every typed name, or at least one, is near. */
export function selectByBirthDate(
  terms: PersonTerms,
  variants: NameVariants,
  nearNames: 'every' | 'one',
): RawBuilder<unknown> {
  const selectDistance = (typedField: NameField, column: RawBuilder<unknown>): Condition => {
    const { key } = terms[typedField];
    if (!key) return sql`0`;
    const entries = variants[typedField].map((variant) => [variant.key, variant.distance]);
    // A shared initial supports another name, but is no evidence by itself.
    const isPrefix = nearNames === 'every' ? matchPrefix(column, key) : sql`false`;
    return sql`least(
      (${JSON.stringify(Object.fromEntries(entries.reverse()))}::jsonb -> ${column})::float8,
      case when ${isPrefix} then ${RELATED_NAME_DISTANCE}::float8 end,
      ${DIFFERENT_NAME_DISTANCE}
    )`;
  };
  return sql`
    select * from (
      select id, least(
        ${selectDistance('last', sql`last_key`)} + ${selectDistance('first', sql`first_key`)},
        ${selectDistance('last', sql`first_key`)} + ${selectDistance('first', sql`last_key`)}
          + ${SWAPPED_NAMES_DISTANCE}
      ) as distance
      from ${ALL_NAMES} where dob = ${terms.dob}
    ) as scored
    where distance < ${DIFFERENT_NAME_DISTANCE * (nearNames === 'every' ? 1 : 2)}
    order by distance
  `;
}

/** A rare last name is evidence by itself, since the first name given may be false. */
export function selectByRareLastName(lastKey: string): RawBuilder<unknown> {
  return sql`
    with namesake as (
      select id from persons where last_key = ${lastKey}
      order by first_key limit ${MAX_RARE_NAME_PERSON_COUNT + 1}
    )
    select id, 0 as distance from namesake
    where (select count(*) from namesake) <= ${MAX_RARE_NAME_PERSON_COUNT}
  `;
}
