import { boardEventSchemas } from '@watchlamp/contract/events';
import type { Permission } from '@watchlamp/contract/users';
import { updateUser } from '@watchlamp/server/accounts/users';
import axios, { type AxiosResponse } from 'axios';
import type { SessionRuntime } from '@/api/sessionRuntime';
import { createNetworkTransport, type Transport } from '@/api/transport';
import { createMemoryDevice } from '../../support/memoryDevice';
import { TEST_PASSWORD } from '../../support/testServer';
import type { Cluster } from '../cluster/cluster';
import type { RosterUser } from '../cluster/roster';
import { assertNoRestrictedData } from '../invariants/restrictedData';
import type { RunContext } from '../runContext';
import { launchKillableApp } from './killableApp';

interface CallScreen {
  callId: string;
  runtime: SessionRuntime;
  close(): void;
}

/** One user with a phone that runs the app, and a proxy of their own between it and the nodes. */
export async function startOfficer(run: RunContext, cluster: Cluster, user: RosterUser) {
  const random = run.createRandom();
  const proxy = await cluster.startProxy();
  const device = createMemoryDevice();
  const faultState = { isFaultActive: false, clockSkewMs: 0, shouldDropEvent: false };
  device.services.getNowMs = () => cluster.getNow().getTime() + faultState.clockSkewMs;
  /** Identifies the current period in which the user certainly has no permission. */
  let revocationId: symbol | null = null;
  let pendingRequestCount = 0;
  let callScreen: CallScreen | null = null;

  function checkReceivedData(data: unknown, permissions: Permission[], channel: string) {
    try {
      assertNoRestrictedData(JSON.stringify(data), permissions, `${channel} to ${user.id}`);
    } catch (error) {
      run.abort(error);
    }
  }

  const transport: Transport = {
    async httpAdapter(config) {
      const revocationIdAtStart = revocationId;
      const request = axios.getAdapter('http')(config);
      pendingRequestCount++;
      const reply: AxiosResponse | undefined = await request.catch((error) => error.response);
      pendingRequestCount--;
      // A request that overlaps a change may be answered under either set of permissions.
      const wasRevoked = revocationId !== null && revocationId === revocationIdAtStart;
      const permissions = wasRevoked ? [] : user.permissions;
      checkReceivedData([reply?.headers, reply?.data], permissions, `The reply of ${config.url}`);
      return request;
    },
    openSocket: (options) =>
      createNetworkTransport().openSocket({
        ...options,
        onEvent(name, payload) {
          checkReceivedData(payload, [], `A ${name} event`);
          if (faultState.shouldDropEvent && name in boardEventSchemas) {
            faultState.shouldDropEvent = false;
          } else {
            options.onEvent(name, payload);
          }
        },
      }),
  };
  let app = await launchKillableApp(device, transport);

  /** Null while the app is signed out or restarting. */
  function findRuntime() {
    return !app.isKilled() && app.isSignedIn() ? app.getRuntime() : null;
  }

  function isLive() {
    return findRuntime()?.connectionStore.getState().status === 'live';
  }

  function setPermissions(permissions: Permission[]) {
    return cluster.runTransaction((transaction) =>
      updateUser(transaction, user.id, { permissions }, cluster.getNow()),
    );
  }

  return {
    user,
    random,
    proxy,
    device,
    faultState,
    findRuntime,
    getApp: () => app,
    isLive,
    isWaitingForServer: () => pendingRequestCount > 0 && !faultState.isFaultActive,
    isAvailableForFault: () => isLive() && !faultState.isFaultActive,
    /** Whether the live board shows the user's unit on the call. */
    isAssigned(callId: string) {
      const call = isLive() ? app.getCalls()?.find(({ id }) => id === callId) : undefined;
      return call?.units.some(({ unitId }) => unitId === user.unitId) ?? false;
    },
    signIn: () => app.signIn(proxy.url, user.id, TEST_PASSWORD),
    /** A sign-out or a restart closes the screen. */
    findCallScreen: () => (callScreen?.runtime === findRuntime() ? callScreen : null),
    openCallScreen(callId: string) {
      callScreen?.close();
      callScreen = { callId, runtime: app.getRuntime(), close: app.openCall(callId) };
    },
    async restartApp() {
      await app.kill();
      proxy.destroyConnections();
      app = await launchKillableApp(device, transport);
    },
    async revokePermissions() {
      await setPermissions([]);
      revocationId = Symbol();
    },
    async restorePermissions() {
      revocationId = null;
      await setPermissions(user.permissions);
    },
  };
}

export type Officer = Awaited<ReturnType<typeof startOfficer>>;
