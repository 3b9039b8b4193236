import { randomUUID } from 'node:crypto';
import {
  importOptionsSchema,
  importPreviewSchema,
  importUploadListSchema,
  importUploadParamsSchema,
  importUploadQuerySchema,
  importUploadSchema,
} from '@watchlamp/contract/import';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import type { ServerContext } from '../../context';
import { describeMultipartBody } from '../../http/openApi';
import { defineRoute, type Route } from '../../http/route';
import { getAuditSubject } from '../auditSubject';
import { addUpload, assertUploadReadable, deleteUpload, planUpload } from './actions';
import { deleteUploadFiles, getUploadPaths, saveUploadedFile } from './files';
import { buildPreview } from './preview';
import { getUpload, listUploads } from './queries';

export function createUploadRoutes(context: ServerContext): Route[] {
  const { database, config } = context;
  return [
    defineRoute({
      method: 'POST',
      path: '/admin/api/imports',
      summary: 'Upload a CSV file for import, as the only part of a multipart body',
      access: 'administrator',
      audit: 'import.upload',
      query: importUploadQuerySchema,
      reply: importUploadSchema,
      fastifyOptions: describeMultipartBody(),
      async handle({ query: { kind }, caller, request, now, writeAudit }) {
        const id = randomUUID();
        try {
          const file = await saveUploadedFile(request, getUploadPaths(config, id));
          const upload = { id, kind, ...file, createdBy: caller.user.id };
          await assertUploadReadable(context, upload);
          await database.transaction().execute(async (transaction) => {
            await addUpload(transaction, upload, now);
            await writeAudit(transaction, getAuditSubject(upload));
          });
        } catch (error) {
          await deleteUploadFiles(config, id);
          throw error;
        }
        return getUpload(database, id, now);
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/admin/api/imports',
      summary: 'List recent uploads',
      access: 'administrator',
      audit: { none: 'Polled while an import runs; uploads and runs are audited' },
      reply: importUploadListSchema,
      handle: async ({ now }) => ({ uploads: await listUploads(database, now) }),
    }),
    defineRoute({
      method: 'GET',
      path: '/admin/api/imports/:id',
      summary: 'Get an upload with the progress or result of its latest run',
      access: 'administrator',
      audit: { none: 'Polled while an import runs; uploads and runs are audited' },
      params: importUploadParamsSchema,
      reply: importUploadSchema,
      handle: ({ params, now }) => getUpload(database, params.id, now),
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/imports/:id/preview',
      summary: 'Match an upload’s columns and read its first rows',
      access: 'administrator',
      audit: 'import.preview',
      params: importUploadParamsSchema,
      body: importOptionsSchema,
      reply: importPreviewSchema,
      async handle({ params, body, now, writeAudit }) {
        const upload = await getUpload(database, params.id, now);
        const preview = await buildPreview(database, await planUpload(context, upload, body));
        await writeAudit(database, getAuditSubject(upload));
        return preview;
      },
    }),
    defineRoute({
      method: 'DELETE',
      path: '/admin/api/imports/:id',
      summary: 'Delete an upload’s files; imported rows stay',
      access: 'administrator',
      audit: 'import.discard',
      params: importUploadParamsSchema,
      reply: emptyReplySchema,
      async handle({ params, now, writeAudit }) {
        const upload = await getUpload(database, params.id, now);
        await database.transaction().execute(async (transaction) => {
          await deleteUpload(transaction, upload.id, now);
          await writeAudit(transaction, getAuditSubject(upload));
        });
        await deleteUploadFiles(config, upload.id);
        return {};
      },
    }),
  ];
}
