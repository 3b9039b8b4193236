import {
  USER_GROUPS,
  USERS_PAGE_SIZE,
  type ManagedUser,
  type UserDetail,
  type UserGroup,
  type UsersQuery,
  type UsersReply,
} from '@watchlamp/contract/administration/users';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { findEndReason } from '../accounts/sessions';
import { createUserNotFoundError } from '../accounts/users';
import type { Database, Tables } from '../database/schema';

const MAX_ENDED_SESSION_COUNT = 5;

const GROUP_CONDITIONS: Record<UserGroup, RawBuilder<boolean>> = {
  all: sql`true`,
  administrators: sql`is_administrator and disabled_at is null`,
  locked: sql`locked_at is not null and disabled_at is null`,
  noPassword: sql`password_hash is null and disabled_at is null`,
  disabled: sql`disabled_at is not null`,
};

function selectManagedUsers(database: Database): SelectQueryBuilder<Tables, 'users', ManagedUser> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'unitId', 'permissions', 'mobileEnabled'])
    .select(['isAdministrator', 'mustChangePassword', 'lockedAt', 'disabledAt', 'lastSignInAt'])
    .select(sql<boolean>`password_hash is not null`.as('hasPassword'))
    .select(sql<boolean>`totp_secret is not null`.as('hasSecondFactor'));
}

/** Every word of `search` must occur in the user's ID, name, unit or email address. */
function buildSearchCondition(search: string): RawBuilder<boolean> {
  const conditions = search
    .split(/[\s,]+/)
    .map((word) => sql`strpos(search_text, normalize_user_text(${word})) > 0`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

export async function listUsers(
  database: Database,
  { search, group, page }: UsersQuery,
): Promise<UsersReply> {
  const searchCondition = buildSearchCondition(search);
  const countColumns = USER_GROUPS.map((name) =>
    sql<number>`count(*) filter (where ${GROUP_CONDITIONS[name]})`.as(name),
  );
  const [users, counts] = await Promise.all([
    selectManagedUsers(database)
      .where(searchCondition)
      .where(GROUP_CONDITIONS[group])
      .orderBy(sql`lower(display_name)`)
      .orderBy('id')
      .limit(USERS_PAGE_SIZE)
      .offset((page - 1) * USERS_PAGE_SIZE)
      .execute(),
    database
      .selectFrom('users')
      .select(countColumns)
      .where(searchCondition)
      .executeTakeFirstOrThrow(),
  ]);
  return { users, counts };
}

export async function listUnitIds(database: Database): Promise<string[]> {
  const units = await database.selectFrom('publishedUnits').select('id').orderBy('id').execute();
  return units.map(({ id }) => id);
}

/** Lists every open session, followed by the most recently used ended ones. */
export async function getUserDetail(
  database: Database,
  userId: string,
  now: Date,
): Promise<UserDetail> {
  const user = await selectManagedUsers(database)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
  const rows = await database
    .selectFrom('sessions')
    .select(['id', 'kind', 'deviceName', 'createdAt', 'lastActiveAt', 'expiresAt', 'endedAt'])
    .where('userId', '=', userId)
    .orderBy('lastActiveAt', 'desc')
    .execute();
  const sessions = rows.map((row) => {
    const { expiresAt, endedAt, ...session } = row;
    return { ...session, isOpen: findEndReason(row, now) === null };
  });
  const openSessions = sessions.filter(({ isOpen }) => isOpen);
  const endedSessions = sessions.filter(({ isOpen }) => !isOpen).slice(0, MAX_ENDED_SESSION_COUNT);
  return { user, sessions: [...openSessions, ...endedSessions] };
}
