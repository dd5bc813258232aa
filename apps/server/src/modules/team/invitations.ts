import type { CreateTeamMemberRequest, TeamMember } from '@inbox/domain';
import { addDays } from 'date-fns/addDays';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { NotFoundError } from '../../http/api-errors';
import { getInvitationLimit } from '../auth/auth-limits';
import { generateEmailCode, hashEmailCode } from '../auth/email-codes';
import { consumeAttempt } from '../auth/rate-limits';
import { composeInvitationMail, getMailLanguage } from '../mail/account-mails';
import { requireMailer } from '../mail/mailer';
import { findUserByEmail, getUser } from '../users/users';
import type { MembershipKey } from '../workspaces/memberships';
import { getWorkspaceName } from '../workspaces/workspaces';

const INVITATION_LIFETIME_DAYS = 7;

/** Inviting an email again replaces its code. The mail is sent first, so an SMTP failure changes nothing. */
export async function sendInvitation(
  context: ServerContext,
  { workspaceId, userId: inviterId }: MembershipKey,
  { email, displayName, role, locale }: CreateTeamMemberRequest,
): Promise<TeamMember> {
  const { database, configuration, clock } = context;
  const mailer = requireMailer(context.mailer);
  await consumeAttempt(context, [getInvitationLimit(workspaceId)]);

  const inviter = await getUser(database, inviterId);
  const invitee = await findUserByEmail(database, email);
  const code = generateEmailCode();
  const recipient = { to: email, code, language: getMailLanguage([invitee?.locale, locale, inviter.locale]) };
  await mailer.sendMail(
    composeInvitationMail(recipient, {
      inviterName: inviter.displayName,
      workspaceName: await getWorkspaceName(database, workspaceId),
      serverUrl: configuration.PUBLIC_URL,
      lifetimeDays: INVITATION_LIFETIME_DAYS,
    }),
  );

  const createdAt = clock.now();
  const expiresAt = addDays(createdAt, INVITATION_LIFETIME_DAYS);
  const invitation = { displayName, role, codeHash: hashEmailCode(configuration, email, code), createdAt, expiresAt };
  const { id } = await database
    .insertInto('invitations')
    .values({ workspaceId, email, ...invitation })
    .onConflict((conflict) => conflict.columns(['email', 'workspaceId']).doUpdateSet(invitation))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, email, displayName, role, status: 'invited', createdAt: createdAt.toISOString() };
}

export async function revokeInvitation(database: Database, workspaceId: string, invitationId: string): Promise<void> {
  await database
    .deleteFrom('invitations')
    .where('id', '=', invitationId)
    .where('workspaceId', '=', workspaceId)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', `Invitation not found: invitationId=${invitationId}`),
    );
}
