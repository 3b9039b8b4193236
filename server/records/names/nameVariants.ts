import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema';
import type { NameField } from '../tables';
import { measureNameDistance } from './nameDistance';
import { listNicknames } from './nicknames';
import { listSignatures, listSoundCodes } from './signatures';

/** The distance of a nickname, a prefix or one part of a compound name: less than any typo. */
export const RELATED_NAME_DISTANCE = 0.5;
const MAX_SAMPLED_PERSON_COUNT = 200;

export interface TypedName {
  /** Empty when the field was left blank. */
  key: string;
  partKeys: string[];
}

export interface PersonTerms extends Record<NameField, TypedName> {
  dob: string | undefined;
}

/** A stored name that is near a typed one. `field` is where it is stored, not where it was typed. */
export interface NameVariant {
  field: NameField;
  key: string;
  distance: number;
}

/** The variants of each typed name, nearest first. */
export type NameVariants = Record<NameField, NameVariant[]>;

interface StoredNames {
  /** Null for names that are compared with both typed names. */
  typedField: NameField | null;
  nameField: NameField;
  soundsAlike: boolean;
  nameKeys: string[] | null;
}

function selectNamesBySignature(typedField: NameField, key: string): RawBuilder<StoredNames> {
  return sql`
    select ${typedField}::text as typed_field, name_field,
      signature = any(${listSoundCodes(key)}) as sounds_alike, json_agg(name_key) as name_keys
    from name_signatures where signature = any(${listSignatures(key)})
    group by name_field, sounds_alike
  `;
}

/**
 * Signatures miss most names that are two or more errors away. Those are found among the persons
 * who match on something else: the date of birth, or the other name.
 */
function selectSampledNames({ last, first, dob }: PersonTerms): RawBuilder<StoredNames>[] {
  const selectSample = (
    typedField: NameField | null,
    nameField: NameField,
    condition: RawBuilder<unknown>,
  ): RawBuilder<StoredNames> => sql`
    select ${typedField}, ${nameField}, false, json_agg(distinct name_key)
    from (
      select ${sql.id(`${nameField}Key`)} as name_key from persons where ${condition}
      limit ${MAX_SAMPLED_PERSON_COUNT}
    ) as sample
  `;
  const samples: RawBuilder<StoredNames>[] = [];
  if (last.key && first.key) {
    samples.push(selectSample('first', 'first', sql`last_key = ${last.key}`));
    samples.push(selectSample('last', 'last', sql`first_key = ${first.key}`));
  }
  if (dob) {
    samples.push(selectSample(null, 'first', sql`dob = ${dob}`));
    samples.push(selectSample(null, 'last', sql`dob = ${dob}`));
  }
  return samples;
}

function listVariants({ key, partKeys }: TypedName, storedNames: StoredNames[]): NameVariant[] {
  if (!key) return [];
  const variants = new Map<string, NameVariant>();
  const addVariant = (variant: NameVariant): void => {
    const id = variant.field + variant.key;
    if (variant.distance < (variants.get(id)?.distance ?? Infinity)) variants.set(id, variant);
  };

  for (const field of ['last', 'first'] as const) {
    addVariant({ field, key, distance: 0 });
    const relatedKeys = field === 'first' ? [...partKeys, ...listNicknames(key)] : partKeys;
    for (const relatedKey of relatedKeys) {
      addVariant({ field, key: relatedKey, distance: RELATED_NAME_DISTANCE });
    }
  }
  for (const { nameField, soundsAlike, nameKeys } of storedNames) {
    for (const storedKey of new Set(nameKeys)) {
      const distance = measureNameDistance(key, storedKey, soundsAlike);
      if (distance !== null) addVariant({ field: nameField, key: storedKey, distance });
    }
  }
  return [...variants.values()].sort((left, right) => left.distance - right.distance);
}

export async function findNameVariants(
  database: Database,
  terms: PersonTerms,
): Promise<NameVariants> {
  const selections = [
    selectNamesBySignature('last', terms.last.key),
    selectNamesBySignature('first', terms.first.key),
    ...selectSampledNames(terms),
  ];
  const { rows } = await sql<StoredNames>`
    ${sql.join(selections, sql` union all `)}
  `.execute(database);
  const listFieldVariants = (field: NameField): NameVariant[] =>
    listVariants(
      terms[field],
      rows.filter(({ typedField }) => typedField === field || typedField === null),
    );
  return { last: listFieldVariants('last'), first: listFieldVariants('first') };
}
