import { z } from 'zod';
import { countCodePoints, createTextSchema } from './primitives';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 1024;

export const passwordSchema = createTextSchema(MAX_PASSWORD_LENGTH).min(1, 'Must not be empty');

/** The server also refuses common passwords, with the error code `weak_password`. */
export const newPasswordSchema = createTextSchema(MAX_PASSWORD_LENGTH).refine(
  (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  `Must be at least ${MIN_PASSWORD_LENGTH} characters`,
);

/** For a form that asks for the new password twice. */
export const newPasswordFormSchema = z
  .object({ newPassword: newPasswordSchema, confirmation: z.string() })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ['confirmation'],
    error: 'Must match the new password',
  });
