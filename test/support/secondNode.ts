import { createServer } from '@watchlamp/server/createServer';
import type { TestServer } from './testServer';

/** Runs `action` against another node on the database and the clock of `server`. */
export async function withSecondNode<Result>(
  server: TestServer,
  action: (url: string) => Promise<Result>,
) {
  const { config, clock, logger, mailer } = server.context;
  const { http } = await createServer({ config, clock, logger, mailer, backOfficeDirectory: null });
  try {
    return await action(await http.listen({ host: '127.0.0.1', port: 0 }));
  } finally {
    await http.close();
  }
}
