import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import axios from 'axios';
import { createNetworkTransport, type Transport } from '@/api/transport';
import { resolveFromRoot } from '../../dev/paths';
import type { HeadlessApp } from '../support/headlessApp';

const FIXTURES_DIRECTORY = resolveFromRoot('test/fixtures/releases');

export function listReleases() {
  return readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d/.test(name));
}

export function getFixturePaths(release: string) {
  const directory = join(FIXTURES_DIRECTORY, release);
  return {
    directory,
    database: join(directory, 'database.sql'),
    attachments: join(directory, 'attachments'),
    /** The server's time and credentials, and the replies that it gave. */
    server: join(directory, 'server.json'),
    /** The device's storage, and what the app held when it wrote it. */
    device: join(directory, 'device.json'),
  };
}

export function readJsonFile(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** A device stores its server's address, and the server of each test run has another port. */
export function createRedirectingTransport(serverUrl: string): Transport {
  return {
    httpAdapter: (config) => axios.getAdapter('http')({ ...config, baseURL: serverUrl }),
    openSocket: (options) => createNetworkTransport().openSocket({ ...options, serverUrl }),
  };
}

/** Everything that a signed-in app keeps across a restart. */
export function readAppState(app: HeadlessApp) {
  const { serversStore, displayStore } = app.application;
  const { sessionStore, prefsStore, readMarksStore, comments, uploads } = app.getRuntime();
  return {
    servers: serversStore.getState().servers,
    display: displayStore.getState(),
    user: sessionStore.getState().user,
    prefs: prefsStore.getState(),
    readMarks: readMarksStore.getState().marks,
    calls: app.getCalls(),
    units: app.getUnits(),
    commentDrafts: comments.draftsStore.getState().drafts,
    queuedComments: comments.lane.store.getState().items,
    uploadDrafts: uploads.draftEditor.store.getState().drafts,
    queuedUploads: uploads.lane.store.getState().items,
  };
}
