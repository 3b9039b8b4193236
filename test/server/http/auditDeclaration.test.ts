import { createFastify } from '@watchlamp/server/http/createFastify';
import { registerRoute } from '@watchlamp/server/http/registerRoute';
import { createLogger } from '@watchlamp/server/operations/logger';
import { expect } from 'vitest';
import { test } from '../../support/serverTest';

const CONDITIONAL = { action: 'example.read', skippedWhen: 'Nothing changed' };

test.for([
  { audit: 'example.read', writesRow: true, status: 200, rowCount: 1 },
  { audit: 'example.read', writesRow: false, status: 500, rowCount: 0 },
  { audit: CONDITIONAL, writesRow: true, status: 200, rowCount: 1 },
  { audit: CONDITIONAL, writesRow: false, status: 200, rowCount: 0 },
  { audit: { none: 'No data' }, writesRow: true, status: 500, rowCount: 0 },
  { audit: { none: 'No data' }, writesRow: false, status: 200, rowCount: 0 },
])(
  'a route with audit $audit and writesRow $writesRow replies $status',
  async ({ audit, writesRow, status, rowCount }, { server }) => {
    const context = { ...server.context, logger: createLogger('silent') };
    const http = createFastify(context);
    registerRoute(http, context, {
      method: 'GET',
      path: '/example',
      summary: 'Example',
      access: 'open',
      audit,
      async handle({ writeAudit }) {
        if (writesRow) await writeAudit(server.database, { action: 'example.read' });
        return {};
      },
    });

    const reply = await http.inject('/example');

    expect(reply.statusCode).toBe(status);
    expect(await server.listAuditEntries('example.read')).toHaveLength(rowCount);
  },
);
