import { expect } from 'vitest';
import { buildWarning } from '../../support/recordItems';
import { test } from '../../support/serverTest';

const FIRST = '2020-01-01T10:00:00Z';
const SECOND = '2020-01-01T11:00:00Z';
const THIRD = '2020-01-01T12:00:00Z';

function upsertLabel(server, label, updatedAt?) {
  return server.link.sendChanges({ dispositions: [{ code: 'ARR', label, updatedAt }] });
}

function removeLabel(server, updatedAt?) {
  return server.link.sendChanges({ removed: [{ list: 'dispositions', id: 'ARR', updatedAt }] });
}

async function getLabel({ database }) {
  const query = database.selectFrom('dispositions').select('label').where('code', '=', 'ARR');
  return (await query.executeTakeFirst())?.label;
}

test('the reply counts an item as added, changed or unchanged', async ({ server }) => {
  expect(await upsertLabel(server, 'old')).toEqual({ added: 1, changed: 0, unchanged: 0 });
  expect(await upsertLabel(server, 'new')).toEqual({ added: 0, changed: 1, unchanged: 0 });
  expect(await upsertLabel(server, 'new')).toEqual({ added: 0, changed: 0, unchanged: 1 });
});

test('an older item is ignored', async ({ server }) => {
  await upsertLabel(server, 'new', SECOND);
  await upsertLabel(server, 'old', FIRST);

  expect(await getLabel(server)).toBe('new');
});

test('an unchanged repeat still blocks an item from before it', async ({ server }) => {
  await upsertLabel(server, 'current', FIRST);
  await upsertLabel(server, 'current', THIRD);
  await upsertLabel(server, 'delayed', SECOND);

  expect(await getLabel(server)).toBe('current');
});

test('within one request the latest instant wins, whatever its offset', async ({ server }) => {
  await server.link.sendChanges({
    dispositions: [
      { code: 'ARR', label: 'new', updatedAt: '2020-01-01T05:00:00-08:00' },
      { code: 'ARR', label: 'old', updatedAt: THIRD },
    ],
  });

  expect(await getLabel(server)).toBe('new');
});

test('of concurrent requests the latest updatedAt wins', async ({ server }) => {
  const minutes = [14, 19, 11, 17, 12, 18, 10, 15];

  await Promise.all(
    minutes.map((minute) => upsertLabel(server, `minute ${minute}`, `2020-01-01T10:${minute}:00Z`)),
  );

  expect(await getLabel(server)).toBe('minute 19');
});

test('an older item does not restore a removed one', async ({ server }) => {
  await upsertLabel(server, 'old', FIRST);
  await removeLabel(server, THIRD);
  await upsertLabel(server, 'delayed', SECOND);

  expect(await getLabel(server)).toBeUndefined();
});

test('a removal that overtakes its item blocks the item', async ({ server }) => {
  await removeLabel(server, SECOND);
  await upsertLabel(server, 'delayed', FIRST);

  expect(await getLabel(server)).toBeUndefined();
});

test('an older removal is ignored', async ({ server }) => {
  await upsertLabel(server, 'new', SECOND);
  await removeLabel(server, FIRST);

  expect(await getLabel(server)).toBe('new');
});

test('a newer item restores a removed one', async ({ server }) => {
  await removeLabel(server, FIRST);
  await upsertLabel(server, 'new', SECOND);

  expect(await getLabel(server)).toBe('new');
});

test('an item and its removal in one request are refused without updatedAt', async ({ server }) => {
  const warrant = buildWarning(['person', 'P1']);

  const reply = await server.createClient(server.linkKey).post('/link/changes', {
    removed: [{ list: 'warnings', id: warrant.id }],
    warnings: [{ ...warrant, id: 'other' }, warrant],
  });

  expect(reply.status).toBe(400);
  expect(reply.body.error.message).toMatch(/^warnings\[1\]\.updatedAt: removed\[0\] /);
});

test('a list with another key field is refused likewise', async ({ server }) => {
  const sending = server.link.sendChanges({
    dispositions: [{ code: 'ARR', label: 'new' }],
    removed: [{ list: 'dispositions', id: 'ARR' }],
  });

  await expect(sending).rejects.toThrow('dispositions[0].updatedAt');
});

test('a removal of the same id from another list is accepted', async ({ server }) => {
  await server.link.sendChanges({
    dispositions: [{ code: 'ARR', label: 'new' }],
    removed: [{ list: 'zones', id: 'ARR' }],
  });

  expect(await getLabel(server)).toBe('new');
});

test.for([
  [FIRST, 'new'],
  [THIRD, undefined],
])('updatedAt orders an item and its removal at %s', async ([updatedAt, expected], { server }) => {
  await server.link.sendChanges({
    dispositions: [{ code: 'ARR', label: 'new', updatedAt: SECOND }],
    removed: [{ list: 'dispositions', id: 'ARR', updatedAt }],
  });

  expect(await getLabel(server)).toBe(expected);
});

test('an older system report is ignored', async ({ server }) => {
  await server.link.sendChanges({
    system: { release: '6.2', mobileLicensed: false, updatedAt: FIRST },
  });

  const { body } = await server.createClient().get('/server/info');

  expect(body).toMatchObject({ release: '2020.2.2', mobileLicensed: true });
});
