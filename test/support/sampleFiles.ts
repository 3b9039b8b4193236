import { createHash, randomBytes } from 'node:crypto';
import sharp from 'sharp';

export const MEGABYTE = 1024 * 1024;

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The top half is blue and the bottom half green, so that a test can tell which way is up. */
function drawLandscape() {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
      <rect width="1200" height="400" fill="#4a90e2"/>
      <rect y="400" width="1200" height="400" fill="#3c8c3c"/>
      <circle cx="760" cy="200" r="90" fill="#ffd966"/>
    </svg>`),
  );
}

/** Decoders ignore bytes after the image, so random padding sets the size and a unique hash. */
export async function createJpeg({ name = 'scene.jpg', sizeBytes = 50_000 } = {}) {
  const image = await drawLandscape().jpeg().toBuffer();
  const buffer = Buffer.concat([image, randomBytes(sizeBytes - image.length)]);
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Stored sideways with EXIF orientation 6, as a phone camera stores it. */
export async function createRotatedJpeg() {
  const buffer = await drawLandscape()
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return { name: 'rotated.jpg', mimeType: 'image/jpeg', buffer };
}

export async function createPng({ name = 'diagram.png' } = {}) {
  return { name, mimeType: 'image/png', buffer: await drawLandscape().png().toBuffer() };
}

/** Only the `ftyp` box that identifies the format: no image can be decoded from it. */
export function createHeic({ name = 'scene.heic', brand = 'heic' } = {}) {
  const fileTypeBox = Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`, 'latin1');
  return { name, mimeType: 'image/heic', buffer: Buffer.concat([fileTypeBox, randomBytes(500)]) };
}

/** A blank one-page document, padded to `sizeBytes` with a comment that repeats `text`. */
export function createPdf({
  name = 'statement.pdf',
  sizeBytes = 2000,
  text = randomBytes(8).toString('hex'),
} = {}) {
  const header = Buffer.from('%PDF-1.4\n%');
  const objects = Buffer.from(`
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`);
  const padding = Buffer.alloc(sizeBytes - header.length - objects.length, text);
  return { name, mimeType: 'application/pdf', buffer: Buffer.concat([header, padding, objects]) };
}

export function createTextFile({ name = 'notes.txt', mimeType = 'text/plain' } = {}) {
  return { name, mimeType, buffer: Buffer.from('These are plain text notes.\n') };
}

export function createEmptyFile() {
  return { name: 'empty.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) };
}
