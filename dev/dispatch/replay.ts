import { setTimeout as sleep } from 'node:timers/promises';
import type { LinkClient } from '../linkClient';
import { buildReplayMessages, toLinkChanges } from './replayMessages';
import { readResponseRows } from './sanFranciscoFile';

const MAX_BATCH_SIZE = 500;
const POLL_INTERVAL_MS = 50;

/** Sends the file's calls as if the first were received now, with time running `speed` times faster. */
export async function replayFile(
  link: LinkClient,
  { file, speed, printLine }: { file: string; speed: number; printLine: (line: string) => void },
): Promise<void> {
  const rows = await readResponseRows(file);
  if (rows.length === 0) throw new Error(`${file} has no rows.`);
  const firstFileTimeMs = rows.reduce(
    (earliest, row) => Math.min(earliest, row['Received DtTm']),
    Infinity,
  );
  const startTimeMs = Date.now();
  const toRealTimeMs = (fileTimeMs: number): number =>
    startTimeMs + (fileTimeMs - firstFileTimeMs) / speed;
  const messages = buildReplayMessages(rows, {
    callIdPrefix: `replay-${startTimeMs}-`,
    toInstant: (fileTimeMs) => new Date(toRealTimeMs(fileTimeMs)).toISOString(),
  });

  printLine(`Replaying ${rows.length} rows at ${speed} times real speed. Ctrl-C stops it.`);
  let sentCount = 0;
  while (sentCount < messages.length) {
    const nowMs = Date.now();
    const dueMessages = messages
      .slice(sentCount, sentCount + MAX_BATCH_SIZE)
      .filter((message) => toRealTimeMs(message.fileTimeMs) <= nowMs);
    if (dueMessages.length > 0) await link.sendChanges(toLinkChanges(dueMessages));
    else await sleep(POLL_INTERVAL_MS);
    sentCount += dueMessages.length;
  }
  printLine(`Sent ${sentCount} items.`);
}
