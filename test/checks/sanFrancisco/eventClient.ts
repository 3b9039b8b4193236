import { once } from 'node:events';
import { boardEventSchemas } from '@watchlamp/contract/events';
import { io } from 'socket.io-client';
import { applyBoardEvent } from '../../../mobile/models/boardEvent';
import type { TestServer } from '../../support/testServer';
import type { ExpectedBoard } from './expectedBoard';

/** Fetches the empty board once and never again, so a missing or wrong event cannot be repaired. */
export async function connectEventClient(
  server: TestServer,
  toFileTimeMs: (instant: string) => number,
) {
  const user = await server.addSignedInUser('observer');
  let callsSnapshot = (await user.get('/calls')).body;
  let unitsSnapshot = (await user.get('/units')).body;
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: user.token },
    reconnection: false,
  });
  socket.onAny((name, payload) => {
    if (!(name in boardEventSchemas)) return;
    callsSnapshot = applyBoardEvent(callsSnapshot, { name, payload });
    unitsSnapshot = applyBoardEvent(unitsSnapshot, { name, payload });
  });
  await once(socket, 'heartbeat');

  function summarizeCall({ id, nature, address, zoneId, priority, createdAt, units }) {
    const unitEntries = units.map(({ unitId, status, statusChangedAt }) => [
      unitId,
      { status, changedAtMs: toFileTimeMs(statusChangedAt) },
    ]);
    const createdAtMs = toFileTimeMs(createdAt);
    return {
      id,
      nature,
      address,
      zoneId,
      priority,
      createdAtMs,
      units: Object.fromEntries(unitEntries),
    };
  }

  return {
    getRevision: () => callsSnapshot.revision,
    getBoard: (): ExpectedBoard => ({
      calls: Object.fromEntries(callsSnapshot.calls.map((call) => [call.id, summarizeCall(call)])),
      units: Object.fromEntries(
        unitsSnapshot.units.map(({ id, status, currentCallId }) => [id, { status, currentCallId }]),
      ),
    }),
    close: () => socket.close(),
  };
}
