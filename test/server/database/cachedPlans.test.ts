import type { Database } from '@watchlamp/server/database/schema';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildIncident, buildInvolvement, buildWarning } from '../../support/recordItems';
import { buildStatus, CALL, COMMENT, test, UNIT } from '../board/support';

/** The single-row tables, and the one whose every row is in a snapshot. */
const FULLY_READ_TABLES = ['agency', 'board', 'published_units'];

async function explainPreparedStatements(connection: Database) {
  const { rows: statements } = await sql<{ name: string; parameterCount: number }>`
    select name, cardinality(parameter_types) as parameter_count
    from pg_prepared_statements where cardinality(parameter_types) > 0
  `.execute(connection);
  const planLines: string[] = [];
  for (const { name, parameterCount } of statements) {
    const parameters = Array(parameterCount).fill('null').join();
    const { rows } = await sql.raw(`explain execute ${name}(${parameters})`).execute(connection);
    planLines.push(...rows.flatMap(Object.values));
  }
  return planLines;
}

/** Holds each connection while it takes the next, so that it visits `connectionCount` of them. */
function explainPool(database: Database, connectionCount: number): Promise<string[]> {
  if (connectionCount === 0) return Promise.resolve([]);
  return database
    .connection()
    .execute(async (connection) => [
      ...(await explainPreparedStatements(connection)),
      ...(await explainPool(database, connectionCount - 1)),
    ]);
}

test('no cached plan scans a table that can grow', async ({ server, officer }) => {
  await server.link.sendChanges({
    units: [UNIT],
    calls: [{ ...CALL, incidentId: 'I1' }],
    assignments: [buildStatus('dispatched', 1)],
    comments: [COMMENT],
    hazards: [{ id: 'H1', address: CALL.address, text: 'Dog' }],
    persons: [{ id: 'P1', lastName: 'Smith' }],
    incidents: [buildIncident('I1')],
    involvements: [buildInvolvement(['person', 'P1'], 'Suspect', ['incident', 'I1'])],
    warnings: [buildWarning(['person', 'P1'])],
  });
  for (const path of [
    '/calls',
    '/units',
    '/calls/C1',
    '/records/incident/I1',
    '/search?type=person&lastName=Smyth&firstName=Al&dob=1990-07-04&licenseNumber=A123',
    '/search?type=vehicle&plate=ABC1&state=IL',
    '/search?type=vehicle&vin=123456',
    '/search?type=property&description=bicycle',
    '/search?type=incident&number=24-1',
  ]) {
    expect((await officer.get(path)).status, path).toBe(200);
  }

  const planLines = await explainPool(server.context.lookupDatabase, 6);

  const scannedTables = planLines.flatMap((line) => /Seq Scan on (\w+)/.exec(line)?.[1] ?? []);
  expect(new Set(scannedTables)).toContain('board');
  expect(scannedTables.filter((table) => !FULLY_READ_TABLES.includes(table))).toEqual([]);
});
