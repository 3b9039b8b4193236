import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ImportError } from '../importError';

/** Small, so that the batches being written get their next statement between chunks. */
const CHUNK_BYTES = 16 * 1024;

/** The detector's name for each supported encoding, and the decoder's. */
const SUPPORTED_ENCODINGS: Record<string, Encoding> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  cp1252: 'cp1252',
};
/** Detected only to be refused by name, since their bytes are also valid Windows-1252. */
const REFUSED_ENCODINGS = ['cp1251', 'cp932', 'cp949', 'gb18030', 'utf-32'];

export type Encoding = 'utf-8' | 'utf-16' | 'cp1252';

export interface TextChunk {
  text: string;
  bytesRead: number;
}

export async function detectEncoding(path: string): Promise<Encoding> {
  const detector = new chardet.UniversalDetector({
    includeEncodings: [...Object.keys(SUPPORTED_ENCODINGS), ...REFUSED_ENCODINGS],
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
  const supportedEncoding = encoding && SUPPORTED_ENCODINGS[encoding];
  if (supportedEncoding) return supportedEncoding;
  const cause = encoding
    ? `The file appears to use the ${encoding} encoding, which is not supported.`
    : `The file is not CSV text; it appears to be ${mimeType}.`;
  throw new ImportError('unsupported_encoding', `${cause} Save it as "CSV UTF-8" and import that.`);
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
