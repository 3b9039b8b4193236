import type { SearchQuery } from '@watchlamp/contract/search';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema';
import { listNameParts } from '../names/alternateNames';
import {
  findNameVariants,
  type NameVariants,
  type PersonTerms,
  type TypedName,
} from '../names/nameVariants';
import {
  listFieldTiers,
  matchKey,
  matchState,
  type FieldConditions,
  type SearchTier,
} from './conditions';
import { listNameLookups } from './nameLookups';
import { listNearDates } from './nearDates';
import {
  ALL_NAMES,
  selectByBirthDate,
  selectByLookups,
  selectByRareLastName,
} from './personQueries';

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
  const nameTiers = listTypedNameTiers(terms);
  // Beside a name, the start of a license number would fill the results with strangers.
  yield* listLicenseTiers(query).filter((tier) => tier.match === 'exact' || nameTiers.length === 0);
  yield* nameTiers;
  if (!terms.last.key && !terms.first.key) return;

  const variants = await findNameVariants(database, terms);
  for (const candidates of listSimilarSelections(terms, variants)) {
    yield { match: 'similar', candidates };
  }
  if (terms.last.key) {
    yield { match: 'similar', candidates: selectByRareLastName(terms.last.key), isFallback: true };
  }
}
