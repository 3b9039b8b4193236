import assert from 'node:assert/strict';
import { expect } from '@playwright/test';
import { buildReplayMessages, toLinkChanges } from '../../dev/dispatch/replayMessages';
import { readResponseRows } from '../../dev/dispatch/sanFranciscoFile';
import { startTestServer } from '../support/testServer';
import { connectEventClient } from './sanFrancisco/eventClient';
import {
  findBusiestTime,
  getExpectedBoard,
  listSampleTimes,
  readFileCalls,
} from './sanFrancisco/expectedBoard';

const MOMENT_COUNT = 20;
const ITEMS_PER_REQUEST = 25;
const POLL_OPTIONS = { timeout: 120_000 };

const [file] = process.argv.slice(2);
assert.ok(file, 'Usage: tsx test/checks/sanFranciscoReplay.ts FILE');

const fileCalls = readFileCalls(file);
const busiestTimeMs = findBusiestTime(fileCalls);
const momentTimes = [busiestTimeMs, ...listSampleTimes(fileCalls, MOMENT_COUNT - 1)].sort(
  (left, right) => left - right,
);

// All times shift so that the busiest moment is now, which gives its screenshot true ages and timers.
const offsetMs = Date.now() - busiestTimeMs;
const toInstant = (fileTimeMs: number) => new Date(fileTimeMs + offsetMs).toISOString();
const messages = buildReplayMessages(await readResponseRows(file), { callIdPrefix: '', toInstant });

/** A refusal rejects, and so fails the check. */
async function sendMessages(link, afterTimeMs: number, untilTimeMs: number) {
  const dueMessages = messages.filter(
    ({ fileTimeMs }) => fileTimeMs > afterTimeMs && fileTimeMs <= untilTimeMs,
  );
  for (let index = 0; index < dueMessages.length; index += ITEMS_PER_REQUEST) {
    await link.sendChanges(toLinkChanges(dueMessages.slice(index, index + ITEMS_PER_REQUEST)));
  }
  return dueMessages.length;
}

const server = await startTestServer();
try {
  const eventClient = await connectEventClient(server, (instant) => Date.parse(instant) - offsetMs);
  let sentCount = 0;
  for (const [index, timeMs] of momentTimes.entries()) {
    sentCount += await sendMessages(server.link, momentTimes[index - 1] ?? -Infinity, timeMs);
    // Holding the server's clock at the busiest moment also keeps the sessions from going idle.
    server.clock.setNow(toInstant(busiestTimeMs));
    const expectedBoard = getExpectedBoard(fileCalls, timeMs);
    await expect.poll(eventClient.getBoard, POLL_OPTIONS).toEqual(expectedBoard);
    const callCount = Object.keys(expectedBoard.calls).length;
    console.log(`${new Date(timeMs).toISOString()}: ${callCount} open calls match the file`);
  }
  assert.equal(sentCount, messages.length);
  console.log(`${sentCount} items accepted and ${eventClient.getRevision()} events applied`);
  eventClient.close();
} finally {
  await server.close();
}
