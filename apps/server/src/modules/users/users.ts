import { userSchema, type LocalePreference, type UpdateUserRequest, type User } from '@inbox/domain';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import { ConflictError } from '../../http/api-errors';
import { publishChanges } from '../realtime/publish-changes';
import { selectActiveMemberships } from '../workspaces/memberships';

interface NewUser {
  email: string;
  displayName: string;
  passwordHash: string;
  locale?: LocalePreference;
  emailVerifiedAt?: Date;
}

const userColumns = ['id', 'email', 'displayName', 'avatarUrl', 'locale', 'theme'] as const;

/** Returns the new user's ID. */
export async function createUser(database: Database, newUser: NewUser): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values(newUser)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ConflictError('account_exists', 'email already belongs to an account'));
  return id;
}

export async function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const row = await database.selectFrom('users').select(userColumns).where('id', '=', userId).executeTakeFirstOrThrow();
  return userSchema.parse(row);
}

export async function updateUser(database: Database, userId: string, changes: UpdateUserRequest): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    if (Object.keys(changes).length > 0) {
      await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
    }
    if (changes.displayName !== undefined) {
      const memberships = await selectActiveMemberships(transaction)
        .select('workspaceId')
        .where('userId', '=', userId)
        .execute();
      await publishChanges(
        transaction,
        memberships.map(({ workspaceId }) => ({ type: 'resource.changed', workspaceId, resource: 'members' })),
      );
    }
    return getUser(transaction, userId);
  });
}
