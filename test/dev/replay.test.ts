import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { replayFile } from '../../dev/dispatch/replay';
import { readResponseRows } from '../../dev/dispatch/sanFranciscoFile';
import { test } from '../support/serverTest';
import { createTemporaryDirectory } from '../support/temporaryResources';

const HEADER =
  'Call Number,Unit ID,Call Type,Address,Battalion,Final Priority,Call Final Disposition,' +
  'Received DtTm,Dispatch DtTm,Response DtTm,On Scene DtTm,Available DtTm';

function buildRow(callNumber, unitId, times) {
  const timeColumns = times.map((time) => time && `01/15/2021 ${time}:00 PM`);
  return [callNumber, unitId, 'Alarms', '1 Alder St', 'B01', '3', 'Fire', ...timeColumns].join(',');
}

async function writeCsv(rows) {
  const file = join(await createTemporaryDirectory(), 'calls.csv');
  await writeFile(file, [HEADER, ...rows].join('\n'));
  return file;
}

async function replayRows(server, rows) {
  await replayFile(server.link, { file: await writeCsv(rows), speed: 6000, printLine: () => {} });
  return server.addSignedInUser('diaz', { unitId: 'E1' });
}

test('a call clears when its last unit is available, on the accelerated clock', async ({
  server,
}) => {
  const officer = await replayRows(server, [
    buildRow('1', 'E2', ['01:00', '01:01', '', '', '01:30']),
    buildRow('1', 'E1', ['01:00', '01:01', '01:02', '01:05', '01:20']),
  ]);

  const [call] = (await officer.get('/me/calls')).body.calls;

  expect(Date.parse(call.clearedAt) - Date.parse(call.createdAt)).toBe((30 * 60_000) / 6000);
});

test('a unit without an available time keeps its call open', async ({ server }) => {
  const officer = await replayRows(server, [
    buildRow('1', 'E1', ['01:00', '01:01', '01:02', '01:05', '']),
    buildRow('1', 'E2', ['01:00', '01:01', '', '', '01:30']),
  ]);

  expect((await officer.get('/calls')).body.calls).toMatchObject([
    { priority: 1, units: [{ unitId: 'E1', status: 'onscene' }] },
  ]);
});

test('an unreadable time is refused with its line and column', async () => {
  const file = await writeCsv([buildRow('1', 'E1', ['01:00', '01:99', '', '', ''])]);

  await expect(readResponseRows(file)).rejects.toThrow(/line 2: .*Dispatch DtTm/);
});
