import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { executeRun, type UploadRun } from './executeRun';

/** The only message that server/importMain.ts receives. */
export interface RunMessage {
  config: Config;
  run: UploadRun;
}

/** Parsing a large file keeps a core busy for minutes, which in this process would delay dispatches. */
export async function startRun(context: ServerContext, run: UploadRun): Promise<void> {
  const { config, importEntryPoint, shutdownSignal } = context;
  if (!importEntryPoint) return executeRun(context, run);

  const subprocess = fork(importEntryPoint, { serialization: 'advanced' });
  const stopSubprocess = (): void => void subprocess.kill();
  shutdownSignal.addEventListener('abort', stopSubprocess);
  try {
    subprocess.send({ config, run } satisfies RunMessage);
    const [exitCode, signal] = (await once(subprocess, 'exit')) as [number | null, string | null];
    if (exitCode !== 0) throw new Error(`The import process exited with ${signal ?? exitCode}`);
  } finally {
    shutdownSignal.removeEventListener('abort', stopSubprocess);
  }
}
