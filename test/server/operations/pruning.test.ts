import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import { withSecondNode } from '../../support/secondNode';
import { test } from '../../support/serverTest';

/** A node prunes when it starts, and finishes that run before it closes. */
function runPruning(server) {
  return withSecondNode(server, async () => undefined);
}

async function listEventCallIds({ database }) {
  const events = await database.selectFrom('boardEvents').select('payload').execute();
  return events.map((event) => event.payload.call.id);
}

test('board events are pruned after an hour', async ({ server }) => {
  await server.link.sendChanges({ calls: [buildCall('old', { address: '1 Alder St' })] });
  server.clock.advanceMinutes(61);
  await server.link.sendChanges({ calls: [buildCall('recent', { address: '2 Ferry St' })] });

  await runPruning(server);

  expect(await listEventCallIds(server)).toEqual(['recent']);
});

test('sessions are pruned a month after they expire', async ({ server }) => {
  await server.addSignedInUser('old');
  server.clock.advanceMinutes(31 * 24 * 60);
  await server.addSignedInUser('recent');

  await runPruning(server);

  const sessions = await server.database.selectFrom('sessions').select('userId').execute();
  expect(sessions).toEqual([{ userId: 'recent' }]);
});

test('a pruning job that fails does not block the others', async ({ server }) => {
  await server.link.sendChanges({ calls: [buildCall('old')] });
  server.clock.advanceMinutes(61);
  await sql`drop table password_codes`.execute(server.database);

  await runPruning(server);

  expect(server.logLines.join('')).toContain('"job":"accounts"');
  expect(await listEventCallIds(server)).toEqual([]);
});
