import type { ChangePasswordRequest } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { ForbiddenError } from '../../http/api-errors';
import { getUser, lockUser } from '../users/users';
import { getPasswordFailureLimit } from './auth-limits';
import { revokeUserSessions } from './auth-sessions';
import type { AuthenticatedUser } from './authentication';
import { hashPassword, verifyPassword } from './passwords';
import { limitFailedAttempts } from './rate-limits';

/** Revokes every session except the requesting one. */
export async function changePassword(
  context: ServerContext,
  { userId, authSessionId }: AuthenticatedUser,
  { currentPassword, password }: ChangePasswordRequest,
): Promise<void> {
  const { email } = await getUser(context.database, userId);

  await limitFailedAttempts(context, [getPasswordFailureLimit(email)], () =>
    context.database.transaction().execute(async (transaction) => {
      const user = await lockUser(transaction, userId);
      if (!(await verifyPassword(currentPassword, user.passwordHash))) {
        throw new ForbiddenError('wrong_password', `currentPassword does not match for userId=${userId}`);
      }
      const passwordHash = await hashPassword(password);
      await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
      await revokeUserSessions(transaction, userId, authSessionId);
    }),
  );
}

/** For a user who entered an emailed code. Whoever knew the previous password loses every session. */
export async function replaceVerifiedPassword(
  transaction: Transaction,
  userId: string,
  password: string,
  now: Date,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await transaction.updateTable('users').set({ passwordHash, emailVerifiedAt: now }).where('id', '=', userId).execute();
  await revokeUserSessions(transaction, userId);
}
