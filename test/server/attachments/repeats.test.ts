import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createPdf, MEGABYTE } from '../../support/sampleFiles';
import { withSecondNode } from '../../support/secondNode';
import { test } from '../../support/serverTest';
import {
  addUploader,
  countStoredUploads,
  createAttachmentClient,
  ONE_UPLOAD,
} from '../../support/uploads';

const id = randomUUID();
const document = createPdf({ sizeBytes: MEGABYTE });

test('a repeated id returns the first result', async ({ server }) => {
  const officer = await addUploader(server);
  const firstReply = await officer.uploadFile(document, { id });

  const repeatReply = await officer.uploadFile(document, { id: id.toUpperCase() });

  expect(repeatReply).toEqual(firstReply);
  expect(await countStoredUploads(server)).toEqual(ONE_UPLOAD);
});

test('concurrent repeats on two nodes store one copy', async ({ server }) => {
  const officer = await addUploader(server);

  const replies = await withSecondNode(server, (secondUrl) => {
    const clients = [officer, createAttachmentClient(secondUrl, officer.token)];
    return Promise.all(
      clients.flatMap((client) =>
        Array.from({ length: 5 }, () => client.uploadFile(document, { id })),
      ),
    );
  });

  expect(replies).toEqual(Array(10).fill({ status: 200, body: replies[0]!.body }));
  expect(await countStoredUploads(server)).toEqual(ONE_UPLOAD);
});

test('a repeat returns the first result after its record is removed', async ({ server }) => {
  const officer = await addUploader(server);
  const firstReply = await officer.uploadFile(document, { id });
  await server.link.sendChanges({ removed: [{ list: 'reports', id: 'R-100' }] });

  expect(await officer.uploadFile(document, { id })).toEqual(firstReply);
});

test('a repeat with different content is refused and the first file stays', async ({ server }) => {
  const officer = await addUploader(server);
  const { body: attachment } = await officer.uploadFile(document, { id });

  const reply = await officer.uploadFile(createPdf(), { id });

  expect(reply.status).toBe(409);
  expect(reply.body.error.message).toMatch(/different file$/);
  expect((await officer.downloadFile(attachment.storageUrl)).buffer.equals(document.buffer)).toBe(
    true,
  );
  expect(await countStoredUploads(server)).toEqual(ONE_UPLOAD);
});

test('a repeat with a different target is refused', async ({ server }) => {
  const officer = await addUploader(server);
  await server.link.sendChanges({ reports: [{ number: 'R-200' }] });
  await officer.uploadFile(document, { id });

  const reply = await officer.uploadFile(document, { id, targetId: 'R-200' });

  expect(reply.status).toBe(409);
  expect(reply.body.error.message).toMatch(/different target$/);
});

test('a repeat by a different author is refused', async ({ server }) => {
  await (await addUploader(server, 'diaz')).uploadFile(document, { id });

  const reply = await (await addUploader(server, 'chen')).uploadFile(document, { id });

  expect(reply.status).toBe(409);
  expect(reply.body.error.message).toMatch(/different author$/);
});

test('the id of a refused upload can be used with another target', async ({ server }) => {
  const officer = await addUploader(server);
  await officer.uploadFile(document, { id, targetId: 'R-999' });

  await officer.uploadFile(document, { id });

  expect(await countStoredUploads(server)).toEqual(ONE_UPLOAD);
});
