import { randomBytes } from 'node:crypto';
import { initializeAgency } from '@watchlamp/server/agency/actions';
import { openDatabase } from '@watchlamp/server/database/open';
import type { Database, Transaction } from '@watchlamp/server/database/schema';
import { applyLinkChanges } from '@watchlamp/server/link/applyLinkChanges';
import { createLinkKey } from '@watchlamp/server/link/keys';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { startTcpProxy } from '../../support/tcpProxy';
import {
  createTemporaryDatabase,
  createTemporaryDirectory,
} from '../../support/temporaryResources';
import { BASE_LINK_CHANGES, TEST_AGENCY } from '../../support/testServer';
import { REPORT } from '../../support/uploads';
import type { RunContext } from '../runContext';
import { startNodeProcess, type NodeProcess } from './nodeProcess';
import { UNITS } from './roster';

/** At this instant, clocks in TEST_AGENCY's time zone go back from 02:00 to 01:00. */
export const DAYLIGHT_SAVING_END_MS = Date.parse('2025-11-02T09:00:00Z');
const START_TIME_MS = DAYLIGHT_SAVING_END_MS - 5 * 60_000;

/** No fault crashes PostgreSQL, so waiting for the disk under the board lock would only cost time. */
async function disableSynchronousCommit(database: Database, databaseUrl: string) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await sql`alter database ${sql.id(databaseName)} set synchronous_commit = off`.execute(database);
}

/** Two server processes on one new database and one attachments directory. */
export async function startCluster(run: RunContext) {
  const random = run.createRandom();
  const databaseUrl = await createTemporaryDatabase();
  const attachmentsDirectory = await createTemporaryDirectory();
  const sessionSecret = randomBytes(32).toString('hex');
  /** The test's own connection, which no fault touches. */
  const database = await openDatabase(databaseUrl, () => undefined);
  const nodes: NodeProcess[] = [];
  onTestFinished(async () => {
    run.abort();
    await Promise.all(nodes.map((node) => node.exit));
    await database.destroy();
  });

  let clockOffsetMs = START_TIME_MS - Date.now();
  const getNow = () => new Date(Date.now() + clockOffsetMs);

  function runTransaction<Result>(action: (transaction: Transaction) => Promise<Result>) {
    return database.transaction().execute(action);
  }

  function startNode() {
    return startNodeProcess(run, {
      DATABASE_URL: databaseUrl,
      SESSION_SECRET: sessionSecret,
      ATTACHMENTS_DIR: attachmentsDirectory,
      CLOCK_OFFSET_MS: String(clockOffsetMs),
    });
  }

  function pickNodeAddress() {
    const node = random.drawItem(nodes.filter((candidate) => candidate.isRunning())) ?? nodes[0];
    return { host: '127.0.0.1', port: node.port };
  }

  await disableSynchronousCommit(database, databaseUrl);
  const { key: linkKey } = await createLinkKey(database, 'dispatch', getNow());
  await runTransaction(async (transaction) => {
    await initializeAgency(transaction, TEST_AGENCY);
    const changes = { ...BASE_LINK_CHANGES, units: UNITS, reports: [REPORT] };
    await applyLinkChanges(transaction, changes, getNow());
  });
  nodes.push(...(await Promise.all([startNode(), startNode()])));

  return {
    nodes,
    database,
    attachmentsDirectory,
    linkKey,
    runTransaction,
    /** The true time of the run, from which a faulty clock differs. */
    getNow,
    async setNow(nowMs: number) {
      clockOffsetMs = nowMs - Date.now();
      for (const node of nodes) await node.sendCommand('setClockOffset', clockOffsetMs);
    },
    setNodeClockSkew: (node: NodeProcess, skewMs: number) =>
      node.sendCommand('setClockOffset', clockOffsetMs + skewMs),
    /** Waits for `node` to exit, then starts a new process in its place. */
    async replaceNode(node: NodeProcess) {
      await node.exit;
      nodes[nodes.indexOf(node)] = await startNode();
    },
    /** A proxy for one client that, like a load balancer, sends each connection to any node. */
    async startProxy() {
      const proxy = await startTcpProxy(pickNodeAddress);
      run.signal.addEventListener('abort', proxy.close);
      return proxy;
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
