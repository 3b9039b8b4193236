import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import {
  getRefusedRowsFileName,
  importRunOptionsSchema,
  importUploadParamsSchema,
  importUploadSchema,
} from '@watchlamp/contract/import';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import contentDisposition from 'content-disposition';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authenticate';
import { RequestError } from '../../http/requestError';
import { defineRoute, type Route } from '../../http/route';
import { getAuditSubject } from '../auditSubject';
import { assertMatchesComplete } from '../columns/matchProblems';
import { claimUpload, planUpload, requestStop } from './actions';
import { getUploadPaths } from './files';
import { getUpload } from './queries';
import { startRun } from './runProcess';

export function createRunRoutes(context: ServerContext): Route[] {
  const { database, config, logger } = context;
  return [
    defineRoute({
      method: 'POST',
      path: '/admin/api/imports/:id/run',
      summary: 'Start an import or a dry run, which continues after the reply',
      access: 'administrator',
      audit: { none: 'The run writes import.start before its first row' },
      params: importUploadParamsSchema,
      body: importRunOptionsSchema,
      reply: importUploadSchema,
      async handle({ params: { id }, body: options, request, now }) {
        const plan = await planUpload(context, await getUpload(database, id, now), options);
        assertMatchesComplete(plan.matches, plan.table);
        const runId = randomUUID();
        const upload = await database
          .transaction()
          .execute((transaction) => claimUpload(transaction, id, { runId, options, now }));
        startRun(context, {
          uploadId: id,
          runId,
          plan,
          fileName: upload.fileName,
          isDryRun: options.isDryRun,
          actor: getActor(request),
        }).catch((error: unknown) => logger.warn({ err: error }, 'Import outcome not saved'));
        return upload;
      },
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/imports/:id/stop',
      summary: 'Stop a run after its current batch',
      access: 'administrator',
      audit: 'import.stop',
      params: importUploadParamsSchema,
      reply: emptyReplySchema,
      handle: ({ params, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          const upload = await getUpload(transaction, params.id, now);
          await requestStop(transaction, upload.id);
          await writeAudit(transaction, getAuditSubject(upload));
          return {};
        }),
    }),
    defineRoute({
      method: 'GET',
      path: '/admin/api/imports/:id/refused',
      summary: 'Download the rows that the latest run refused, as CSV',
      access: 'administrator',
      audit: 'import.download',
      params: importUploadParamsSchema,
      async handle({ params, now, reply, writeAudit }) {
        const upload = await getUpload(database, params.id, now);
        if (upload.status === 'running' || !upload.progress?.counts.refused) {
          const message = 'This import is still running or has no refused rows.';
          throw new RequestError(404, 'no_refused_rows', message);
        }
        await writeAudit(database, getAuditSubject(upload));
        reply.type('text/csv; charset=utf-8');
        reply.header(
          'content-disposition',
          contentDisposition(getRefusedRowsFileName(upload.fileName)),
        );
        return createReadStream(getUploadPaths(config, upload.id).refusedRows);
      },
    }),
  ];
}
