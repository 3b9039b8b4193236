import { z } from 'zod';
import { idSchema } from './primitives';

export const MAX_FILTER_ID_COUNT = 5000;

export const prefsUpdateSchema = z.object({
  zoneIds: z.array(idSchema).max(MAX_FILTER_ID_COUNT),
  unitIds: z.array(idSchema).max(MAX_FILTER_ID_COUNT),
  onlyMyCalls: z.boolean(),
  autoScroll: z.boolean(),
});
export type PrefsUpdate = z.infer<typeof prefsUpdateSchema>;

export const userPrefsSchema = prefsUpdateSchema.extend({ userId: z.string() });
export type UserPrefs = z.infer<typeof userPrefsSchema>;

export const DEFAULT_PREFS: PrefsUpdate = {
  zoneIds: [],
  unitIds: [],
  onlyMyCalls: false,
  autoScroll: true,
};
