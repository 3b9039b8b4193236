/** Regenerates the app's icons from emblem.svg, and its assignment tone. */
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ICON_SIZE = 1024;
const EMBLEM_SIZE = 512;
const SAMPLE_RATE_HZ = 16_000;
const NOTE_FREQUENCIES_HZ = [880, 1175, 880, 1175, 1568];
const NOTE_DURATION_SECONDS = 0.17;
const FADE_SAMPLE_COUNT = 200;
const PEAK_AMPLITUDE = 26_000;

function getAssetPath(fileName: string): string {
  return fileURLToPath(new URL(`../mobile/assets/${fileName}`, import.meta.url));
}

async function renderIcon(fileName: string, svg: string, size: number): Promise<void> {
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(getAssetPath(fileName));
}

function synthesizeNote(frequencyHz: number): number[] {
  const sampleCount = Math.round(NOTE_DURATION_SECONDS * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_, index) => {
    // A note that starts or stops abruptly clicks.
    const gain = Math.min(1, index / FADE_SAMPLE_COUNT, (sampleCount - index) / FADE_SAMPLE_COUNT);
    return gain * PEAK_AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
  });
}

/** 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const encodeUint32 = (...values: number[]): Buffer =>
    Buffer.from(Uint32Array.from(values).buffer);
  const encodeUint16 = (...values: number[]): Buffer =>
    Buffer.from(Uint16Array.from(values).buffer);
  const body = Buffer.concat([
    Buffer.from('WAVEfmt '),
    encodeUint32(16),
    encodeUint16(1, 1),
    encodeUint32(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * 2),
    encodeUint16(2, 16),
    Buffer.from('data'),
    encodeUint32(data.length),
    data,
  ]);
  return Buffer.concat([Buffer.from('RIFF'), encodeUint32(body.length), body]);
}

const emblem = await readFile(getAssetPath('emblem.svg'), 'utf8');
await renderIcon('emblem.png', emblem, EMBLEM_SIZE);
// iOS rounds the corners itself, and Android crops the foreground to its middle two thirds.
await renderIcon('icon.png', emblem.replace(/ rx="\d+"/, ''), ICON_SIZE);
const foreground = emblem
  .replace(/<rect id="tile".*/, '')
  .replace('0 0 512 512', '-144 -144 800 800');
await renderIcon('adaptive-icon.png', foreground, ICON_SIZE);
await writeFile(
  getAssetPath('assignment.wav'),
  encodeWav(NOTE_FREQUENCIES_HZ.flatMap(synthesizeNote)),
);
