import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import {
  computeSha256,
  createEmptyFile,
  createHeic,
  createJpeg,
  createPdf,
  createPng,
  createTextFile,
  MEGABYTE,
  type SampleFile,
} from '../../support/sampleFiles';
import { test } from '../../support/serverTest';
import {
  addUploader,
  countStoredUploads,
  createAttachmentClient,
  listStoredFiles,
  NO_UPLOADS,
} from '../../support/uploads';

const LIMIT_BYTES = 26_214_400;

test('the reply describes the stored attachment', async ({ server }) => {
  const officer = await addUploader(server);
  const photo = await createJpeg();

  const { body } = await officer.uploadFile(photo, { description: ' Rear door\npry marks ' });

  expect(body).toEqual({
    id: expect.any(String),
    targetType: 'report',
    targetId: 'R-100',
    fileName: 'scene.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: photo.buffer.length,
    sha256: computeSha256(photo.buffer),
    description: 'Rear door\npry marks',
    storageUrl: `/attachments/${body.id}/content`,
    thumbnailUrl: `/attachments/${body.id}/thumbnail`,
    uploadState: 'done',
    createdBy: 'diaz',
    createdByName: 'Officer diaz',
    createdAt: expect.any(String),
  });
});

test('a file of exactly 25 MB is stored unchanged', async ({ server }) => {
  const officer = await addUploader(server);
  const document = createPdf({ sizeBytes: LIMIT_BYTES });

  await officer.uploadFile(document);

  const [storedPath] = await listStoredFiles(server);
  expect(computeSha256(await readFile(storedPath!))).toBe(computeSha256(document.buffer));
});

test('a record lists its attachments newest first', async ({ server }) => {
  const officer = await addUploader(server);
  await server.link.sendChanges({ persons: [{ id: 'p1', lastName: 'Okafor' }] });
  const target = { targetType: 'person', targetId: 'p1' };
  const older = await officer.uploadFile(createPdf(), target);
  server.clock.advanceMinutes(1);
  const newer = await officer.uploadFile(await createPng(), target);
  await officer.uploadFile(createPdf({ name: 'on-the-report.pdf' }));

  const reply = await officer.get('/records/person/p1');

  expect(reply.body.attachments).toEqual([newer.body, older.body]);
});

test('a report number is matched as an officer types it', async ({ server }) => {
  const officer = await addUploader(server);

  const reply = await officer.uploadFile(createPdf(), { targetId: ' r-100 ' });

  expect(reply.body.targetId).toBe('R-100');
});

test('the link receives the upload as a field action', async ({ server }) => {
  const officer = await addUploader(server);
  const { body: attachment } = await officer.uploadFile(createPdf(), { description: 'Signed' });

  const reply = await server.createClient(server.linkKey).get('/link/actions');

  expect(reply.body.actions).toEqual([
    {
      id: attachment.id,
      kind: 'attachment',
      userId: 'diaz',
      at: attachment.createdAt,
      targetType: 'report',
      targetId: 'R-100',
      fileName: 'statement.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 2000,
      sha256: attachment.sha256,
      description: 'Signed',
    },
  ]);
});

test.for(['heic', 'mif1'])(
  'HEIC bytes of brand %s named .jpeg are stored as HEIC',
  async (brand, { server }) => {
    const officer = await addUploader(server);
    const photo = { ...createHeic({ name: 'scene.jpeg', brand }), mimeType: 'image/jpeg' };

    const reply = await officer.uploadFile(photo);

    expect(reply.body).toMatchObject({ mimeType: 'image/heic', thumbnailUrl: null });
  },
);

test('the fileName field overrides the name of the file part', async ({ server }) => {
  const officer = await addUploader(server);

  const reply = await officer.uploadFile(createPdf(), { fileName: 'Declaración 100%.pdf' });

  expect(reply.body.fileName).toBe('Declaración 100%.pdf');
});

interface RefusalCase {
  title: string;
  file: SampleFile;
  fields?: Record<string, string>;
  status: number;
  message: string;
}

test.for<RefusalCase>([
  {
    title: 'one byte over 25 MB',
    file: createPdf({ sizeBytes: LIMIT_BYTES + 1 }),
    status: 413,
    message: 'The file is larger than the 25 MB limit',
  },
  {
    title: 'a 30 MB file',
    file: createPdf({ sizeBytes: 30 * MEGABYTE }),
    status: 413,
    message: 'The file is larger than the 25 MB limit',
  },
  { title: 'an empty file', file: createEmptyFile(), status: 400, message: 'The file is empty' },
  {
    title: 'a text file named .jpg',
    file: createTextFile({ name: 'scene.jpg', mimeType: 'image/jpeg' }),
    status: 415,
    message: 'The file is not a JPEG, PNG, HEIC or PDF',
  },
  {
    title: 'a large file for an unknown report',
    file: createPdf({ sizeBytes: 20 * MEGABYTE }),
    fields: { targetId: 'R-999' },
    status: 404,
    message: 'No report has the number R-999',
  },
  {
    title: 'an unknown record',
    file: createPdf(),
    fields: { targetType: 'vehicle', targetId: 'v9' },
    status: 404,
    message: 'No vehicle record has the ID v9',
  },
  {
    title: 'an id that is a path',
    file: createPdf(),
    fields: { id: '../outside' },
    status: 400,
    message: 'id: Must be a UUID',
  },
  {
    title: 'a description over the limit',
    file: createPdf(),
    fields: { description: 'x'.repeat(1001) },
    status: 400,
    message: 'description: Must be at most 1000 characters',
  },
])(
  '$title is refused by cause and stores nothing',
  async ({ file, fields, status, message }, { server }) => {
    const officer = await addUploader(server);

    const reply = await officer.uploadFile(file, fields);

    expect(reply).toMatchObject({ status, body: { error: { message } } });
    expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
  },
);

test('a user without the attach permission stores nothing', async ({ server }) => {
  await addUploader(server);
  const { token } = await server.addSignedInUser('chen', { permissions: ['addComment'] });

  const reply = await createAttachmentClient(server.url, token).uploadFile(createPdf());

  expect(reply.status).toBe(403);
  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});
