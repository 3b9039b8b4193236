import { negotiate } from '@fastify/accept-negotiator';
import { callDetailSchema, type CallDetail } from '@watchlamp/contract/callDetail';
import { callsSnapshotSchema, recentCallsSchema } from '@watchlamp/contract/calls';
import { idParamsSchema } from '@watchlamp/contract/primitives';
import { unitsSnapshotSchema } from '@watchlamp/contract/units';
import type { FastifyReply } from 'fastify';
import type { AuditSubject } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { getCallDetail } from './callDetail';
import { createFieldRoutes } from './fieldRoutes';
import { listRecentCalls } from './queries';
import { createSnapshotReader, type SerializedSnapshot } from './snapshots';

async function encodeSnapshot(snapshot: SerializedSnapshot, reply: FastifyReply): Promise<Buffer> {
  reply.type('application/json; charset=utf-8');
  if (!negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) return snapshot.json;
  reply.header('content-encoding', 'gzip');
  return snapshot.getGzippedJson();
}

/** Names the restricted data that a reply contains, without quoting any of it. */
function describeDetailRead(detail: CallDetail): AuditSubject {
  const { id: targetId, number: targetLabel } = detail.call;
  const stateReturnIds = detail.stateReturns?.map(({ id }) => id) ?? [];
  const restricted = [
    ...(stateReturnIds.length > 0 ? ['stateReturns'] : []),
    ...(detail.callerLocation ? ['callerLocation'] : []),
  ];
  return { targetType: 'call', targetId, targetLabel, detail: { restricted, stateReturnIds } };
}

export function createBoardRoutes({ database, lookupDatabase }: ServerContext): Route[] {
  const readCallsSnapshot = createSnapshotReader(lookupDatabase, 'calls');
  const readUnitsSnapshot = createSnapshotReader(lookupDatabase, 'units');
  const boardAudit = { none: 'The same data is broadcast to every signed-in officer' };

  return [
    defineRoute({
      method: 'GET',
      path: '/calls',
      summary: 'List every open call',
      access: 'officer',
      audit: boardAudit,
      reply: callsSnapshotSchema,
      handle: async ({ reply }) => encodeSnapshot(await readCallsSnapshot(), reply),
    }),
    defineRoute({
      method: 'GET',
      path: '/units',
      summary: 'List every unit',
      access: 'officer',
      audit: boardAudit,
      reply: unitsSnapshotSchema,
      handle: async ({ reply }) => encodeSnapshot(await readUnitsSnapshot(), reply),
    }),
    defineRoute({
      method: 'GET',
      path: '/calls/:id',
      summary: 'Get a call with its time line, comments and safety brief',
      access: 'officer',
      audit: 'call.view',
      params: idParamsSchema,
      reply: callDetailSchema,
      handle: ({ caller, params: { id: callId }, now, writeAudit }) =>
        lookupDatabase
          .transaction()
          .setIsolationLevel('repeatable read')
          .execute(async (transaction) => {
            const { permissions } = caller.user;
            const callDetail = await getCallDetail(transaction, { callId, permissions, now });
            await writeAudit(transaction, describeDetailRead(callDetail));
            return callDetail;
          }),
    }),
    defineRoute({
      method: 'GET',
      path: '/me/calls',
      summary: 'List the calls that the user’s unit left in the last 24 hours',
      access: 'officer',
      audit: boardAudit,
      reply: recentCallsSchema,
      async handle({ caller, now }) {
        const { unitId } = caller.user;
        return { calls: unitId ? await listRecentCalls(database, unitId, now) : [] };
      },
    }),
    // These wait for the board lock, and must not occupy the connections that reads need.
    ...createFieldRoutes(database),
  ];
}
