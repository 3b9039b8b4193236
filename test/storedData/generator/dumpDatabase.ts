import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import pg from 'pg';
import { resolveFromRoot } from '../../../dev/paths';

const MIGRATIONS_DIRECTORY = resolveFromRoot('server/database/migrations');
const MIGRATION_TABLE_SQL =
  'create table kysely_migration (name varchar(255) primary key, "timestamp" varchar(255) not null);';

/** In the order of creation, in which a table follows those that it references. */
const TABLES_QUERY = `
  select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
  from pg_class join pg_attribute on attrelid = pg_class.oid
  where relnamespace = 'public'::regnamespace and relkind = 'r'
    and relname <> 'kysely_migration_lock'
    and attnum > 0 and not attisdropped and attgenerated = ''
  group by pg_class.oid, relname
  order by pg_class.oid`;

const SEQUENCES_QUERY = `
  select format('select setval(%L, %s);', sequencename, last_value) as statement
  from pg_sequences where last_value is not null`;

async function readSchemaSql() {
  const statements = [MIGRATION_TABLE_SQL];
  for (const fileName of (await readdir(MIGRATIONS_DIRECTORY)).sort()) {
    const migration = await import(pathToFileURL(join(MIGRATIONS_DIRECTORY, fileName)).href);
    statements.push(...Object.values<string>(migration));
  }
  return statements.join('\n');
}

async function dumpTable(client: pg.Client, { name, columns }) {
  const { rows } = await client.query(
    `select row_to_json(stored)::text as json from (select ${columns} from ${name}) as stored`,
  );
  return `insert into ${name} (${columns}) overriding system value
select ${columns} from json_populate_recordset(null::${name}, $rows$[
${rows.map(({ json }) => json).join(',\n')}
]$rows$);`;
}

/** Returns SQL that recreates the schema and every row, and that loads without psql or pg_restore. */
export async function dumpDatabase(databaseUrl: string) {
  const schemaSql = await readSchemaSql();
  const statements = [schemaSql];
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query('begin isolation level repeatable read');
    for (const table of (await client.query(TABLES_QUERY)).rows) {
      const hasInitialRow = schemaSql.includes(`insert into ${table.name} `);
      if (hasInitialRow) statements.push(`delete from ${table.name};`);
      statements.push(await dumpTable(client, table));
    }
    for (const { statement } of (await client.query(SEQUENCES_QUERY)).rows)
      statements.push(statement);
  } finally {
    await client.end();
  }
  return `${statements.join('\n\n')}\n`;
}
