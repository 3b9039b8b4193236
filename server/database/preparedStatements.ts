import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the memory of each connection. Statements past the limit are planned on every run. */
export const MAX_PREPARED_STATEMENT_COUNT = 300;

/** Names each statement, so that pg prepares it on its first use on a connection. */
export function prepareStatements(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!nameByText.has(text) && nameByText.size < MAX_PREPARED_STATEMENT_COUNT) {
      nameByText.set(text, `statement_${nameByText.size}`);
    }
    return nameByText.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: getStatementName(text), text, values });
      return {
        // The other overload takes a cursor, which the dialect is not configured to create.
        query: query as unknown as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}
