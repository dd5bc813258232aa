import type { AuthSession, SignInRequest } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { UnauthorizedError } from '../../http/api-errors';
import { findUserByEmail, lockUser } from '../users/users';
import { getAddressFailureLimit, getPasswordFailureLimit } from './auth-limits';
import { createSession } from './auth-sessions';
import { verifyPassword } from './passwords';
import { limitFailedAttempts } from './rate-limits';

export async function signIn(
  context: ServerContext,
  { email, password }: SignInRequest,
  clientAddress: string,
): Promise<AuthSession> {
  const limits = [getAddressFailureLimit(clientAddress), getPasswordFailureLimit(email)];

  return limitFailedAttempts(context, limits, async () => {
    const user = await findUserByEmail(context.database, email);
    const isPasswordValid = await verifyPassword(password, user?.passwordHash ?? null);
    if (user === undefined || !isPasswordValid) {
      throw createCredentialsError();
    }

    return context.database.transaction().execute(async (transaction) => {
      // A password reset or an account deletion can commit while bcrypt runs.
      const { passwordHash } = await lockUser(transaction, user.id);
      if (passwordHash !== user.passwordHash) {
        throw createCredentialsError();
      }
      return createSession(transaction, user.id, context.clock.now());
    });
  });
}

function createCredentialsError(): UnauthorizedError {
  return new UnauthorizedError('invalid_credentials', 'email and password match no account');
}
