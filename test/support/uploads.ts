import { randomUUID } from 'node:crypto';
import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { SampleFile } from './sampleFiles';
import type { TestServer } from './testServer';

export const REPORT = { number: 'R-100', title: 'Burglary at 12 N Main St' };

export function buildUploadForm(file: SampleFile, fields: Record<string, string> = {}) {
  const form = new FormData();
  const defaults = { id: randomUUID(), targetType: 'report', targetId: REPORT.number };
  for (const [name, value] of Object.entries({ ...defaults, ...fields })) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(file.buffer)], { type: file.mimeType }), file.name);
  return form;
}

export function createAttachmentClient(serverUrl: string, token: string | undefined) {
  const headers = { authorization: `Bearer ${token}` };

  async function postBody(body: FormData | Blob) {
    const response = await fetch(`${serverUrl}/attachments`, { method: 'POST', headers, body });
    return { status: response.status, body: JSON.parse(await response.text()) };
  }

  return {
    token,
    postBody,
    uploadFile: (file: SampleFile, fields?: Record<string, string>) =>
      postBody(buildUploadForm(file, fields)),
    async downloadFile(path: string) {
      const response = await fetch(serverUrl + path, { headers });
      const buffer = Buffer.from(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, buffer };
    },
  };
}

/** Adds REPORT and a signed-in user who may attach to it. */
export async function addUploader(server: TestServer, userId = 'diaz') {
  await server.link.sendChanges({ reports: [REPORT] });
  const officer = await server.addSignedInUser(userId);
  return { ...officer, ...createAttachmentClient(server.url, officer.token) };
}

export function listAttachmentRows(server: TestServer) {
  return server.database.selectFrom('attachments').selectAll().orderBy('createdAt').execute();
}

/** Every file under ATTACHMENTS_DIR, pending markers included. */
export async function listStoredFiles(server: TestServer) {
  const directory = server.context.config.ATTACHMENTS_DIR;
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((file) => join(file.parentPath, file.name));
}

export async function backdateStoredFiles(server: TestServer, minutes: number) {
  const time = new Date(Date.now() - minutes * 60_000);
  for (const path of await listStoredFiles(server)) await utimes(path, time, time);
}

/** Everything that an upload leaves on the server, counted. */
export async function countStoredUploads(server: TestServer) {
  const files = await listStoredFiles(server);
  const fieldActions = await server.database.selectFrom('fieldActions').select('action').execute();
  return {
    rowCount: (await listAttachmentRows(server)).length,
    fileCount: files.filter((path) => !path.endsWith('.thumbnail')).length,
    actionCount: fieldActions.filter(({ action }) => action.kind === 'attachment').length,
    auditRowCount: (await server.listAuditEntries('attachment.add')).length,
  };
}

export const NO_UPLOADS = { rowCount: 0, fileCount: 0, actionCount: 0, auditRowCount: 0 };
export const ONE_UPLOAD = { rowCount: 1, fileCount: 1, actionCount: 1, auditRowCount: 1 };
