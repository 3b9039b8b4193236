import { Readable } from 'node:stream';
import {
  AUDIT_PAGE_SIZE,
  auditActionsSchema,
  auditFilterSchema,
  auditPageSchema,
  auditQuerySchema,
} from '@watchlamp/contract/administration/audit';
import { getAgencySettings } from '../agency/queries';
import { generateAuditCsv } from '../audit/exportCsv';
import { listAuditActions, listAuditEntries } from '../audit/queries';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';

export function createAuditRoutes({ database }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path: '/admin/api/audit',
      summary: 'Search the audit log, newest first',
      access: 'administrator',
      audit: 'audit.search',
      query: auditQuerySchema,
      reply: auditPageSchema,
      async handle({ query, writeAudit }) {
        const { timeZone } = await getAgencySettings(database);
        const page = await listAuditEntries(database, { ...query, timeZone }, AUDIT_PAGE_SIZE);
        await writeAudit(database, { detail: { query } });
        return page;
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/admin/api/audit/export',
      summary: 'Export the matching audit entries as CSV',
      access: 'administrator',
      audit: 'audit.export',
      query: auditFilterSchema,
      async handle({ query, writeAudit, reply }) {
        const { timeZone } = await getAgencySettings(database);
        await writeAudit(database, { detail: { query } });
        reply.type('text/csv; charset=utf-8');
        reply.header('content-disposition', 'attachment; filename="watchlamp-audit.csv"');
        return Readable.from(generateAuditCsv(database, { ...query, timeZone }), {
          objectMode: false,
        });
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/admin/api/audit/actions',
      summary: 'List the actions that occur in the audit log',
      access: 'administrator',
      audit: { none: 'Returns action names only, and no entry' },
      reply: auditActionsSchema,
      handle: async () => ({ actions: await listAuditActions(database) }),
    }),
  ];
}
