import { findUnsupportedReason } from '@watchlamp/contract/release';
import type { LoginRequest } from '@watchlamp/contract/sessions';
import type { SignInReply, SignInStep } from '@watchlamp/contract/signIn';
import { getAgencySettings, type AgencySettings } from '../agency/queries';
import type { Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { AccountContext } from './accountContext';
import { buildChallenge, deleteChallenge, saveChallenge, type Challenge } from './challenges';
import { checkPassword, resolvePasswordCheck } from './checkPassword';
import { commitBeforeRefusal } from './lockout';
import { startEnrollment } from './secondFactor';
import { createSession } from './sessions';
import type { SessionKind, UserRow } from './tables';
import { updateUserRow } from './users';

export interface SignInState {
  challenge: Challenge;
  user: UserRow;
  agency: AgencySettings;
}

type RequiredStepName = Exclude<SignInStep['name'], 'recoveryCodes'>;

export function createInvalidCredentialsError(): RequestError {
  return new RequestError(401, 'invalid_credentials', 'Invalid credentials');
}

export function auditFailedSignIn(
  { writeAudit }: AccountContext,
  transaction: Transaction,
  { userId, ...detail }: { userId: string | null; kind: SessionKind; reason: string },
): Promise<void> {
  return writeAudit(transaction, { action: 'session.refused', actorId: userId, detail });
}

function findAccessRefusal({ challenge, user, agency }: SignInState): RequestError | null {
  if (challenge.kind === 'administrator') {
    if (user.isAdministrator) return null;
    return new RequestError(
      403,
      'not_administrator',
      'Only administrators can use the back office',
    );
  }
  if (!user.mobileEnabled) {
    return new RequestError(403, 'mobile_not_enabled', 'Mobile access not enabled');
  }
  const reason = findUnsupportedReason(agency);
  if (reason === null) return null;
  return new RequestError(403, 'server_not_supported', `Server not supported. ${reason}`);
}

/** Derived from the current rows on every request, so a client cannot skip or reorder a step. */
export function findRequiredStep({
  challenge,
  user,
  agency,
}: SignInState): RequiredStepName | null {
  if (user.totpSecret !== null && challenge.secondFactor === null) return 'secondFactor';
  if (user.mustChangePassword) return 'passwordChange';
  if (challenge.kind === 'administrator' && agency.secondFactorRequired === null) {
    return 'secondFactorPolicy';
  }
  if (agency.secondFactorRequired && user.totpSecret === null) return 'enrollment';
  if (agency.useNotice !== null && !challenge.useNoticeAcknowledged) return 'useNotice';
  return null;
}

async function prepareStep(
  context: AccountContext,
  transaction: Transaction,
  { user, agency }: SignInState,
  name: RequiredStepName,
): Promise<SignInStep> {
  if (name === 'enrollment')
    return { name, ...(await startEnrollment(context, transaction, user)) };
  if (name === 'useNotice') return { name, text: agency.useNotice ?? '' };
  return { name };
}

async function completeSignIn(
  { config, now, writeAudit }: AccountContext,
  transaction: Transaction,
  { challenge, user, agency }: SignInState,
): Promise<SignInReply> {
  const { userId, kind, deviceName, secondFactor, useNoticeAcknowledged } = challenge;
  await deleteChallenge(transaction, challenge.token);
  // Only a completed sign-in clears failures, or the password would buy unlimited code guesses.
  await updateUserRow(transaction, userId, { failureTimes: [], lastSignInAt: now.toISOString() });
  await writeAudit(transaction, {
    action: 'session.login',
    actorType: 'user',
    actorId: userId,
    detail: { kind, deviceName, secondFactor, useNoticeAcknowledged },
  });
  const { unitId, displayName, permissions } = user;
  const reply = {
    token: await createSession(
      transaction,
      { userId, kind, deviceName },
      config.SESSION_SECRET,
      now,
    ),
    user: { id: userId, agencyId: agency.id, unitId, displayName, permissions },
  };
  const { release, mobileLicensed } = agency;
  return kind === 'officer' && release !== null ? { ...reply, release, mobileLicensed } : reply;
}

/** Returns the next step, or a session once no step remains. */
export async function advanceSignIn(
  context: AccountContext,
  transaction: Transaction,
  state: SignInState,
): Promise<SignInReply | RequestError> {
  const { userId, kind, token } = state.challenge;
  const refusal = findAccessRefusal(state);
  if (refusal) {
    await auditFailedSignIn(context, transaction, { userId, kind, reason: refusal.code });
    return refusal;
  }
  const stepName = findRequiredStep(state);
  if (stepName === null) return completeSignIn(context, transaction, state);

  await saveChallenge(transaction, state.challenge);
  return { challenge: token, step: await prepareStep(context, transaction, state, stepName) };
}

export async function logIn(
  context: AccountContext,
  kind: SessionKind,
  { userId, password, deviceName }: LoginRequest,
): Promise<SignInReply> {
  const check = await checkPassword(context, userId, password);
  return commitBeforeRefusal(context.database, async (transaction) => {
    const agency = await getAgencySettings(transaction);
    const outcome = await resolvePasswordCheck(context, transaction, check);
    if ('failureReason' in outcome) {
      const reason = outcome.failureReason;
      // An unknown ID is never stored, because it is often a password typed into the wrong field.
      const knownUserId = reason === 'unknown_user' ? null : userId;
      await auditFailedSignIn(context, transaction, { userId: knownUserId, kind, reason });
      return createInvalidCredentialsError();
    }
    const challenge = buildChallenge({ userId, kind, deviceName: deviceName ?? null }, context.now);
    const reply = await advanceSignIn(context, transaction, {
      challenge,
      user: outcome.user,
      agency,
    });
    if ('challenge' in reply) {
      const detail = { kind, step: reply.step.name };
      await context.writeAudit(transaction, {
        action: 'session.challenge',
        actorId: userId,
        detail,
      });
    }
    return reply;
  });
}
