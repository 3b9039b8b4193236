import { request } from 'node:http';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { simulateFullDiskOnce } from '../../support/fullDisk';
import { createPdf, MEGABYTE, type SampleFile } from '../../support/sampleFiles';
import { test } from '../../support/serverTest';
import {
  addUploader,
  buildUploadForm,
  countStoredUploads,
  listStoredFiles,
  NO_UPLOADS,
  ONE_UPLOAD,
} from '../../support/uploads';

/** The multipart body, with its boundary in `type`. */
function encodeUpload(file: SampleFile) {
  return new Response(buildUploadForm(file)).blob();
}

/** Writes `body` with chunked encoding and leaves the request open. */
async function startUpload(serverUrl: string, token: string | undefined, body: Blob) {
  const upload = request(`${serverUrl}/attachments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': body.type },
  });
  const status = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.statusCode)).on('error', resolve);
  });
  upload.write(Buffer.from(await body.arrayBuffer()));
  return { upload, status };
}

test('a body cut off at any byte is refused and stores nothing', async ({ server }) => {
  const officer = await addUploader(server);
  const body = await encodeUpload(createPdf({ sizeBytes: 250 }));
  const completeLength = (await body.text()).trimEnd().length;

  for (let length = 1; length < completeLength; length++) {
    const reply = await officer.postBody(body.slice(0, length, body.type));
    expect(reply.status, `cut off after ${length} bytes`).toBe(400);
  }

  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});

test('a large body cut off inside the file is refused as incomplete', async ({ server }) => {
  const officer = await addUploader(server);
  const body = await encodeUpload(createPdf({ sizeBytes: 4 * MEGABYTE }));

  const reply = await officer.postBody(body.slice(0, 2 * MEGABYTE, body.type));

  expect(reply.body.error.message).toMatch(/^The upload is incomplete/);
  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});

test('a connection dropped inside the file leaves no file', async ({ server }) => {
  const officer = await addUploader(server);
  const body = await encodeUpload(createPdf({ sizeBytes: 2 * MEGABYTE }));
  const { upload } = await startUpload(
    server.url,
    officer.token,
    body.slice(0, MEGABYTE, body.type),
  );
  await expect.poll(() => listStoredFiles(server)).not.toEqual([]);

  upload.destroy();

  await expect.poll(() => countStoredUploads(server)).toEqual(NO_UPLOADS);
});

test('a body without a length is refused as soon as it passes the limit', async ({ server }) => {
  const officer = await addUploader(server);
  const body = await encodeUpload(createPdf({ sizeBytes: 27 * MEGABYTE }));

  const { status } = await startUpload(
    server.url,
    officer.token,
    body.slice(0, 26 * MEGABYTE, body.type),
  );

  expect(await status).toBe(413);
  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});

test('a part after the file is refused instead of ignored', async ({ server }) => {
  const officer = await addUploader(server);
  const form = buildUploadForm(createPdf());
  form.append('description', 'Sent too late');

  const reply = await officer.postBody(form);

  expect(reply.body.error.message).toBe('file: Must be the last part');
  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});

test('a JSON body is refused', async ({ server }) => {
  const officer = await addUploader(server);

  const reply = await officer.post('/attachments', { targetType: 'report' });

  expect(reply.body.error.message).toBe('The body must be multipart/form-data');
});

test.for(['appendFile', 'sync'] as const)(
  'a full disk at %s is reported and earlier files stay',
  async (method, { server }) => {
    const officer = await addUploader(server);
    await officer.uploadFile(createPdf());
    await simulateFullDiskOnce(method);

    const reply = await officer.uploadFile(createPdf({ sizeBytes: 5 * MEGABYTE }));

    expect(reply).toMatchObject({ status: 507, body: { error: { code: 'storage_full' } } });
    expect(await countStoredUploads(server)).toEqual(ONE_UPLOAD);
  },
);

test('a failed field action rolls back the row and removes the file', async ({ server }) => {
  const officer = await addUploader(server);
  await sql`alter table field_actions add check (false)`.execute(server.database);

  const reply = await officer.uploadFile(createPdf());

  expect(reply.status).toBe(500);
  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});
