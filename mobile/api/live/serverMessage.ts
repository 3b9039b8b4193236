import {
  boardEventSchemas,
  heartbeatSchema,
  sessionEndedSchema,
  userUpdatedSchema,
} from '@watchlamp/contract/events';
import type { z } from 'zod';

const MESSAGE_SCHEMAS = {
  ...boardEventSchemas,
  heartbeat: heartbeatSchema,
  'user:updated': userUpdatedSchema,
  'session:ended': sessionEndedSchema,
};
type MessageName = keyof typeof MESSAGE_SCHEMAS;

export type ServerMessage = {
  [Name in MessageName]: { name: Name; payload: z.infer<(typeof MESSAGE_SCHEMAS)[Name]> };
}[MessageName];

/** Returns null for an unknown or malformed message. A dropped board event then shows as a gap. */
export function parseServerMessage(name: string, payload: unknown): ServerMessage | null {
  if (!Object.hasOwn(MESSAGE_SCHEMAS, name)) return null;
  const result = MESSAGE_SCHEMAS[name as MessageName].safeParse(payload);
  return result.success ? ({ name, payload: result.data } as ServerMessage) : null;
}
