import { z } from 'zod';

export interface OutboxFailure {
  code: string | null;
  message: string;
  /** A refused item waits for the user. Any other failed item goes again on the next reconnect. */
  isRefusal: boolean;
}

export interface OutboxItem<Payload> {
  id: string;
  /** Position in the lane. Unlike a timestamp, it is unaffected by a change of the clock. */
  sequence: number;
  payload: Payload;
  failure: OutboxFailure | null;
}

/** This is a stored format: every later release must still parse what this one wrote. */
export function createOutboxItemSchema<Payload>(
  payloadSchema: z.ZodType<Payload>,
): z.ZodType<OutboxItem<Payload>> {
  return z.object({
    id: z.string(),
    sequence: z.number(),
    payload: payloadSchema,
    failure: z
      .object({ code: z.string().nullable(), message: z.string(), isRefusal: z.boolean() })
      .nullable(),
  });
}
