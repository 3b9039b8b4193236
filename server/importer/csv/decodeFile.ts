import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { CODE_PAGES, type CodePage } from '@watchlamp/contract/import';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ImportError } from '../importError';

/** Small, so that the batches being written get their next statement between chunks. */
const CHUNK_BYTES = 16 * 1024;

const SAVE_AS_HINT = 'Save it as "CSV UTF-8" and import that.';

/** The detector's name for each encoding, and the decoder's. */
const UNICODE_ENCODINGS: Record<string, Encoding> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
};
/** Detected only to be refused by name, since their bytes are also valid Windows-1252. */
const REFUSED_ENCODINGS = ['cp1251', 'cp932', 'cp949', 'gb18030', 'utf-32'];

export type Encoding = 'utf-8' | 'utf-16' | CodePage;

export interface TextChunk {
  text: string;
  bytesRead: number;
}

/**
 * `codePage` applies only to a file that is not Unicode, so a refused-rows file loads with the
 * options of its source. The detector is offered no other Latin code page than Windows-1252,
 * because it takes many Windows-1252 lists of names for one of them.
 */
export async function detectEncoding(path: string, codePage?: CodePage): Promise<Encoding> {
  const detector = new chardet.UniversalDetector({
    includeEncodings: [...Object.keys(UNICODE_ENCODINGS), 'cp1252', ...REFUSED_ENCODINGS],
    compatNames: false,
  });
  // The detector's sample is bounded, and a large export's first accent may lie far beyond it.
  let isFirstChunk = true;
  for await (const chunk of createReadStream(path) as AsyncIterable<Buffer>) {
    if (isFirstChunk || !isAscii(chunk)) detector.feed(chunk);
    if (detector.done) break;
    isFirstChunk = false;
  }
  const { encoding, mimeType } = detector.close();
  if (!encoding) {
    const message = `The file is not CSV text; it appears to be ${mimeType}. ${SAVE_AS_HINT}`;
    throw new ImportError('not_text', message);
  }
  const supportedEncoding = UNICODE_ENCODINGS[encoding] ?? codePage;
  if (supportedEncoding) return supportedEncoding;
  if (encoding === 'cp1252') return 'windows-1252';
  throw new ImportError(
    'unsupported_encoding',
    `The file appears to use the ${encoding} encoding, which is not supported. ${SAVE_AS_HINT} ` +
      'If it uses a Latin encoding, choose that instead.',
    `--encoding takes ${CODE_PAGES.join(', ')}`,
  );
}

/** Yields the file's text with every line end as LF. An invalid byte becomes U+FFFD. */
export async function* decodeFile(path: string, encoding: Encoding): AsyncGenerator<TextChunk> {
  const decoder = iconv.getDecoder(encoding);
  const chunks: AsyncIterable<Buffer> = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  let bytesRead = 0;
  let isAfterCarriageReturn = false;
  for await (const chunk of chunks) {
    bytesRead += chunk.length;
    const decoded = decoder.write(chunk);
    const text = isAfterCarriageReturn ? decoded.replace(/^\n/, '') : decoded;
    isAfterCarriageReturn = decoded.endsWith('\r');
    yield { text: text.replace(/\r\n?/g, '\n'), bytesRead };
  }
  yield { text: decoder.end() ?? '', bytesRead };
}
