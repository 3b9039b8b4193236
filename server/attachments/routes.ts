import {
  attachmentIdSchema,
  attachmentSchema,
  uploadFieldsSchema,
} from '@watchlamp/contract/attachments';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { pauseDuringDispatches } from '../dispatchPriority';
import { describeMultipartBody } from '../http/openApi';
import { defineRoute, type Route } from '../http/route';
import { addAttachment } from './actions';
import {
  getAuditedLinkAttachment,
  getAuditedOfficerAttachment,
  setDownloadHeaders,
  streamContent,
} from './downloads';
import { getThumbnail } from './thumbnails';
import { discardUnreadBody, readUpload } from './uploadRequest';

const attachmentParamsSchema = z.object({ id: attachmentIdSchema });

export function createAttachmentRoutes(context: ServerContext): Route[] {
  const { config, database } = context;
  return [
    defineRoute({
      method: 'POST',
      path: '/attachments',
      summary: 'Upload a file as multipart: id, targetType, targetId, description, then file',
      access: 'officer',
      permission: 'attach',
      audit: 'attachment.add',
      reply: attachmentSchema,
      fastifyOptions: describeMultipartBody(uploadFieldsSchema.shape),
      async handle({ caller, request, writeAudit }) {
        try {
          const upload = await readUpload(request);
          upload.chunks = pauseDuringDispatches(upload.chunks, context.dispatchPriority);
          return await addAttachment(context, { upload, user: caller.user, writeAudit });
        } finally {
          discardUnreadBody(request);
        }
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/attachments/:id/content',
      summary: 'Download an attachment, byte for byte',
      access: 'officer',
      audit: 'attachment.download',
      params: attachmentParamsSchema,
      async handle({ params, reply, writeAudit }) {
        const row = await getAuditedOfficerAttachment(database, params.id, writeAudit);
        return streamContent(config.ATTACHMENTS_DIR, row, reply);
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/attachments/:id/thumbnail',
      summary: 'Get a small upright JPEG of a JPEG or PNG attachment',
      access: 'officer',
      audit: 'attachment.thumbnail',
      params: attachmentParamsSchema,
      async handle({ params, reply, writeAudit }) {
        const row = await getAuditedOfficerAttachment(database, params.id, writeAudit);
        const thumbnail = await getThumbnail(context, row);
        setDownloadHeaders(reply, { fileName: row.fileName, mimeType: 'image/jpeg' });
        return thumbnail;
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/link/attachments/:id/content',
      summary: 'Download an attachment that a field action announced',
      access: 'link',
      audit: 'attachment.download',
      params: attachmentParamsSchema,
      async handle({ params, reply, writeAudit }) {
        const row = await getAuditedLinkAttachment(database, params.id, writeAudit);
        return streamContent(config.ATTACHMENTS_DIR, row, reply);
      },
    }),
  ];
}
