import { MAX_LINK_ITEM_COUNT } from '@watchlamp/contract/link/changes';
import { getLinkLastHeardAt } from '@watchlamp/server/link/keys';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import { test } from '../../support/serverTest';

const PERSON = { id: 'p1', lastName: 'Voss' };

function postChanges(server, body) {
  return server.createClient(server.linkKey).post('/link/changes', body);
}

async function postRawBody(server, body, contentType = 'application/json') {
  const response = await fetch(`${server.url}/link/changes`, {
    method: 'POST',
    headers: { authorization: `Bearer ${server.linkKey}`, 'content-type': contentType },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function buildZones(count) {
  return Array.from({ length: count }, (_, index) => ({ id: `z${index}`, name: `Zone ${index}` }));
}

function listPersons(server) {
  return server.database.selectFrom('persons').select('id').execute();
}

test('an invalid item is refused with its list, index and field', async ({ server }) => {
  const reply = await postChanges(server, {
    calls: [buildCall('c1'), buildCall('c2', { priority: 9 })],
  });

  expect(reply.status).toBe(400);
  expect(reply.body.error.message).toMatch(/^calls\[1\]\.priority: /);
});

test('one invalid item keeps the valid items of the request out', async ({ server }) => {
  await postChanges(server, { persons: [PERSON], zones: [{ id: 'C' }] });

  expect(await listPersons(server)).toEqual([]);
});

test('a database failure in a later list rolls back the earlier lists', async ({ server }) => {
  await sql`alter table zones add check (id <> 'C')`.execute(server.database);

  const reply = await postChanges(server, {
    persons: [PERSON],
    zones: [{ id: 'C', name: 'Zone C' }],
  });

  expect(reply.status).toBe(500);
  expect(await listPersons(server)).toEqual([]);
});

test('a misspelled list is refused by name', async ({ server }) => {
  const reply = await postChanges(server, { warrants: [] });

  expect(reply.status).toBe(400);
  expect(reply.body.error.message).toContain('"warrants"');
});

test('a request at the item limit is applied', async ({ server }) => {
  const counts = await server.link.sendChanges({ zones: buildZones(MAX_LINK_ITEM_COUNT) });

  expect(counts.added).toBe(MAX_LINK_ITEM_COUNT);
});

test('the item limit counts all lists together', async ({ server }) => {
  const reply = await postChanges(server, {
    zones: buildZones(MAX_LINK_ITEM_COUNT),
    persons: [PERSON],
  });

  expect(reply.status).toBe(413);
  expect(reply.body.error.message).toBe('The request has 5001 items; the limit is 5000');
});

test('a body with a byte-order mark is applied', async ({ server }) => {
  const reply = await postRawBody(server, `\uFEFF${JSON.stringify({ persons: [PERSON] })}`);

  expect(reply.body.added).toBe(1);
});

test('a body that is not UTF-8 is refused with that cause', async ({ server }) => {
  const json = JSON.stringify({ persons: [{ id: 'p1', lastName: 'Muñoz' }] });

  const reply = await postRawBody(server, Buffer.from(json, 'latin1'));

  expect([reply.status, reply.body.error.message]).toEqual([400, 'The request body is not UTF-8']);
});

test('truncated JSON is refused with that cause', async ({ server }) => {
  const reply = await postRawBody(server, '{"persons": [');

  expect(reply.status).toBe(400);
  expect(reply.body.error.message).toContain('not valid JSON');
});

test('a wrong content type is refused with the expected one', async ({ server }) => {
  const reply = await postRawBody(server, '{}', 'application/x-www-form-urlencoded');

  expect(reply.status).toBe(415);
  expect(reply.body.error.message).toContain('application/json');
});

test('a change is audited, and its repeat and a keep-alive are not', async ({ server }) => {
  const initialCount = (await server.listAuditEntries('link.changes')).length;

  for (const changes of [{ persons: [PERSON] }, { persons: [PERSON] }, {}]) {
    await server.link.sendChanges(changes);
  }

  expect((await server.listAuditEntries('link.changes')).slice(initialCount)).toMatchObject([
    { actorType: 'link', actorId: 'test', detail: { lists: ['persons'], added: 1 } },
  ]);
});

test.for([
  ['a keep-alive', {}, '2040-01-01T00'],
  ['a refused request', { warrants: [] }, '2040-01-01T00'],
  ['a request after the clock was set back', {}, '2020-01-01T00'],
])('%s updates the time that the link was last heard', async ([, body, hour], { server }) => {
  server.clock.setNow(`${hour}:00:00Z`);

  await postChanges(server, body);

  expect(await getLinkLastHeardAt(server.database)).toContain(hour);
});
