import { z } from 'zod';
import { codeSchema, enrollmentSchema, recoveryCodesSchema } from './account';
import { newPasswordSchema } from './passwords';
import { idSchema } from './primitives';
import { loginReplySchema } from './sessions';

/** In the order in which they are asked. Only the back office is asked `secondFactorPolicy`. */
const signInStepSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('secondFactor') }),
  z.object({ name: z.literal('passwordChange') }),
  z.object({ name: z.literal('secondFactorPolicy') }),
  enrollmentSchema.extend({ name: z.literal('enrollment') }),
  recoveryCodesSchema.extend({ name: z.literal('recoveryCodes') }),
  z.object({ name: z.literal('useNotice'), text: z.string() }),
]);
export type SignInStep = z.infer<typeof signInStepSchema>;

export const SIGN_IN_STEP_TITLES: Record<SignInStep['name'], string> = {
  secondFactor: 'Enter your code',
  passwordChange: 'Choose your password',
  secondFactorPolicy: 'Does your agency require a second factor?',
  enrollment: 'Set up your authenticator',
  recoveryCodes: 'Save your recovery codes',
  useNotice: 'Use notice',
};

/** Sent in place of a session while steps remain. `challenge` is accepted by no other route. */
export const signInChallengeSchema = z.object({ challenge: z.string(), step: signInStepSchema });
export type SignInChallenge = z.infer<typeof signInChallengeSchema>;

const stepAnswerSchema = z.discriminatedUnion('step', [
  z.object({ step: z.literal('secondFactor'), code: codeSchema }),
  z.object({ step: z.literal('passwordChange'), newPassword: newPasswordSchema }),
  z.object({ step: z.literal('secondFactorPolicy'), isRequired: z.boolean() }),
  z.object({ step: z.literal('enrollment'), code: codeSchema }),
  z.object({ step: z.literal('recoveryCodes') }),
  z.object({ step: z.literal('useNotice') }),
]);
export type StepAnswer = z.infer<typeof stepAnswerSchema>;

export const challengeAnswerSchema = z.object({ challenge: idSchema, answer: stepAnswerSchema });
export type ChallengeAnswer = z.infer<typeof challengeAnswerSchema>;

/** The release and license gate does not apply to the back office. */
export const backOfficeLoginReplySchema = loginReplySchema.pick({ token: true, user: true });
export type BackOfficeLoginReply = z.infer<typeof backOfficeLoginReplySchema>;

export const signInReplySchema = z.union([
  loginReplySchema,
  backOfficeLoginReplySchema,
  signInChallengeSchema,
]);
export type SignInReply = z.infer<typeof signInReplySchema>;
