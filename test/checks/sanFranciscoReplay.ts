import assert from 'node:assert/strict';
import { chromium, expect } from '@playwright/test';
import { HEARTBEAT_INTERVAL_MS } from '@watchlamp/contract/events';
import { getChromiumLaunchOptions } from '../../dev/chromium';
import { buildReplayMessages, toLinkChanges } from '../../dev/dispatch/replayMessages';
import { readResponseRows } from '../../dev/dispatch/sanFranciscoFile';
import { resolveFromRoot } from '../../dev/paths';
import { buildBrowserApp, serveBrowserApp } from '../../dev/webBuilds';
import { createAppDriver } from '../browser/support/appDriver';
import { startTestServer } from '../support/testServer';
import { listExpectedRows, readScreenRows } from './sanFrancisco/callsScreen';
import { connectEventClient } from './sanFrancisco/eventClient';
import {
  findBusiestTime,
  getExpectedBoard,
  listSampleTimes,
  readFileCalls,
} from './sanFrancisco/expectedBoard';

const MOMENT_COUNT = 20;
const ITEMS_PER_REQUEST = 25;
const POLL_OPTIONS = { timeout: 60_000 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
/** The list renders only the rows in view, and this height puts all of them in view. */
const WHOLE_LIST_VIEWPORT = { width: 390, height: 10_000 };
const SCREENSHOT_FILE = resolveFromRoot('.cache/busiest-moment.png');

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

async function openCallsScreen(page, server) {
  await server.addUser('supervisor');
  const app = createAppDriver(page, server.url);
  await app.openApp();
  await app.addServer();
  await app.submitCredentials('supervisor');
  await app
    .getText(/^Live$/)
    .first()
    .waitFor(POLL_OPTIONS);
  return app;
}

async function checkScreen({ page, openTab }, expectedBoard) {
  // The tap keeps the app's own idle timeout from ending the session.
  await openTab('Calls');
  await page.setViewportSize(WHOLE_LIST_VIEWPORT);
  await expect
    .poll(() => readScreenRows(page), POLL_OPTIONS)
    .toEqual(listExpectedRows(expectedBoard));
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Waits for a heartbeat, which brings the app the server's time, and then for the next redraw. */
async function saveScreenshot(page) {
  await page.waitForTimeout(2 * HEARTBEAT_INTERVAL_MS);
  await page.screenshot({ path: SCREENSHOT_FILE });
  console.log(`Saved the busiest moment as ${SCREENSHOT_FILE}`);
}

if (!process.env.SKIP_BUILD?.includes('app')) await buildBrowserApp();
const appHost = await serveBrowserApp();
process.env.APP_URL = appHost.url;
const browser = await chromium.launch(getChromiumLaunchOptions());
const server = await startTestServer();
try {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
  const pageErrors = new Set<string>();
  page.on('pageerror', (error) => pageErrors.add(error.message));
  const app = await openCallsScreen(page, server);
  const eventClient = await connectEventClient(server, (instant) => Date.parse(instant) - offsetMs);
  let sentCount = 0;
  for (const [index, timeMs] of momentTimes.entries()) {
    sentCount += await sendMessages(server.link, momentTimes[index - 1] ?? -Infinity, timeMs);
    // Holding the server's clock at the busiest moment also keeps the sessions from going idle.
    server.clock.setNow(toInstant(busiestTimeMs));
    const expectedBoard = getExpectedBoard(fileCalls, timeMs);
    await expect.poll(eventClient.getBoard, POLL_OPTIONS).toEqual(expectedBoard);
    await checkScreen(app, expectedBoard);
    if (timeMs === busiestTimeMs) await saveScreenshot(page);
    const callCount = Object.keys(expectedBoard.calls).length;
    console.log(`${new Date(timeMs).toISOString()}: ${callCount} open calls match the file`);
  }
  assert.deepEqual([...pageErrors], []);
  assert.equal(sentCount, messages.length);
  console.log(`${sentCount} items accepted and ${eventClient.getRevision()} events applied`);
  eventClient.close();
} finally {
  await browser.close();
  appHost.close();
  await server.close();
}
