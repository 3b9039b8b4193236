import { expect } from 'vitest';
import { buildIncident } from '../../support/recordItems';
import { test } from './recordsTest';

test('an incident is found by its number, before longer numbers', async ({ server, officer }) => {
  await server.link.sendChanges({ incidents: ['12', '123', '7'].map((id) => buildIncident(id)) });

  expect(await officer.listMatches('incident', { number: '24 12' })).toEqual([
    '12 exact',
    '123 partial',
  ]);
});

test('an incident is found by the number of its report', async ({ server, officer }) => {
  await server.link.sendChanges({
    incidents: [buildIncident('I1'), buildIncident('I2')],
    reports: [{ number: 'R-100', incidentId: 'I2' }],
  });

  expect(await officer.listMatches('incident', { number: 'r100' })).toEqual(['I2 exact']);
});

test('dates are whole days in the agency’s time zone, newest first', async ({
  server,
  officer,
}) => {
  // Daylight saving ends on this day in Los Angeles, so it has 25 hours.
  await server.link.sendChanges({
    incidents: [
      buildIncident('before', { occurredAt: '2024-11-02T23:59:59-07:00' }),
      buildIncident('first', { occurredAt: '2024-11-03T00:00:00-07:00' }),
      buildIncident('last', { occurredAt: '2024-11-03T23:59:59-08:00' }),
      buildIncident('after', { occurredAt: '2024-11-04T00:00:00-08:00' }),
    ],
  });

  const terms = { from: '2024-11-03', to: '2024-11-03' };
  expect(await officer.listMatches('incident', terms)).toEqual(['last exact', 'first exact']);
});

test('a date range may be open at one end', async ({ server, officer }) => {
  await server.link.sendChanges({
    incidents: [
      buildIncident('old', { occurredAt: '2020-06-01T12:00:00Z' }),
      buildIncident('new', { occurredAt: '2024-06-01T12:00:00Z' }),
    ],
  });

  expect(await officer.listMatches('incident', { from: '2022-01-01' })).toEqual(['new exact']);
  expect(await officer.listMatches('incident', { to: '2022-01-01' })).toEqual(['old exact']);
});
