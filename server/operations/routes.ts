import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { RequestError } from '../http/requestError';
import { defineRoute, type Route } from '../http/route';

const healthSchema = z.object({ status: z.string() });

export function createHealthRoutes({ database }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path: '/health',
      summary: 'Check that the process is running',
      access: 'open',
      audit: { none: 'Returns no data' },
      reply: healthSchema,
      handle: () => Promise.resolve({ status: 'ok' }),
    }),
    defineRoute({
      method: 'GET',
      path: '/ready',
      summary: 'Check that the node can reach its database',
      access: 'open',
      audit: { none: 'Returns no data' },
      reply: healthSchema,
      async handle() {
        await sql`select 1`.execute(database).catch((cause: unknown) => {
          throw new RequestError(503, 'not_ready', 'The database is unreachable', { cause });
        });
        return { status: 'ok' };
      },
    }),
  ];
}
