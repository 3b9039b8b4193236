import { execa } from 'execa';
import { expect, onTestFinished } from 'vitest';
import { resolveFromRoot } from '../../dev/paths';
import type { TestServer } from './testServer';

const PROCESS_TIMEOUT_MS = 240_000;

type Environment = Record<string, string | undefined>;

/** The settings of a second node beside `server`: the same database, secret and attachments. */
export function getNodeEnvironment({ context }: TestServer) {
  const { DATABASE_URL, SESSION_SECRET, ATTACHMENTS_DIR } = context.config;
  return { DATABASE_URL, SESSION_SECRET, ATTACHMENTS_DIR, HOST: '127.0.0.1', PORT: '0' };
}

/** Runs a TypeScript entry point as a child process, which is killed when the test finishes. */
export function runEntryPoint(path: string, environment: Environment, args: string[] = []) {
  const subprocess = execa(process.execPath, ['--import', 'tsx', path, ...args], {
    cwd: resolveFromRoot(''),
    env: environment,
    reject: false,
    forceKillAfterDelay: PROCESS_TIMEOUT_MS,
  });
  onTestFinished(async () => {
    subprocess.kill();
    await subprocess;
  });
  return subprocess;
}

/** Resolves with the first match of `pattern` in the process's output. */
export async function waitForOutput(subprocess: ReturnType<typeof runEntryPoint>, pattern: RegExp) {
  let output = '';
  for (const stream of [subprocess.stdout, subprocess.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  await expect.poll(() => output, { timeout: PROCESS_TIMEOUT_MS }).toMatch(pattern);
  return pattern.exec(output)!;
}

export async function waitForServerUrl(subprocess: ReturnType<typeof runEntryPoint>) {
  return (await waitForOutput(subprocess, /Server listening at ([^"]+)"/))[1];
}

/** Starts the production entry point. */
export async function startServerProcess(environment: Environment) {
  const subprocess = runEntryPoint('server/main.ts', environment);
  return { subprocess, url: await waitForServerUrl(subprocess) };
}
