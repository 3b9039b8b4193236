import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { resolveFromRoot } from '../../../dev/paths';
import { assertNoRestrictedData } from '../invariants/restrictedData';
import type { RunContext } from '../runContext';
import type { NodeCommands } from './nodeMain';

const REPORTED_LOG_LINE_COUNT = 20;

/** Starts a server process and checks every line that it logs. It is killed when the run ends. */
export async function startNodeProcess(run: RunContext, environment: Record<string, string>) {
  const subprocess = execa(
    process.execPath,
    ['--import', 'tsx', 'test/fault/cluster/nodeMain.ts'],
    {
      cwd: resolveFromRoot(''),
      env: environment,
      ipc: true,
      all: true,
      buffer: false,
      reject: false,
      cancelSignal: run.signal,
      killSignal: 'SIGKILL',
    },
  );

  const exit = run.startTask(async () => {
    let lastLines: string[] = [];
    for await (const line of createInterface(subprocess.all)) {
      assertNoRestrictedData(line, [], 'A server log');
      lastLines = [...lastLines, line].slice(-REPORTED_LOG_LINE_COUNT);
    }
    const { signal } = await subprocess;
    if (signal !== 'SIGKILL') throw new Error(`A node crashed:\n${lastLines.join('\n')}`);
  });
  const url = await subprocess.getOneMessage().catch(async () => {
    await exit;
    throw run.signal.reason;
  });

  return {
    url: String(url),
    port: Number(new URL(String(url)).port),
    exit,
    isRunning: () => subprocess.connected,
    kill: () => subprocess.kill('SIGKILL'),
    /** Resolves once the node has carried out the command. Send one at a time. */
    async sendCommand<Name extends keyof NodeCommands>(
      name: Name,
      ...[argument]: Parameters<NodeCommands[Name]>
    ) {
      // These reject only if the process has ended, and `exit` reports an unexpected end.
      await Promise.allSettled([
        subprocess.getOneMessage(),
        subprocess.sendMessage({ name, argument }),
      ]);
    },
  };
}

export type NodeProcess = Awaited<ReturnType<typeof startNodeProcess>>;
