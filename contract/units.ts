import { z } from 'zod';
import { revisionSchema } from './primitives';
import { statusTimerSchema } from './timers';

export const unitStatusSchema = z.enum([
  'available',
  'dispatched',
  'enroute',
  'onscene',
  'outofservice',
]);
export type UnitStatus = z.infer<typeof unitStatusSchema>;

export const unitSchema = z.object({
  id: z.string(),
  zoneId: z.string(),
  status: unitStatusSchema,
  ...statusTimerSchema.shape,
  currentCallId: z.string().nullable(),
});
export type Unit = z.infer<typeof unitSchema>;

export const unitsSnapshotSchema = z.object({
  revision: revisionSchema,
  units: z.array(unitSchema),
});
export type UnitsSnapshot = z.infer<typeof unitsSnapshotSchema>;

/** Body of POST /me/unit/status. That route and POST /me/unit/check-in reply with the unit. */
export const unitStatusRequestSchema = z.object({
  status: unitStatusSchema.extract(['available', 'outofservice']),
});
export type UnitStatusRequest = z.infer<typeof unitStatusRequestSchema>;
