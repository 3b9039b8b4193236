import { writeAuditEntry, type AuditEntry } from '@watchlamp/server/audit/auditLog';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { TestServer } from '../../support/testServer';
import { test } from './administratorTest';

const VIEW_ENTRY: AuditEntry = {
  at: '2026-03-01T20:00:00.000Z',
  actorType: 'user',
  actorId: 'diaz',
  ipAddress: null,
  action: 'record.view',
  targetType: 'person',
  targetId: 'P-17',
  targetLabel: 'O’Brien, María Elena',
};

function writeEntries(server: TestServer, overridesList: Partial<AuditEntry>[]) {
  return server.database.transaction().execute(async (transaction) => {
    for (const overrides of overridesList)
      await writeAuditEntry(transaction, { ...VIEW_ENTRY, ...overrides });
  });
}

async function searchAudit(administrator, query: Record<string, string>) {
  return (await administrator.get(`/admin/api/audit?${new URLSearchParams(query)}`)).body;
}

async function exportViews(administrator) {
  return parse((await administrator.get('/admin/api/audit/export?action=record.view')).body, {
    columns: true,
  });
}

test('the record filter finds a person by id or by any usual form of the name', async ({
  server,
  administrator,
}) => {
  await writeEntries(server, [{}, { targetId: 'P-18', targetLabel: 'Brien, Mario' }]);

  for (const record of [
    'p-17',
    'obrien',
    "Maria O'Brien",
    'O’BRIEN, María',
    'maria elena obrien',
  ]) {
    expect((await searchAudit(administrator, { record })).entries).toMatchObject([
      { targetId: 'P-17' },
    ]);
  }
});

test('the user and action filters narrow together', async ({ server, administrator }) => {
  await writeEntries(server, [{}, { actorId: 'chen' }, { action: 'record.search' }]);

  const { entries } = await searchAudit(administrator, { user: 'DIAZ', action: 'record.view' });

  expect(entries).toMatchObject([{ actorId: 'diaz', action: 'record.view' }]);
});

test('times without an offset are in the agency’s time zone', async ({ server, administrator }) => {
  await writeEntries(server, [{ at: '2026-03-01T12:00:00Z' }, {}, { at: '2026-03-01T21:00:00Z' }]);

  const { entries } = await searchAudit(administrator, {
    from: '2026-03-01T12:00',
    to: '2026-03-01T13:00',
  });

  expect(entries).toMatchObject([{ at: '2026-03-01T20:00:00.000Z' }]);
});

test.for([{ user: 'diaz' }, { record: 'P-17' }])(
  'paging by %o returns entries with equal times once each',
  async (filter, { server, administrator }) => {
    await writeEntries(server, Array(60).fill({}));

    const firstPage = await searchAudit(administrator, filter);
    const secondPage = await searchAudit(administrator, {
      ...filter,
      cursor: firstPage.nextCursor,
    });

    const ids = [...firstPage.entries, ...secondPage.entries].map(({ id }) => id);
    expect(ids).toEqual(Array.from({ length: 60 }, (_, index) => ids[0] - index));
    expect(secondPage.nextCursor).toBeNull();
  },
);

test('searching and exporting the log are audited', async ({ server, administrator }) => {
  await searchAudit(administrator, { record: 'obrien' });
  await exportViews(administrator);

  expect(await server.listAuditEntries('audit.search')).toMatchObject([
    { actorId: 'admin', detail: { query: { record: 'obrien' } } },
  ]);
  expect(await server.listAuditEntries('audit.export')).toMatchObject([{ actorId: 'admin' }]);
});

test('an export holds every matching entry, across batches', async ({ server, administrator }) => {
  await writeEntries(server, Array(501).fill({}));

  const rows = await exportViews(administrator);

  expect(rows).toHaveLength(501);
  expect(rows[500]).toMatchObject({
    Time: '2026-03-01T12:00:00.000-08:00',
    Record: 'O’Brien, María Elena',
  });
});

test('an export escapes cells that a spreadsheet would evaluate', async ({
  server,
  administrator,
}) => {
  const labels = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '="a","b"\n'];
  await writeEntries(
    server,
    labels.map((targetLabel) => ({ targetLabel })),
  );

  const rows = await exportViews(administrator);

  expect(rows.map((row) => row.Record).reverse()).toEqual(labels.map((label) => `'${label}`));
});

test.for(['audit_log', 'audit_keywords'])(
  'the database refuses to update, delete from or truncate %s',
  async (table, { server }) => {
    for (const statement of [
      `update ${table} set at = at`,
      `delete from ${table}`,
      `truncate ${table}`,
    ]) {
      await expect(sql.raw(statement).execute(server.database)).rejects.toThrow('append-only');
    }
  },
);
