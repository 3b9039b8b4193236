import { z } from 'zod';
import { newPasswordFormSchema, newPasswordSchema, passwordSchema } from './passwords';
import { createRequiredTextSchema } from './primitives';
import { userIdSchema } from './users';

const MAX_CODE_LENGTH = 64;

/** An authenticator, recovery, invitation or reset code. Case, spaces and hyphens are ignored. */
export const codeSchema = createRequiredTextSchema(MAX_CODE_LENGTH);
export const codeFormSchema = z.object({ code: codeSchema });

export const secondFactorStatusSchema = z.object({
  isEnrolled: z.boolean(),
  isRequired: z.boolean(),
  recoveryCodeCount: z.int(),
});
export type SecondFactorStatus = z.infer<typeof secondFactorStatusSchema>;

/** `secret` is the Base32 key, and `uri` the otpauth link that contains it. */
export const enrollmentSchema = z.object({
  secret: z.string(),
  uri: z.string().startsWith('otpauth://'),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });
export type RecoveryCodes = z.infer<typeof recoveryCodesSchema>;

export const passwordConfirmationSchema = z.object({ currentPassword: passwordSchema });
export type PasswordConfirmation = z.infer<typeof passwordConfirmationSchema>;

export const passwordChangeSchema = passwordConfirmationSchema.extend({
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export const passwordChangeFormSchema = newPasswordFormSchema.safeExtend(
  passwordChangeSchema.shape,
);

export const enrollmentConfirmationSchema = passwordConfirmationSchema.extend({ code: codeSchema });
export type EnrollmentConfirmation = z.infer<typeof enrollmentConfirmationSchema>;

export const passwordCodeRequestSchema = z.object({ userId: userIdSchema });
export const passwordResetSchema = passwordCodeRequestSchema.extend({
  code: codeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;
export const passwordResetFormSchema = newPasswordFormSchema.safeExtend(passwordResetSchema.shape);

export function formatInGroups(code: string, separator: string): string {
  return code.replace(/(.{4})(?=.)/g, `$1${separator}`);
}
