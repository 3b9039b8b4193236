import { initializeAgency } from '@watchlamp/server/agency/actions';
import { loadFictionalAgency } from '../../../dev/agency/loadFictionalAgency';
import { FICTIONAL_AGENCY } from '../../../dev/agency/lookups';
import { addTestLogins } from '../../../dev/agency/testLogins';
import type { TestServer } from '../../support/testServer';

/** Gives a test server the agency and the logins of `npm run dev`. */
export async function seedFictionalAgency({ database, clock, link }: TestServer) {
  await database.transaction().execute(async (transaction) => {
    await initializeAgency(transaction, FICTIONAL_AGENCY);
    await addTestLogins(transaction, clock.getNow());
  });
  await loadFictionalAgency(link, clock.getNow());
}
