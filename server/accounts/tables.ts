import type { Permission } from '@watchlamp/contract/users';
import type { Generated } from 'kysely';

/** The app signs in for an `officer` session, the back office for an `administrator` session. */
export type SessionKind = 'officer' | 'administrator';

export interface AccountTables {
  users: {
    id: string;
    displayName: string;
    unitId: string | null;
    permissions: Permission[];
    mobileEnabled: boolean;
    isAdministrator: boolean;
    /** Null for a user who was imported or invited and has no password yet. */
    passwordHash: string | null;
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
}
