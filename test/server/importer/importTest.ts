import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ImportKind, ImportRunOptions } from '@watchlamp/contract/import';
import { COMMAND_ACTOR } from '@watchlamp/server/audit/auditLog';
import { planImport } from '@watchlamp/server/importer/importPlan';
import { runImport, type ImportRun } from '@watchlamp/server/importer/runImport';
import { sql } from 'kysely';
import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from '../../support/testServer';

type Options = Partial<ImportRunOptions & Pick<ImportRun, 'onProgress'>>;

export function joinLines(...lines: string[]) {
  return `${lines.join('\n')}\n`;
}

/** Returns rows for the header `id,lastName,dob`. */
export function buildPersonLines(rowCount: number, dob = '1980-03-04') {
  return Array.from({ length: rowCount }, (_, index) => `P${index},Smith,${dob}`).join('\n');
}

function createImporter(server: TestServer, directory: string) {
  return {
    async importFile(kind: ImportKind, content: string | Uint8Array, options: Options = {}) {
      const path = join(directory, 'export.csv');
      await writeFile(path, content);
      const source = { kind, path, mapping: {}, ...options };
      let refusedText = '';
      const { counts, firstRefusals } = await runImport(server.context, {
        plan: await planImport(server.database, source, server.clock.getNow()),
        fileName: 'export.csv',
        isDryRun: options.isDryRun ?? false,
        actor: COMMAND_ACTOR,
        async appendRefusedText(text) {
          refusedText += text;
        },
        onProgress: options.onProgress ?? (() => undefined),
      });
      return { counts, refusals: firstRefusals, refusedText };
    },
    async listRows(kind: ImportKind) {
      const query = sql<Record<string, unknown>>`select * from ${sql.table(kind)} order by 1`;
      return (await query.execute(server.database)).rows;
    },
    async deleteRecords() {
      const tables = ['persons', 'vehicles', 'incidents', 'warnings', 'involvements', 'tombstones'];
      for (const table of tables) {
        await sql`delete from ${sql.table(table)}`.execute(server.database);
      }
    },
  };
}

/* eslint-disable no-empty-pattern -- Vitest reads fixture dependencies from the pattern. */

/** The tests of one file share a server. Each starts with no records and an empty directory. */
export const test = baseTest.extend<{
  server: TestServer;
  directory: string;
  importer: ReturnType<typeof createImporter>;
}>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  async directory({}, provide) {
    const directory = await mkdtemp(join(tmpdir(), 'watchlamp-import-test-'));
    await provide(directory);
    await rm(directory, { recursive: true, force: true });
  },
  async importer({ server, directory }, provide) {
    const importer = createImporter(server, directory);
    await importer.deleteRecords();
    await provide(importer);
  },
});
