import { z } from 'zod';
import { newPasswordSchema } from '../passwords';
import { createTextSchema, MAX_LABEL_LENGTH } from '../primitives';
import { userIdSchema, userProfileSchema } from '../users';

export const USERS_PAGE_SIZE = 50;
const MAX_PAGE_NUMBER = 100_000;

export const userSettingsSchema = userProfileSchema.extend({ isAdministrator: z.boolean() });
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const userUpdateSchema = z
  .strictObject(userSettingsSchema.shape)
  .partial()
  .refine((update) => Object.keys(update).length > 0, 'Must change at least one field');

export const temporaryPasswordSchema = z.object({ temporaryPassword: newPasswordSchema });

export const newUserSchema = z.object({
  id: userIdSchema.refine((id) => !/^\.+$/.test(id), 'Must not consist of dots alone'),
  ...userSettingsSchema.shape,
  temporaryPassword: newPasswordSchema.optional(),
});
export type NewUserRequest = z.infer<typeof newUserSchema>;

export const managedUserSchema = userSettingsSchema.extend({
  id: z.string(),
  hasPassword: z.boolean(),
  mustChangePassword: z.boolean(),
  hasSecondFactor: z.boolean(),
  lockedAt: z.string().nullable(),
  disabledAt: z.string().nullable(),
  lastSignInAt: z.string().nullable(),
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

export const USER_GROUPS = ['all', 'administrators', 'locked', 'noPassword', 'disabled'] as const;
export type UserGroup = (typeof USER_GROUPS)[number];

export const usersQuerySchema = z.object({
  search: createTextSchema(MAX_LABEL_LENGTH).default(''),
  group: z.enum(USER_GROUPS).default('all'),
  page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1),
});
export type UsersQuery = z.infer<typeof usersQuerySchema>;

export const usersReplySchema = z.object({
  users: z.array(managedUserSchema),
  /** The number of users in each group that match `search`. */
  counts: z.record(z.enum(USER_GROUPS), z.int()),
});
export type UsersReply = z.infer<typeof usersReplySchema>;

const deviceSessionSchema = z.object({
  id: z.string(),
  kind: z.enum(['officer', 'administrator']),
  deviceName: z.string().nullable(),
  createdAt: z.string(),
  lastActiveAt: z.string(),
  isOpen: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const userDetailSchema = z.object({
  user: managedUserSchema,
  sessions: z.array(deviceSessionSchema),
});
export type UserDetail = z.infer<typeof userDetailSchema>;
