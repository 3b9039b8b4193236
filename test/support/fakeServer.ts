import { HEARTBEAT_INTERVAL_MS } from '@watchlamp/contract/events';
import { DEFAULT_PREFS } from '@watchlamp/contract/prefs';
import { SESSION_LIFETIME_MS } from '@watchlamp/contract/sessions';
import { PERMISSIONS, type User } from '@watchlamp/contract/users';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { Transport } from '@/api/transport';
import { createFakeBoard } from './fakeBoard';
import { createInProcessEmitter } from './inProcessEmitter';

export const FAKE_SERVER_URL = 'https://mobile.agency.example';

/** A number is an HTTP status. `lostReply` applies the request and then times out. */
export type Failure = number | 'offline' | 'timeout' | 'lostReply';

function createToken(serialNumber: number) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = { sid: serialNumber, iat: issuedAt, exp: issuedAt + SESSION_LIFETIME_MS / 1000 };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

function sleep(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** An in-process server for the app's own tests, which works under fake timers. */
export function createFakeServer() {
  const state = {
    /** Applies to every request. `offline` also refuses sockets, and `timeout` silences them. */
    failure: null as Failure | null,
    failureByRoute: {} as Record<string, Failure | undefined>,
    /** A delayed reply holds the data of the moment at which the request arrived. */
    delayMsByRoute: {} as Record<string, number>,
    replyByRoute: {} as Record<string, unknown>,
    requests: [] as { route: string; serverUrl?: string; body: Record<string, unknown> }[],
    user: {
      id: 'diaz',
      agencyId: 'agency',
      unitId: 'U12',
      displayName: 'Officer Diaz',
      permissions: [...PERMISSIONS],
    } as User,
    agency: {
      version: 1,
      name: 'Harbor Point Police',
      timeZone: 'America/Los_Angeles',
      zones: [{ id: 'A', name: 'Zone A' }],
      dispositions: [{ code: 'RPT', label: 'Report taken' }],
    },
    prefs: DEFAULT_PREFS,
    linkSilenceMs: 0,
    /** How long a heartbeat has been in transit when it arrives. */
    heartbeatLagMs: 0,
  };

  function buildHeartbeat() {
    const sentAtMs = Date.now() - state.heartbeatLagMs;
    return {
      revision: board.state.revision,
      serverTime: new Date(sentAtMs).toISOString(),
      linkLastHeardAt: new Date(sentAtMs - state.linkSilenceMs).toISOString(),
      agencyVersion: state.agency.version,
    };
  }

  const emitter = createInProcessEmitter({
    isSilent: () => state.failure === 'timeout',
    authorize() {
      if (state.failure === 401) return 'session_ended';
      return state.failure === 'offline' ? 'websocket error' : null;
    },
    onConnect: (socket) => socket.onEvent('heartbeat', buildHeartbeat()),
  });
  const board = createFakeBoard(emitter.emit);
  const heartbeatInterval = setInterval(
    () => emitter.emit('heartbeat', buildHeartbeat()),
    HEARTBEAT_INTERVAL_MS,
  );

  function runRoute(route: string, callId: string, json: string) {
    const body = JSON.parse(json);
    const { user } = state;
    const license = { release: '6.3', mobileLicensed: true };
    const handlers: Record<string, () => unknown> = {
      'GET /server/info': () => ({
        agencyName: state.agency.name,
        minimumRelease: '6.3',
        ...license,
      }),
      'POST /auth/login'() {
        state.user = { ...user, id: body.userId };
        return { token: createToken(state.requests.length), user: state.user, ...license };
      },
      'POST /auth/logout': () => ({}),
      'POST /auth/activity': () => ({}),
      'GET /agency': () => state.agency,
      'GET /prefs': () => state.prefs,
      'PUT /prefs': () => (state.prefs = body),
      'GET /calls': board.getCallsSnapshot,
      'GET /units': board.getUnitsSnapshot,
      'GET /calls/:id': () => board.getDetail(callId),
      'POST /calls/:id/comments': () => board.addComment({ ...body, callId, authorId: user.id }),
      'POST /calls/:id/delivered': () =>
        board.updateAssignment(callId, user.unitId, { delivery: 'delivered' }),
      'POST /calls/:id/acknowledge': () =>
        board.updateAssignment(callId, user.unitId, { delivery: 'acknowledged' }),
      'POST /calls/:id/enroute': () =>
        board.updateAssignment(callId, user.unitId, { status: 'enroute' }),
      'POST /calls/:id/arrive': () =>
        board.updateAssignment(callId, user.unitId, { status: 'onscene' }),
      'POST /calls/:id/clear': () =>
        board.updateCall(callId, { state: 'cleared', units: [], disposition: body.disposition }),
      'GET /me/calls': () => ({ calls: [] }),
      'GET /search': () => ({ results: [], more: false }),
    };
    return state.replyByRoute[route] ?? handlers[route]?.();
  }

  function rejectWithStatus(config: InternalAxiosRequestConfig, status: number): never {
    const data = { error: { code: `status_${status}`, message: `Refused with ${status}` } };
    throw new AxiosError('Request failed', undefined, config, null, {
      status,
      data,
    } as AxiosResponse);
  }

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const [, callId = ''] = /^\/calls\/([^/]+)/.exec(config.url!) ?? [];
    const route = `${config.method!.toUpperCase()} ${config.url!.replace(/^\/calls\/[^/]+/, '/calls/:id')}`;
    const failure = state.failure ?? state.failureByRoute[route];
    if (failure === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    const json = typeof config.data === 'string' ? config.data : '{}';
    state.requests.push({ route, serverUrl: config.baseURL, body: JSON.parse(json) });
    if (typeof failure === 'number') rejectWithStatus(config, failure);
    const data = failure === 'timeout' ? undefined : JSON.stringify(runRoute(route, callId, json));
    if (failure) {
      await sleep(config.timeout!);
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);
    }
    if (data === undefined) rejectWithStatus(config, 404);
    if (state.delayMsByRoute[route]) await sleep(state.delayMsByRoute[route]);
    return { status: 200, statusText: 'OK', headers: {}, config, data };
  }

  const transport: Transport = { httpAdapter: handleRequest, openSocket: emitter.openSocket };
  return {
    state,
    board,
    emitter,
    transport,
    setFailure(failure: Failure | null) {
      state.failure = failure;
      if (failure === 'offline') emitter.disconnectAll();
    },
    listRequests: (route: string) => state.requests.filter((request) => request.route === route),
    close: () => clearInterval(heartbeatInterval),
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
