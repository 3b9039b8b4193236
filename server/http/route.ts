import type { Readable } from 'node:stream';
import type { Permission } from '@watchlamp/contract/users';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';
import type { Session } from '../accounts/sessions';
import type { AuditWriter } from '../audit/auditLog';
import type { LinkCaller } from '../link/keys';

/** `user` admits both an officer's session and an administrator's. */
interface CallerByAccess {
  open: null;
  officer: Session;
  administrator: Session;
  user: Session;
  link: LinkCaller;
}
export type Access = keyof CallerByAccess;
export type Caller = CallerByAccess[Access];

export interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  caller: CallerByAccess[RouteAccess];
  params: Params;
  query: Query;
  body: Body;
  now: Date;
  /** Fills in the time, the caller and the route's `audit` action. */
  writeAudit: AuditWriter;
  request: FastifyRequest;
  reply: FastifyReply;
}

/**
 * - A string is the action that `handle` must record through `writeAudit` on every success.
 * - With `skippedWhen`, `handle` records `action` except in the stated case.
 * - `none` is the reason for recording nothing, and makes `writeAudit` throw.
 */
export type AuditDeclaration = string | { action: string; skippedWhen: string } | { none: string };

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: RouteAccess;
  permission?: Permission;
  audit: AuditDeclaration;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Omitted for a reply that is not JSON. */
  reply?: z.ZodType<Reply>;
  fastifyOptions?: Pick<RouteShorthandOptions, 'bodyLimit' | 'config' | 'preValidation'>;
  /** A Buffer or a stream is sent as it is, under the headers that the handler set on `reply`. */
  handle(
    input: RouteInput<RouteAccess, Params, Query, Body>,
  ): Promise<NoInfer<Reply> | Buffer | Readable>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

export function defineRoute<RouteAccess extends Access, Params, Query, Body, Reply = never>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Reply>,
): Route {
  return definition;
}
