import { z } from 'zod';

export const warningKindSchema = z.enum(['warrant', 'alert']);
export type WarningKind = z.infer<typeof warningKindSchema>;

/** `via` is the role of the involved record that holds the warning; absent for a direct warning. */
export const badgeSchema = z.object({ kind: warningKindSchema, via: z.string().optional() });
export type Badge = z.infer<typeof badgeSchema>;
