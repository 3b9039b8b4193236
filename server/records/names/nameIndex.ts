import type { LinkItem } from '@watchlamp/contract/link/changes';
import { sql } from 'kysely';
import type { Transaction } from '../../database/schema';
import type { NameField, RecordTables } from '../tables';
import { listAlternateNames } from './alternateNames';
import { listSignatures } from './signatures';

type AlternateNameRow = RecordTables['alternateNames'];
export type PersonRow = LinkItem<'persons'> & { lastKey: string; firstKey: string };

async function insertAlternateNames(
  transaction: Transaction,
  rows: AlternateNameRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    insert into alternate_names (person_id, last_key, first_key, dob, is_whole_name)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as incoming ("personId" text, "lastKey" text, "firstKey" text, dob date, "isWholeName" boolean)
  `.execute(transaction);
}

async function insertNewSignatures(
  transaction: Transaction,
  nameField: NameField,
  nameKeys: string[],
): Promise<void> {
  const distinctKeys = [...new Set(nameKeys)].filter(Boolean);
  // A name is one of its own signatures. The scalar subquery forces one index lookup per name,
  // where an anti-join could be planned as a scan of the whole table for every batch.
  const { rows: newNames } = await sql<{ nameKey: string }>`
    select incoming.name_key from unnest(${distinctKeys}::text[]) as incoming (name_key)
    where (
      select true from name_signatures as stored
      where (stored.signature, stored.name_field, stored.name_key)
        = (incoming.name_key, ${nameField}, incoming.name_key)
      limit 1
    ) is null
  `.execute(transaction);
  if (newNames.length === 0) return;

  const rows = newNames.map(({ nameKey }) => ({ nameKey, signatures: listSignatures(nameKey) }));
  await sql`
    insert into name_signatures (name_field, signature, name_key)
    select ${nameField}, unnest(signatures), "nameKey"
    from json_to_recordset(${JSON.stringify(rows)}) as incoming ("nameKey" text, signatures text[])
  `.execute(transaction);
}

export async function deleteAlternateNames(
  transaction: Transaction,
  personIds: string[],
): Promise<void> {
  if (personIds.length === 0) return;
  await sql`delete from alternate_names where person_id = any(${personIds})`.execute(transaction);
}

/** The caller holds the row locks of `persons`, so no statement here waits for another batch. */
export async function indexPersonNames(
  transaction: Transaction,
  persons: PersonRow[],
): Promise<void> {
  if (persons.length === 0) return;
  const alternateNames = persons.flatMap((person) =>
    listAlternateNames(person).map((name) => ({
      ...name,
      personId: person.id,
      dob: person.dob ?? null,
    })),
  );
  const personIds = persons.map((person) => person.id);
  await deleteAlternateNames(transaction, personIds);
  await insertAlternateNames(transaction, alternateNames);

  const names = [...persons, ...alternateNames];
  const lastKeys = names.map((name) => name.lastKey);
  const firstKeys = names.map((name) => name.firstKey);
  await insertNewSignatures(transaction, 'last', lastKeys);
  await insertNewSignatures(transaction, 'first', firstKeys);
}
