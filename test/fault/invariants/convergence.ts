import { expect } from 'vitest';
import { createHttpClient } from '../../support/httpClient';
import type { Officer } from '../actors/officer';
import { ignoreExpectedFailure, retryFailedItems } from '../actors/officerWorkload';
import type { System } from '../system';
import { indexById } from './clientMonitor';

/** Only catches a hang. It exceeds the sum of the outbox's retry delays and its stall timeout. */
const CONVERGENCE_TIMEOUT_MS = 5 * 60_000;

/** A user signs in again and taps Retry. Nobody refreshes: the board must recover by itself. */
async function resumeWork(officer: Officer) {
  const runtime = officer.findRuntime();
  if (runtime) retryFailedItems(runtime);
  else await ignoreExpectedFailure(officer, officer.signIn);
}

function assertIdle(officer: Officer) {
  const { comments, uploads, connectionStore, sessionStore } = officer.getApp().getRuntime();
  const state = {
    status: connectionStore.getState().status,
    permissions: sessionStore.getState().user.permissions,
    outbox: [...comments.lane.store.getState().items, ...uploads.lane.store.getState().items],
  };
  const expectedState = { status: 'live', permissions: officer.user.permissions, outbox: [] };
  expect(state, `${officer.user.id} must recover after the faults`).toEqual(expectedState);
}

async function assertEqualToServer(officer: Officer, serverUrl: string) {
  const app = officer.getApp();
  const client = createHttpClient(serverUrl, app.getRuntime().sessionStore.getState().token);
  const message = `${officer.user.id} must converge on the server's board`;
  const { calls } = (await client.get('/calls')).body;
  expect(indexById(app.getCalls()), message).toEqual(indexById(calls));
  const { units } = (await client.get('/units')).body;
  expect(indexById(app.getUnits()), message).toEqual(indexById(units));

  const callId = officer.findCallScreen()?.callId;
  if (!callId) return;
  const { body: detail } = await client.get(`/calls/${callId}`);
  const fetchedVersion = detail.call.detailVersion;
  expect(app.getDetail(callId), message).toEqual({ ...detail, fetchedVersion });
}

/** Resolves once every client is signed in and live, has sent its outbox and equals the server. */
export async function waitForConvergence({ run, cluster, link, officers }: System) {
  let lastError: unknown;

  async function hasConverged() {
    for (const officer of officers) await resumeWork(officer);
    try {
      expect(link.getQueueLength(), 'The link must send all its messages').toBe(0);
      officers.forEach(assertIdle);
      for (const [index, officer] of officers.entries()) {
        await assertEqualToServer(officer, cluster.nodes[index % cluster.nodes.length].url);
      }
      return true;
    } catch (error) {
      lastError = error;
      return false;
    }
  }

  if (!(await run.waitUntil(hasConverged, CONVERGENCE_TIMEOUT_MS))) throw lastError;
}
