import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { computeSha256 } from '../support/sampleFiles';
import { startTestServer } from '../support/testServer';
import { addUploader } from '../support/uploads';

type Uploader = Awaited<ReturnType<typeof addUploader>>;

async function assertUprightThumbnail(original: Buffer, thumbnail: Buffer) {
  const expected = (await sharp(original).metadata()).autoOrient;
  const actual = await sharp(thumbnail).metadata();
  assert.equal(actual.width > actual.height, expected.width > expected.height);
}

async function checkRoundTrip(officer: Uploader, name: string, buffer: Buffer) {
  const upload = await officer.uploadFile({ name, mimeType: 'application/octet-stream', buffer });
  assert.equal(upload.status, 200, `${name}: ${upload.body.error?.message}`);
  const { mimeType, sha256, storageUrl, thumbnailUrl } = upload.body;
  assert.equal(sha256, computeSha256(buffer));
  assert.equal(computeSha256((await officer.downloadFile(storageUrl)).buffer), sha256);
  if (thumbnailUrl) {
    await assertUprightThumbnail(buffer, (await officer.downloadFile(thumbnailUrl)).buffer);
  }
  console.log(`${name}: ${mimeType}, SHA-256 ${sha256} unchanged`);
}

const [mediaDirectory] = process.argv.slice(2);
assert.ok(mediaDirectory, 'Usage: tsx test/checks/mediaRoundTrip.ts MEDIA_DIRECTORY');
const fileNames = await readdir(mediaDirectory);
assert.notEqual(fileNames.length, 0, `${mediaDirectory} contains no files`);

const server = await startTestServer();
try {
  const officer = await addUploader(server);
  for (const fileName of fileNames) {
    await checkRoundTrip(officer, fileName, await readFile(join(mediaDirectory, fileName)));
  }
} finally {
  await server.close();
}
