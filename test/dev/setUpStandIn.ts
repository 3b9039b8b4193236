import { join } from 'node:path';
import { loadFictionalAgency } from '../../dev/agency/loadFictionalAgency';
import { createDispatchProgram } from '../../dev/dispatch/commands';
import { createDispatchSystem } from '../../dev/dispatch/dispatchSystem';
import { createTemporaryDirectory } from '../support/temporaryResources';
import type { TestServer } from '../support/testServer';

/** Loads the fictional agency through a stand-in dispatch, and signs in an officer on U12. */
export async function setUpStandIn(server: TestServer) {
  const journalFile = join(await createTemporaryDirectory(), 'journal.jsonl');
  const system = createDispatchSystem(server.link, journalFile);
  await loadFictionalAgency(system, server.clock.getNow());
  const officer = await server.addSignedInUser('diaz', { unitId: 'U12' });
  return {
    system,
    journalFile,
    officer,
    listCalls: async () => (await officer.get('/calls')).body.calls,
    /** Runs `npm run dispatch -- ...args` in this process and returns its output. */
    async runCommand(...args: string[]) {
      const lines: string[] = [];
      const program = createDispatchProgram(server.link, journalFile, (line) => lines.push(line));
      await program.parseAsync(args, { from: 'user' });
      return lines.join('\n');
    },
  };
}
