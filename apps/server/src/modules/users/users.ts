import { userSchema, type LocalePreference, type UpdateUserRequest, type User } from '@inbox/domain';
import type { Database, Transaction } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import { ConflictError, NotFoundError } from '../../http/api-errors';
import { publishChanges } from '../realtime/publish-changes';
import { listWorkspaceIds } from '../workspaces/memberships';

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

/** Serializes changes to one account. Take this lock before a workspace lock. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const row = await database
    .selectFrom('users')
    .select(userColumns)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('not_found', `User not found: userId=${userId}`));
  return userSchema.parse(row);
}

export async function updateUser(database: Database, userId: string, changes: UpdateUserRequest): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    if (Object.keys(changes).length > 0) {
      await transaction
        .updateTable('users')
        .set(changes)
        .where('id', '=', userId)
        .where('deletedAt', 'is', null)
        .execute();
    }
    if (changes.displayName !== undefined) {
      const workspaceIds = await listWorkspaceIds(transaction, userId);
      await publishChanges(
        transaction,
        workspaceIds.map((workspaceId) => ({ type: 'resource.changed', workspaceId, resource: 'members' })),
      );
    }
    return getUser(transaction, userId);
  });
}
