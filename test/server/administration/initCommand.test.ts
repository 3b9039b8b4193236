import { getAgencySettings } from '@watchlamp/server/agency/queries';
import { expect } from 'vitest';
import { runAdminCommand } from '../../support/adminCommand';
import { test } from '../../support/serverTest';

function runInitCommand(server, timeZone: string) {
  return runAdminCommand(server, ['init', '--name', 'Alder Falls', '--time-zone', timeZone]);
}

test('a second init changes the name and time zone only', async ({ server }) => {
  const previous = await getAgencySettings(server.database);

  await runInitCommand(server, 'America/Denver');

  expect(await getAgencySettings(server.database)).toEqual({
    ...previous,
    name: 'Alder Falls',
    timeZone: 'America/Denver',
    version: previous.version + 1,
  });
});

test('init refuses a time zone abbreviation, which ignores daylight saving', async ({ server }) => {
  expect(await runInitCommand(server, 'EST')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('"EST" is an abbreviation'),
  });
});
