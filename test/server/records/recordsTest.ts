import { recordDetailSchema } from '@watchlamp/contract/recordDetail';
import type { SearchableType } from '@watchlamp/contract/records';
import { searchReplySchema } from '@watchlamp/contract/search';
import { test as serverTest } from '../../support/serverTest';
import type { TestServer } from '../../support/testServer';

async function createRecordsClient(server: TestServer) {
  const client = await server.addSignedInUser('diaz');

  function requestSearch(type: string, terms: Record<string, string>) {
    return client.get(`/search?${new URLSearchParams({ type, ...terms })}`);
  }

  async function searchRecords(type: SearchableType, terms: Record<string, string>) {
    return searchReplySchema.parse((await requestSearch(type, terms)).body);
  }

  return {
    get: client.get,
    requestSearch,
    searchRecords,
    /** Returns each result as "<id> <match>", in order. */
    async listMatches(type: SearchableType, terms: Record<string, string>) {
      const { results } = await searchRecords(type, terms);
      return results.map(({ id, match }) => `${id} ${match}`);
    },
    async getRecord(type: string, id: string) {
      const reply = await client.get(`/records/${type}/${encodeURIComponent(id)}`);
      return recordDetailSchema.parse(reply.body);
    },
  };
}

/** Adds `officer`, a signed-in client of the search and record routes. */
export const test = serverTest.extend<{ officer: Awaited<ReturnType<typeof createRecordsClient>> }>(
  {
    officer: async ({ server }, provide) => provide(await createRecordsClient(server)),
  },
);
