import { execa } from 'execa';
import type { TestServer } from './testServer';

/** Runs `npm run admin` on the server's database. A nonzero exit code does not reject. */
export function runAdminCommand(server: TestServer, commandArguments: string[], input = '') {
  return execa('tsx', ['server/admin.ts', ...commandArguments], {
    input,
    env: { DATABASE_URL: server.context.config.DATABASE_URL },
    preferLocal: true,
    reject: false,
  });
}
