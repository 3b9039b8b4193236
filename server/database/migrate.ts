import { Migrator, sql, type Migration } from 'kysely';
import { AGENCY_SQL } from './migrations/001-agency';
import { ACCOUNTS_SQL } from './migrations/002-accounts';
import { LINK_SQL } from './migrations/003-link';
import { BOARD_SQL } from './migrations/004-board';
import { RECORDS_SQL } from './migrations/005-records';
import { ATTACHMENTS_SQL } from './migrations/006-attachments';
import { IMPORTS_SQL } from './migrations/007-imports';
import { WARNED_RECORDS_SQL } from './migrations/008-warned-records';
import { AUDIT_FILTERS_SQL } from './migrations/009-audit-filters';
import { STATUS_TIMES_SQL } from './migrations/010-status-times';
import { addHazardStems } from './migrations/011-hazard-stems';
import type { Database } from './schema';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Append only: a released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-agency': createMigration(AGENCY_SQL),
  '002-accounts': createMigration(ACCOUNTS_SQL),
  '003-link': createMigration(LINK_SQL),
  '004-board': createMigration(BOARD_SQL),
  '005-records': createMigration(RECORDS_SQL),
  '006-attachments': createMigration(ATTACHMENTS_SQL),
  '007-imports': createMigration(IMPORTS_SQL),
  '008-warned-records': createMigration(WARNED_RECORDS_SQL),
  '009-audit-filters': createMigration(AUDIT_FILTERS_SQL),
  '010-status-times': createMigration(STATUS_TIMES_SQL),
  '011-hazard-stems': { up: addHazardStems },
};

/** Kysely migrates in one transaction under an advisory lock, so nodes may start concurrently. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
