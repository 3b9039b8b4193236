import { z } from 'zod';
import { idSchema, labelSchema } from './primitives';

export const PERMISSIONS = [
  'viewStateReturn',
  'viewCallerLocation',
  'addComment',
  'attach',
  'clearCall',
] as const;
export const permissionSchema = z.enum(PERMISSIONS);
export type Permission = z.infer<typeof permissionSchema>;

/** User IDs ignore case and surrounding spaces, so they are stored and compared in lower case. */
export const userIdSchema = idSchema.toLowerCase();

export const userSchema = z.object({
  id: z.string(),
  agencyId: z.string(),
  unitId: z.string().nullable(),
  displayName: z.string(),
  permissions: z.array(permissionSchema),
});
export type User = z.infer<typeof userSchema>;

export const emailSchema = labelSchema.pipe(z.email('Must be an email address'));

/** What an administrator or an import sets on a user. */
export const userProfileSchema = z.object({
  displayName: labelSchema,
  email: emailSchema.nullable(),
  unitId: idSchema.nullable(),
  permissions: z
    .array(permissionSchema)
    .overwrite((granted) => PERMISSIONS.filter((permission) => granted.includes(permission))),
  mobileEnabled: z.boolean(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;
