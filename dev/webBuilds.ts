import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { execa } from 'execa';
import sirv from 'sirv';
import { resolveFromRoot } from './paths';

export const DEV_APP_DIRECTORY = resolveFromRoot('dev/app');
export const APP_BUILD_DIRECTORY = resolveFromRoot('.cache/app');
export const BACK_OFFICE_BUILD_DIRECTORY = resolveFromRoot('.cache/backoffice');

/** Keeps the Expo CLI from contacting any hosted service. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Exports the app for the browser, with the dev entry point's stand-ins. */
export async function buildBrowserApp(): Promise<void> {
  await execa('expo', ['export', '--platform', 'web', '--output-dir', APP_BUILD_DIRECTORY], {
    cwd: DEV_APP_DIRECTORY,
    env: OFFLINE_EXPO_ENVIRONMENT,
    preferLocal: true,
  });
}

export async function buildBackOffice(): Promise<void> {
  await execa('vite', ['build', '--outDir', BACK_OFFICE_BUILD_DIRECTORY, '--emptyOutDir'], {
    cwd: resolveFromRoot('backoffice'),
    preferLocal: true,
  });
}

export async function serveBrowserApp(): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(APP_BUILD_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
