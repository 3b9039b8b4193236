import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createJpeg, createPdf, createPng, createRotatedJpeg } from '../../support/sampleFiles';
import { test } from '../../support/serverTest';
import { addUploader, createAttachmentClient } from '../../support/uploads';

const REPORT_REMOVAL = { removed: [{ list: 'reports' as const, id: 'R-100' }] };

test('a download returns the uploaded bytes, EXIF data included', async ({ server }) => {
  const officer = await addUploader(server);
  const photo = await createRotatedJpeg();
  const { body: attachment } = await officer.uploadFile(photo);

  const download = await officer.downloadFile(attachment.storageUrl);

  expect(download.buffer.equals(photo.buffer)).toBe(true);
});

test('a download is audited against its record', async ({ server }) => {
  const officer = await addUploader(server);
  const { body: attachment } = await officer.uploadFile(createPdf());

  await officer.downloadFile(attachment.storageUrl);

  expect(await server.listAuditEntries('attachment.download')).toMatchObject([
    {
      actorId: 'diaz',
      targetType: 'report',
      targetId: 'R-100',
      detail: { attachmentId: attachment.id },
    },
  ]);
});

test('download headers allow a browser only to save the file', async ({ server }) => {
  const officer = await addUploader(server);
  const fileName = '../é"\r\nSet-Cookie: a.html';
  const { body: attachment } = await officer.uploadFile(createPdf(), { fileName });

  const { headers } = await officer.downloadFile(attachment.storageUrl);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename="_____Set-Cookie_ a.html.pdf"; filename*=UTF-8''_%C3%A9___Set-Cookie_%20a.html.pdf`,
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('an unknown attachment is not found', async ({ server }) => {
  const officer = await addUploader(server);

  expect((await officer.get(`/attachments/${randomUUID()}/content`)).status).toBe(404);
});

test.for(['storageUrl', 'thumbnailUrl'])(
  'an expunged record’s %s is not served to officers',
  async (urlField, { server }) => {
    const officer = await addUploader(server);
    const { body: attachment } = await officer.uploadFile(await createJpeg());

    await server.link.sendChanges(REPORT_REMOVAL);

    expect((await officer.downloadFile(attachment[urlField])).status).toBe(404);
  },
);

test('the link can collect a file after its record is expunged', async ({ server }) => {
  const document = createPdf();
  const { body: attachment } = await (await addUploader(server)).uploadFile(document);
  await server.link.sendChanges(REPORT_REMOVAL);

  const link = createAttachmentClient(server.url, server.linkKey);
  const download = await link.downloadFile(`/link/attachments/${attachment.id}/content`);

  expect(download.buffer.equals(document.buffer)).toBe(true);
});

test('the thumbnail of a photo stored sideways is upright', async ({ server }) => {
  const officer = await addUploader(server);
  const { body: attachment } = await officer.uploadFile(await createRotatedJpeg());

  const thumbnail = await officer.downloadFile(attachment.thumbnailUrl);

  const { data, info } = await sharp(thumbnail.buffer).raw().toBuffer({ resolveWithObject: true });
  const [, topLeftGreen, topLeftBlue] = data;
  expect(info).toMatchObject({ width: 384, height: 256 });
  expect(topLeftBlue).toBeGreaterThan(topLeftGreen!);
});

test('a cached PNG thumbnail equals the first one rendered', async ({ server }) => {
  const officer = await addUploader(server);
  const { body: attachment } = await officer.uploadFile(await createPng());
  const rendered = await officer.downloadFile(attachment.thumbnailUrl);

  const cached = await officer.downloadFile(attachment.thumbnailUrl);

  expect(cached.headers.get('content-type')).toBe('image/jpeg');
  expect(cached.buffer.equals(rendered.buffer)).toBe(true);
});

test('a damaged photo is stored, and only its thumbnail is refused', async ({ server }) => {
  const officer = await addUploader(server);
  const photo = await createJpeg();
  const upload = await officer.uploadFile({ ...photo, buffer: photo.buffer.subarray(0, 40) });

  const reply = await officer.get(upload.body.thumbnailUrl);

  expect(reply.body.error.code).toBe('unreadable_image');
});
