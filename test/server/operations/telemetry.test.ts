import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../support/serverTest';
import { findFreePort } from '../../support/temporaryResources';
import { startTestServer, TEST_PASSWORD } from '../../support/testServer';

/** Sends private values by every kind of request, and returns them. */
async function sendPrivateValues(server) {
  const officer = await server.addSignedInUser('quintero');
  await server.link.sendChanges({ persons: [{ id: 'person-zabriskie', lastName: 'zabriskie' }] });
  await server.createClient(server.linkKey).post('/link/changes', { zabriskie: [] });
  await officer.get('/search?type=person&lastName=zabriskie');
  await officer.get('/records/person/person-zabriskie');
  await officer.get('/unknown/zabriskie');
  await officer.get('/records/person/zabriskie%E0');
  await server.createClient('zabriskie').get('/prefs');
  return ['quintero', 'zabriskie', TEST_PASSWORD, officer.token, server.linkKey];
}

test('logs name the route and hold no name, search term or credential', async ({ server }) => {
  const privateValues = await sendPrivateValues(server);

  const log = server.logLines.join('');

  expect(log).toContain('"route":"/search"');
  for (const value of privateValues) expect(log).not.toContain(value);
});

test('a database error is logged without the row that caused it', async ({ server }) => {
  await sql`alter table zones add check (id <> 'C')`.execute(server.database);

  await server
    .createClient(server.linkKey)
    .post('/link/changes', { zones: [{ id: 'C', name: 'zabriskie' }] });

  const log = server.logLines.join('');
  expect(log).toContain('"table":"zones"');
  expect(log).not.toContain('zabriskie');
});

test('metrics name the route and hold no name, search term or credential', async () => {
  const metricsPort = await findFreePort();
  const server = await startTestServer({ environment: { METRICS_PORT: metricsPort } });
  onTestFinished(() => server.close());
  const privateValues = await sendPrivateValues(server);

  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

  expect(metrics).toContain('_seconds_count{method="GET",route="/search",status="200"} 1');
  expect(metrics).toMatch(/^watchlamp_link_last_heard_timestamp_seconds [1-9]/m);
  for (const value of privateValues) expect(metrics).not.toContain(value);
});

test('the API port serves no metrics', async ({ server }) => {
  expect((await server.createClient().get('/metrics')).status).toBe(404);
});
