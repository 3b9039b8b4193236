import type { SearchQuery } from '@watchlamp/contract/search';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema';
import { listNameParts } from '../names/alternateNames';
import {
  findNameVariants,
  RELATED_NAME_DISTANCE,
  type NameVariants,
  type PersonTerms,
  type TypedName,
} from '../names/nameVariants';
import type { NameField } from '../tables';
import {
  listFieldTiers,
  matchKey,
  matchPrefix,
  matchState,
  sortTiers,
  type Condition,
  type FieldConditions,
  type SearchTier,
} from './conditions';
import { listNameLookups, SWAPPED_NAMES_DISTANCE, type NameLookup } from './nameLookups';
import { listNearDates } from './nearDates';

/** Greater than the distances of any two near names together. */
const DIFFERENT_NAME_DISTANCE = 100;

const ALL_NAMES = sql`(
  select id, last_key, first_key, dob, true as is_whole_name from persons
  union all
  select person_id, last_key, first_key, dob, is_whole_name from alternate_names
) as name`;

function parseName(name = ''): TypedName {
  return { key: toSearchKey(name), partKeys: listNameParts(name) };
}

function listLicenseTiers({ licenseNumber, licenseState }: SearchQuery): SearchTier[] {
  const licenseKey = toSearchKey(licenseNumber);
  if (!licenseKey) return [];
  return listFieldTiers(
    [
      ...matchKey(sql`license_key`, licenseKey),
      ...matchState(sql`license_state_key`, toSearchKey(licenseState)),
    ],
    (condition) => sql`
      select id, 0 as distance from persons where ${condition} order by license_key
    `,
  );
}

function listTypedNameTiers({ last, first, dob }: PersonTerms): SearchTier[] {
  const fields: FieldConditions[] = [
    ...matchKey(sql`last_key`, last.key),
    ...matchKey(sql`first_key`, first.key),
  ];
  if (fields.length > 0) fields.push({ exact: sql`is_whole_name`, partial: sql`true` });
  if (dob) fields.push({ exact: sql`dob = ${dob}` });
  // The order selects the index. The longer term is taken to be the more selective.
  const order = sql.id(first.key.length > last.key.length ? 'firstKey' : 'lastKey');
  return listFieldTiers(
    fields,
    (condition) => sql`
      select id, 0 as distance from ${ALL_NAMES} where ${condition} order by ${order}
    `,
  );
}

function selectByLookups(lookups: NameLookup[], condition: Condition): RawBuilder<unknown> {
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
function selectByBirthDate(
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

function listSimilarSelections(terms: PersonTerms, variants: NameVariants): RawBuilder<unknown>[] {
  const lookups = listNameLookups(terms, variants);
  const byNameAlone = selectByLookups(lookups, sql`true`);
  if (!terms.dob) return [byNameAlone];

  const hasBothNames = terms.last.key !== '' && terms.first.key !== '';
  const byPrefixAlone = listTypedNameTiers({ ...terms, dob: undefined })
    .filter((tier) => tier.match === 'partial')
    .map((tier) => tier.candidates);
  return [
    selectByBirthDate(terms, variants, 'every'),
    selectByLookups(lookups, sql`coalesce(dob = any(${listNearDates(terms.dob)}), true)`),
    ...(hasBothNames ? [selectByBirthDate(terms, variants, 'one')] : []),
    byNameAlone,
    ...byPrefixAlone,
  ];
}

/**
 * A license number is an alternative to the name and date of birth, not a filter on them: a
 * scanned license must find its holder under another name, and under a record with no license.
 */
export async function* generatePersonTiers(
  database: Database,
  query: SearchQuery,
): AsyncGenerator<SearchTier> {
  const { lastName, firstName, dob } = query;
  const terms = { last: parseName(lastName), first: parseName(firstName), dob };
  yield* sortTiers([...listLicenseTiers(query), ...listTypedNameTiers(terms)]);
  if (!terms.last.key && !terms.first.key) return;

  const variants = await findNameVariants(database, terms);
  for (const candidates of listSimilarSelections(terms, variants)) {
    yield { match: 'similar', candidates };
  }
}
