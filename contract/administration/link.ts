import { z } from 'zod';
import { labelSchema } from '../primitives';

const linkKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
  revokedAt: z.string().nullable(),
});
export type LinkKey = z.infer<typeof linkKeySchema>;

const linkRefusalSchema = z.object({
  id: z.int(),
  at: z.string(),
  /** Null when the key itself was refused. */
  keyName: z.string().nullable(),
  ipAddress: z.string().nullable(),
  route: z.string(),
  message: z.string(),
});
export type LinkRefusal = z.infer<typeof linkRefusalSchema>;

export const linkStatusSchema = z.object({
  lastHeardAt: z.string().nullable(),
  isConnected: z.boolean(),
  /** How long after their own times recent statuses arrived. Null where that is within the usual. */
  lagSeconds: z.int().nullable(),
  release: z.string().nullable(),
  minimumRelease: z.string(),
  mobileLicensed: z.boolean(),
  keys: z.array(linkKeySchema),
  refusals: z.array(linkRefusalSchema),
});
export type LinkStatus = z.infer<typeof linkStatusSchema>;

export const newLinkKeySchema = z.object({ name: labelSchema });
export const createdLinkKeySchema = z.object({ id: z.string(), key: z.string() });
