import { unitIdsReplySchema } from '@watchlamp/contract/administration/units';
import {
  newUserSchema,
  userDetailSchema,
  usersQuerySchema,
  usersReplySchema,
  userUpdateSchema,
} from '@watchlamp/contract/administration/users';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { buildUserTarget } from '../accounts/auditTarget';
import { hashNewPassword } from '../accounts/passwordPolicy';
import { addUser, disableUser, enableUser, unlockUser, updateUser } from '../accounts/users';
import { listChangedFields } from '../audit/changedFields';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { userParamsSchema } from './params';
import { getUserDetail, listUnitIds, listUsers } from './userQueries';

const STATE_CHANGES = [
  { name: 'disable', summary: 'Disable a user and end their sessions', applyChange: disableUser },
  { name: 'enable', summary: 'Let a disabled user sign in again', applyChange: enableUser },
  { name: 'unlock', summary: 'Release a locked account', applyChange: unlockUser },
];

export function createUserRoutes({ database }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path: '/admin/api/users',
      summary: 'Find users',
      access: 'administrator',
      audit: { none: 'The staff list holds no call or record data' },
      query: usersQuerySchema,
      reply: usersReplySchema,
      handle: ({ query }) => listUsers(database, query),
    }),
    defineRoute({
      method: 'GET',
      path: '/admin/api/users/:id',
      summary: 'Get a user and their devices',
      access: 'administrator',
      audit: { none: 'The staff list holds no call or record data' },
      params: userParamsSchema,
      reply: userDetailSchema,
      handle: ({ params, now }) => getUserDetail(database, params.id, now),
    }),
    defineRoute({
      method: 'GET',
      path: '/admin/api/units',
      summary: 'List the IDs of the units that the agency’s system has sent',
      access: 'administrator',
      audit: { none: 'A lookup list with no personal data' },
      reply: unitIdsReplySchema,
      handle: async () => ({ unitIds: await listUnitIds(database) }),
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/users',
      summary: 'Add a user',
      access: 'administrator',
      audit: 'user.add',
      body: newUserSchema,
      reply: emptyReplySchema,
      async handle({ body, now, writeAudit }) {
        const { id, temporaryPassword, ...settings } = body;
        const passwordHash = temporaryPassword
          ? await hashNewPassword(temporaryPassword, id)
          : null;
        const user = { id, ...settings, passwordHash, mustChangePassword: passwordHash !== null };
        await database.transaction().execute(async (transaction) => {
          await addUser(transaction, user, now);
          await writeAudit(transaction, { ...buildUserTarget(user), detail: settings });
        });
        return {};
      },
    }),
    defineRoute({
      method: 'PATCH',
      path: '/admin/api/users/:id',
      summary: 'Change a user. Their open sessions are updated at once',
      access: 'administrator',
      audit: 'user.update',
      params: userParamsSchema,
      body: userUpdateSchema,
      reply: emptyReplySchema,
      handle: ({ params, body, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          const previous = await updateUser(transaction, params.id, body, now);
          const detail = { changes: listChangedFields(previous, body) };
          await writeAudit(transaction, { ...buildUserTarget(previous), detail });
          return {};
        }),
    }),
    ...STATE_CHANGES.map(({ name, summary, applyChange }) =>
      defineRoute({
        method: 'POST',
        path: `/admin/api/users/:id/${name}`,
        summary,
        access: 'administrator',
        audit: `user.${name}`,
        params: userParamsSchema,
        reply: emptyReplySchema,
        handle: ({ params, now, writeAudit }) =>
          database.transaction().execute(async (transaction) => {
            const user = await applyChange(transaction, params.id, now);
            await writeAudit(transaction, buildUserTarget(user));
            return {};
          }),
      }),
    ),
  ];
}
