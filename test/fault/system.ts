import { hashPassword } from '@watchlamp/server/accounts/passwords';
import { addUser } from '@watchlamp/server/accounts/users';
import { onTestFinished } from 'vitest';
import { TEST_PASSWORD } from '../support/testServer';
import { startDispatcher } from './actors/dispatcher';
import { startLink } from './actors/link';
import { startOfficer, type Officer } from './actors/officer';
import { createOfficerWorkload, type OperationName } from './actors/officerWorkload';
import { startCluster } from './cluster/cluster';
import { USERS } from './cluster/roster';
import { createLedger } from './invariants/ledger';
import type { RunContext } from './runContext';

/** Starts the nodes, the agency's system and every phone. The apps are not signed in yet. */
export async function startSystem(run: RunContext) {
  const cluster = await startCluster(run);
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await cluster.runTransaction(async (transaction) => {
    for (const user of USERS)
      await addUser(transaction, { ...user, passwordHash }, cluster.getNow());
  });

  const link = await startLink(run, cluster);
  const dispatcher = startDispatcher(run, cluster, link);
  const officers = await Promise.all(USERS.map((user) => startOfficer(run, cluster, user)));
  onTestFinished(async () => {
    run.abort();
    await Promise.all(officers.map((officer) => officer.getApp().kill()));
  });

  const ledger = createLedger();
  const workloads = new Map(
    officers.map((officer) => [officer, createOfficerWorkload(run, officer, ledger)]),
  );
  const performOperation = (officer: Officer, name?: OperationName) =>
    workloads.get(officer)!(name);
  return { run, cluster, link, dispatcher, officers, ledger, performOperation };
}

export type System = Awaited<ReturnType<typeof startSystem>>;
