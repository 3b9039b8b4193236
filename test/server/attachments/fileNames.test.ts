import { getDownloadFileName, sanitizeFileName } from '@watchlamp/contract/attachmentFiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.for([
  ['IMG_0042.HEIC', 'IMG_0042.HEIC'],
  ['Declaración (2) 📷.pdf', 'Declaración (2) 📷.pdf'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['photo\u202Egpj.exe', 'photo_gpj.exe'],
  ['a\0b\uD800.png', 'a_b_.png'],
  ['..', 'attachment'],
  ['.jpg', 'attachment.jpg'],
  ['', 'attachment'],
] as const)('sanitizeFileName(%j) returns %j', ([fileName, expected]) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('every download name fits in 255 bytes', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', maxLength: 600, size: 'max' }),
    (fileName) => {
      const downloadName = getDownloadFileName(sanitizeFileName(fileName), 'image/heic');
      expect(Buffer.byteLength(downloadName)).toBeLessThanOrEqual(255);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.for([
  ['scene.JPEG', 'image/jpeg', 'scene.JPEG'],
  ['scene.heif', 'image/heic', 'scene.heif'],
  ['scene.jpeg', 'image/heic', 'scene.jpeg.heic'],
  ['page.html', 'application/pdf', 'page.html.pdf'],
] as const)('%s with %s bytes downloads as %s', ([fileName, mimeType, expected]) => {
  expect(getDownloadFileName(fileName, mimeType)).toBe(expected);
});
