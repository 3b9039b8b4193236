import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import {
  addOfficer,
  CALL,
  COMMENT,
  getMinute,
  getMinutesFromNow,
  listActions,
  test,
} from './support';

const PATH = '/calls/C1/comments';
const BODY = { id: randomUUID(), text: 'Rear door open', writtenAt: getMinute(30) };

test.beforeEach(async ({ server }) => {
  await server.link.sendChanges({ calls: [CALL, buildCall('C2')] });
});

test('a repeated comment is stored, audited and reported once', async ({ server, officer }) => {
  const firstReply = await officer.post(PATH, BODY);

  const secondReply = await officer.post(PATH, BODY);

  expect(firstReply.body).toMatchObject({ ...BODY, sequence: 1, authorName: 'Officer diaz' });
  expect(secondReply.body).toEqual(firstReply.body);
  expect((await officer.getDetail()).comments).toEqual([firstReply.body]);
  expect(await listActions(server)).toMatchObject([{ ...BODY, kind: 'comment', callId: 'C1' }]);
  expect(await server.listAuditEntries('call.comment')).toHaveLength(1);
});

test('a known id with another text, call or author is a conflict', async ({ server, officer }) => {
  const partner = await addOfficer(server, 'chen');
  await officer.post(PATH, BODY);

  expect((await officer.post(PATH, { ...BODY, text: 'Other' })).status).toBe(409);
  expect((await officer.post('/calls/C2/comments', BODY)).status).toBe(409);
  expect((await partner.post(PATH, BODY)).status).toBe(409);
});

test('the id of a comment from dispatch is a conflict', async ({ server, officer }) => {
  await server.link.sendChanges({ comments: [{ ...COMMENT, id: BODY.id }] });

  expect((await officer.post(PATH, BODY)).status).toBe(409);
});

test('commenting needs the addComment permission', async ({ server }) => {
  const reader = await addOfficer(server, 'lee', { permissions: [] });

  expect((await reader.post(PATH, BODY)).status).toBe(403);
});

test('a cleared call keeps a late comment', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [{ ...CALL, clearedAt: getMinute(40) }] });

  await officer.post(PATH, BODY);

  expect((await officer.getDetail()).comments).toMatchObject([BODY]);
});

test('writtenAt is never later than the arrival', async ({ officer }) => {
  const { body } = await officer.post(PATH, { ...BODY, writtenAt: getMinutesFromNow(10) });

  expect(body).toMatchObject({ id: BODY.id, writtenAt: body.createdAt });
});

test('the length limit counts code points', async ({ officer }) => {
  expect((await officer.post(PATH, { ...BODY, text: '🚓'.repeat(1001) })).status).toBe(400);
  expect((await officer.post(PATH, { ...BODY, text: '🚓'.repeat(1000) })).status).toBe(200);
});

test('a longer comment from dispatch is kept whole', async ({ server, officer }) => {
  const text = String.raw`"quoted" \u0000 🚓 <b>`.repeat(500);

  await server.link.sendChanges({ comments: [{ ...COMMENT, text }] });

  expect((await officer.getDetail()).comments).toMatchObject([{ text }]);
});

test('an echo changes nothing, even in upper case', async ({ server, officer }) => {
  await officer.post(PATH, BODY);
  const before = await officer.getDetail();
  const echo = { ...COMMENT, id: BODY.id.toUpperCase(), text: BODY.text.toUpperCase() };

  await server.link.sendChanges({ comments: [echo] });

  expect(await officer.getDetail()).toEqual(before);
});

test('an edit from dispatch keeps the sequence', async ({ server, officer }) => {
  await server.link.sendChanges({ comments: [COMMENT, { ...COMMENT, id: 'M0' }] });

  await server.link.sendChanges({ comments: [{ ...COMMENT, text: 'Correction' }] });

  expect((await officer.getDetail()).comments).toMatchObject([
    { id: 'M1', sequence: 1, text: 'Correction' },
    { id: 'M0', sequence: 2 },
  ]);
});

test('the sequence of a removed comment is not reused', async ({ server, officer }) => {
  await server.link.sendChanges({ comments: [COMMENT] });
  await server.link.sendChanges({ removed: [{ list: 'comments', id: 'M1' }] });

  await officer.post(PATH, BODY);

  expect((await officer.getDetail()).comments).toMatchObject([{ id: BODY.id, sequence: 2 }]);
});

test('a retry does not restore a comment that dispatch removed', async ({ server, officer }) => {
  await officer.post(PATH, BODY);
  await server.link.sendChanges({ removed: [{ list: 'comments', id: BODY.id }] });

  const reply = await officer.post(PATH, BODY);

  expect(reply.status).toBe(200);
  expect((await officer.getDetail()).comments).toEqual([]);
});
