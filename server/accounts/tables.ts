import type { Permission } from '@watchlamp/contract/users';
import type { ColumnType, Generated, Selectable } from 'kysely';

/** The app signs in for an `officer` session, the back office for an `administrator` session. */
export type SessionKind = 'officer' | 'administrator';

export type SecondFactorMethod = 'totp' | 'recoveryCode';

export interface AccountTables {
  users: {
    id: string;
    displayName: string;
    unitId: string | null;
    permissions: Permission[];
    mobileEnabled: boolean;
    isAdministrator: boolean;
    email: string | null;
    /** Null for a user who was imported or invited and has no password yet. */
    passwordHash: string | null;
    mustChangePassword: Generated<boolean>;
    /** Encrypted. Null unless the user has enrolled a second factor. */
    totpSecret: string | null;
    /** Encrypted. Replaces `totpSecret` once the user confirms it with a code. */
    pendingTotpSecret: string | null;
    lastTotpCounter: number | null;
    recoveryCodeHashes: Generated<string[]>;
    failureTimes: ColumnType<never, never, string[]>;
    lockedAt: string | null;
    lastSignInAt: string | null;
    disabledAt: string | null;
    createdAt: string;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    kind: SessionKind;
    deviceName: string | null;
    createdAt: string;
    lastActiveAt: string;
    expiresAt: string;
    endedAt: string | null;
  };
  signInChallenges: {
    tokenHash: string;
    userId: string;
    kind: SessionKind;
    deviceName: string | null;
    /** Null until a second factor has been verified in this sign-in. */
    secondFactor: SecondFactorMethod | null;
    useNoticeAcknowledged: boolean;
    expiresAt: string;
  };
  passwordCodes: { userId: string; codeHash: string; expiresAt: string };
}

export type UserRow = Selectable<AccountTables['users']>;
