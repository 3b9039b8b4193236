import { setTimeout as sleep } from 'node:timers/promises';
import { execa, type ResultPromise } from 'execa';
import { resolveFromRoot } from './paths';
import { DEV_APP_DIRECTORY, OFFLINE_EXPO_ENVIRONMENT } from './webBuilds';

const POLL_INTERVAL_MS = 250;

export function startAppBundler(options: {
  port: number;
  appPort: number;
  lan: boolean;
}): ResultPromise {
  const hostOption = options.lan ? '--lan' : '--localhost';
  return execa('expo', ['start', hostOption, '--port', String(options.appPort)], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_SERVER_PORT: String(options.port) },
    stdio: ['ignore', 'inherit', 'inherit'],
    preferLocal: true,
    reject: false,
  });
}

/** Rebuilds after every edit. The server serves the output, as it does in production. */
export function startBackOfficeBundler(outputDirectory: string): ResultPromise {
  const outputOptions = ['--outDir', outputDirectory, '--emptyOutDir', '--sourcemap'];
  return execa('vite', ['build', '--watch', '--logLevel', 'error', ...outputOptions], {
    cwd: resolveFromRoot('backoffice'),
    stdio: ['ignore', 'inherit', 'inherit'],
    preferLocal: true,
    reject: false,
  });
}

export async function waitUntilServed(url: string): Promise<void> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
}
