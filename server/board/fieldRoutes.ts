import { callSchema, clearCallRequestSchema } from '@watchlamp/contract/calls';
import { addCommentRequestSchema, callCommentSchema } from '@watchlamp/contract/comments';
import { idParamsSchema } from '@watchlamp/contract/primitives';
import { unitSchema, unitStatusRequestSchema, type Unit } from '@watchlamp/contract/units';
import type { z } from 'zod';
import type { Database } from '../database/schema';
import { defineRoute, type Route } from '../http/route';
import { addComment } from './field/addComment';
import { advanceDelivery, advanceStatus, clearCall, leaveCall } from './field/callActions';
import { runFieldRequest, type FieldRequest, type FieldResult } from './field/fieldRequest';
import { checkInUnit, setUnitStatus } from './field/unitActions';

interface FieldRoute<Body> extends Pick<Route, 'path' | 'summary' | 'permission'> {
  audit: string;
  body?: z.ZodType<Body>;
}

interface CallRoute<Body, Reply> extends FieldRoute<Body> {
  reply: z.ZodType<Reply>;
  applyChange(request: FieldRequest, callId: string, body: Body): Promise<FieldResult<Reply>>;
}

interface UnitRoute<Body> extends FieldRoute<Body> {
  applyChange(request: FieldRequest, body: Body): Promise<FieldResult<Unit>>;
}

const REPEAT_DESCRIPTION = 'The request is a repeat and changes nothing';

function defineCallRoute<Body, Reply>(
  database: Database,
  { applyChange, audit, ...route }: CallRoute<Body, Reply>,
): Route {
  return defineRoute({
    ...route,
    method: 'POST',
    access: 'officer',
    audit: { action: audit, skippedWhen: REPEAT_DESCRIPTION },
    params: idParamsSchema,
    handle: ({ params, body, ...input }) =>
      runFieldRequest(database, input, (request) => applyChange(request, params.id, body)),
  });
}

function defineUnitRoute<Body>(
  database: Database,
  { applyChange, audit, ...route }: UnitRoute<Body>,
): Route {
  return defineRoute({
    ...route,
    method: 'POST',
    access: 'officer',
    audit: { action: audit, skippedWhen: REPEAT_DESCRIPTION },
    reply: unitSchema,
    handle: ({ body, ...input }) =>
      runFieldRequest(database, input, (request) => applyChange(request, body)),
  });
}

export function createFieldRoutes(database: Database): Route[] {
  return [
    defineCallRoute(database, {
      path: '/calls/:id/comments',
      summary: 'Add a comment to a call',
      permission: 'addComment',
      audit: 'call.comment',
      body: addCommentRequestSchema,
      reply: callCommentSchema,
      applyChange: addComment,
    }),
    defineCallRoute(database, {
      path: '/calls/:id/delivered',
      summary: 'Report that an assignment reached the phone',
      audit: 'call.delivery',
      reply: callSchema,
      applyChange: (request, callId) => advanceDelivery(request, callId, 'delivered'),
    }),
    defineCallRoute(database, {
      path: '/calls/:id/acknowledge',
      summary: 'Acknowledge an assignment',
      audit: 'call.delivery',
      reply: callSchema,
      applyChange: (request, callId) => advanceDelivery(request, callId, 'acknowledged'),
    }),
    defineCallRoute(database, {
      path: '/calls/:id/enroute',
      summary: 'Mark the user’s unit en route',
      audit: 'call.status',
      reply: callSchema,
      applyChange: (request, callId) => advanceStatus(request, callId, 'enroute'),
    }),
    defineCallRoute(database, {
      path: '/calls/:id/arrive',
      summary: 'Mark the user’s unit on scene',
      audit: 'call.status',
      reply: callSchema,
      applyChange: (request, callId) => advanceStatus(request, callId, 'onscene'),
    }),
    defineCallRoute(database, {
      path: '/calls/:id/leave',
      summary: 'Release the user’s unit and leave the call open',
      permission: 'clearCall',
      audit: 'call.status',
      reply: callSchema,
      applyChange: leaveCall,
    }),
    defineCallRoute(database, {
      path: '/calls/:id/clear',
      summary: 'Close a call and release all its units',
      permission: 'clearCall',
      audit: 'call.clear',
      body: clearCallRequestSchema,
      reply: callSchema,
      applyChange: clearCall,
    }),
    defineUnitRoute(database, {
      path: '/me/unit/status',
      summary: 'Set the user’s unit available or out of service',
      audit: 'unit.status',
      body: unitStatusRequestSchema,
      applyChange: setUnitStatus,
    }),
    defineUnitRoute(database, {
      path: '/me/unit/check-in',
      summary: 'Check in, which restarts the timer of the user’s unit',
      audit: 'unit.checkIn',
      applyChange: checkInUnit,
    }),
  ];
}
