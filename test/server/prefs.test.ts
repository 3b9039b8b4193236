import { expect } from 'vitest';
import { test } from '../support/serverTest';

const PREFS = { zoneIds: ['B'], unitIds: ['U12'], onlyMyCalls: true, autoScroll: false };

test('a new user has no filters and auto-scroll on', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  expect((await officer.get('/prefs')).body).toEqual({
    userId: 'diaz',
    zoneIds: [],
    unitIds: [],
    onlyMyCalls: false,
    autoScroll: true,
  });
});

test('saved prefs are returned in the next session', async ({ server }) => {
  await (await server.addSignedInUser('diaz')).put('/prefs', PREFS);

  const nextSession = await server.signIn('diaz');

  expect((await nextSession.get('/prefs')).body).toEqual({ userId: 'diaz', ...PREFS });
});

test('a userId in the body cannot overwrite another user’s prefs', async ({ server }) => {
  const diaz = await server.addSignedInUser('diaz');
  const chen = await server.addSignedInUser('chen');

  await diaz.put('/prefs', { ...PREFS, userId: 'chen' });

  expect((await chen.get('/prefs')).body.zoneIds).toEqual([]);
});

test('a field of the wrong type is refused by name', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  const reply = await officer.put('/prefs', { ...PREFS, zoneIds: ['A', 7] });

  expect(reply.status).toBe(400);
  expect(reply.body.error.message).toMatch(/^zoneIds\[1\]: /);
});
