import type { ChallengeAnswer, SignInReply } from '@watchlamp/contract/signIn';
import { getAgencySettings } from '../agency/queries';
import type { Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { AccountContext } from './accountContext';
import { buildOwnAccountEntry } from './auditTarget';
import { getChallenge, saveChallenge } from './challenges';
import { checkPassword } from './checkPassword';
import { commitBeforeRefusal, recordFailure } from './lockout';
import {
  advanceSignIn,
  auditFailedSignIn,
  createInvalidCredentialsError,
  findRequiredStep,
  type SignInState,
} from './login';
import { createUnchangedPasswordError, hashNewPassword } from './passwordPolicy';
import { confirmEnrollment, consumeSecondFactorCode } from './secondFactor';
import { getUserForUpdate, setPassword } from './users';

type StepHandler = (
  transaction: Transaction,
  state: SignInState,
) => Promise<SignInReply | RequestError>;

function createSecondFactorHandler(context: AccountContext, code: string): StepHandler {
  return async (transaction, { challenge, user, agency }) => {
    const secondFactor = await consumeSecondFactorCode(context, transaction, user, code);
    if (secondFactor !== null) {
      const state = { challenge: { ...challenge, secondFactor }, user, agency };
      return advanceSignIn(context, transaction, state);
    }
    const { userId, kind } = challenge;
    await auditFailedSignIn(context, transaction, { userId, kind, reason: 'wrong_code' });
    const { isLocked } = await recordFailure(context, transaction, userId);
    if (isLocked) return createInvalidCredentialsError();
    return new RequestError(400, 'invalid_code', 'That code is wrong or has already been used.');
  };
}

async function createPasswordChangeHandler(
  context: AccountContext,
  userId: string,
  newPassword: string,
): Promise<StepHandler> {
  const { matchedHash } = await checkPassword(context, userId, newPassword);
  const passwordHash = await context.queueHash(() => hashNewPassword(newPassword, userId));
  return async (transaction, state) => {
    if (matchedHash !== null) return createUnchangedPasswordError();
    const user = await setPassword(transaction, userId, {
      passwordHash,
      mustChangePassword: false,
    });
    await context.writeAudit(transaction, buildOwnAccountEntry('password.change', user));
    return advanceSignIn(context, transaction, { ...state, user });
  };
}

function createPolicyHandler(context: AccountContext, secondFactorRequired: boolean): StepHandler {
  return async (transaction, state) => {
    await transaction.updateTable('agency').set({ secondFactorRequired }).execute();
    await context.writeAudit(transaction, {
      action: 'agency.update',
      actorType: 'user',
      actorId: state.user.id,
      detail: {
        changes: [{ field: 'secondFactorRequired', from: null, to: secondFactorRequired }],
      },
    });
    const agency = { ...state.agency, secondFactorRequired };
    return advanceSignIn(context, transaction, { ...state, agency });
  };
}

function createEnrollmentHandler(context: AccountContext, code: string): StepHandler {
  return async (transaction, { challenge, user }) => {
    const recoveryCodes = await confirmEnrollment(context, transaction, user, code);
    await saveChallenge(transaction, { ...challenge, secondFactor: 'totp' });
    return { challenge: challenge.token, step: { name: 'recoveryCodes', recoveryCodes } };
  };
}

function createUseNoticeHandler(context: AccountContext): StepHandler {
  return (transaction, state) => {
    const challenge = { ...state.challenge, useNoticeAcknowledged: true };
    return advanceSignIn(context, transaction, { ...state, challenge });
  };
}

/** Does any password hashing now, so that the returned handler's transaction is short. */
async function createStepHandler(
  context: AccountContext,
  userId: string,
  answer: ChallengeAnswer['answer'],
): Promise<StepHandler> {
  switch (answer.step) {
    case 'secondFactor':
      return createSecondFactorHandler(context, answer.code);
    case 'passwordChange':
      return createPasswordChangeHandler(context, userId, answer.newPassword);
    case 'secondFactorPolicy':
      return createPolicyHandler(context, answer.isRequired);
    case 'enrollment':
      return createEnrollmentHandler(context, answer.code);
    case 'recoveryCodes':
      return (transaction, state) => advanceSignIn(context, transaction, state);
    case 'useNotice':
      return createUseNoticeHandler(context);
  }
}

/** An answer to any step but the required one is ignored, and the reply repeats the required one. */
export async function answerChallenge(
  context: AccountContext,
  { challenge: token, answer }: ChallengeAnswer,
): Promise<SignInReply> {
  const { userId, kind } = await getChallenge(context.database, token, context.now);
  const handleStep = await createStepHandler(context, userId, answer);

  return commitBeforeRefusal(context.database, async (transaction) => {
    const user = await getUserForUpdate(transaction, userId);
    // Read again under the user's row lock, so that concurrent answers yield one session.
    const challenge = await getChallenge(transaction, token, context.now);
    if (user.lockedAt !== null) {
      await auditFailedSignIn(context, transaction, { userId, kind, reason: 'locked' });
      return createInvalidCredentialsError();
    }
    const state = { challenge, user, agency: await getAgencySettings(transaction) };
    return answer.step === findRequiredStep(state)
      ? handleStep(transaction, state)
      : advanceSignIn(context, transaction, state);
  });
}
