import type { AcceptInvitationRequest, InvitationSummary, VerifyEmailCodeRequest } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import type { InvitationRow } from '../../database/tables/accounts';
import { InvalidRequestError } from '../../http/api-errors';
import { getCodeFailureLimits } from '../auth/auth-limits';
import { replaceVerifiedPassword } from '../auth/change-password';
import { createInvalidCodeError, hashEmailCode } from '../auth/email-codes';
import { hashPassword } from '../auth/passwords';
import { limitFailedAttempts } from '../auth/rate-limits';
import { createUser, findUserByEmail } from '../users/users';
import { addMembership, lockWorkspace } from '../workspaces/memberships';
import { getWorkspaceName } from '../workspaces/workspaces';

/** Checks the code without consuming it. */
export async function verifyInvitation(
  context: ServerContext,
  request: VerifyEmailCodeRequest,
  clientAddress: string,
): Promise<InvitationSummary> {
  const { workspaceId } = await getInvitationByCode(context, request, clientAddress);
  const user = await findUserByEmail(context.database, request.email);
  const workspaceName = await getWorkspaceName(context.database, workspaceId);
  return { workspaceId, workspaceName, requiresPassword: !user?.emailVerifiedAt };
}

export async function acceptInvitation(
  context: ServerContext,
  request: AcceptInvitationRequest,
  clientAddress: string,
): Promise<void> {
  const invitation = await getInvitationByCode(context, request, clientAddress);
  const { workspaceId } = invitation;

  await context.database.transaction().execute(async (transaction) => {
    const userId = await prepareVerifiedUser(transaction, invitation, request.password, context.clock.now());
    await lockWorkspace(transaction, workspaceId);
    await transaction
      .deleteFrom('invitations')
      .where('id', '=', invitation.id)
      .where('codeHash', '=', invitation.codeHash)
      .returning('id')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await addMembership(transaction, { workspaceId, userId }, invitation.role);
  });
}

/**
 * Returns the ID of the invitee's account. Someone else may have created an account whose email was never verified,
 * so that account gets a new password before it gains access to another workspace.
 */
async function prepareVerifiedUser(
  transaction: Transaction,
  { email, displayName }: InvitationRow,
  password: string | undefined,
  now: Date,
): Promise<string> {
  const user = await transaction
    .selectFrom('users')
    .select(['id', 'emailVerifiedAt'])
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (user?.emailVerifiedAt) {
    return user.id;
  }
  if (password === undefined) {
    throw new InvalidRequestError('password_required', 'password is required for a new or unverified account');
  }
  if (user === undefined) {
    const passwordHash = await hashPassword(password);
    return createUser(transaction, { email, displayName, passwordHash, emailVerifiedAt: now });
  }
  await replaceVerifiedPassword(transaction, user.id, password, now);
  return user.id;
}

async function getInvitationByCode(
  context: ServerContext,
  { email, code }: VerifyEmailCodeRequest,
  clientAddress: string,
): Promise<InvitationRow> {
  return limitFailedAttempts(context, getCodeFailureLimits(email, clientAddress), () =>
    context.database
      .selectFrom('invitations')
      .selectAll()
      .where('email', '=', email)
      .where('codeHash', '=', hashEmailCode(context.configuration, email, code))
      .where('expiresAt', '>', context.clock.now())
      .executeTakeFirstOrThrow(createInvalidCodeError),
  );
}
