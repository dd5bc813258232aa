import { expect } from './fixtures';

const EMAIL_CODE_PATTERN = /^\d{8}$/m;

/** Returns the code of the first mail that the local SMTP server receives for `email`. */
export async function waitForEmailCode(stack, email) {
  const findCode = () => stack.mails.find(({ to }) => to === email)?.text.match(EMAIL_CODE_PATTERN)[0];
  await expect.poll(findCode).toBeDefined();
  return findCode();
}

export async function addMembership({ database }, member, workspace, role = 'agent') {
  const { workspaceId } = workspace.admin;
  await database.insertInto('memberships').values({ workspaceId, userId: member.userId, role }).execute();
}

/** The app registers its push token in the background after sign-in. */
export async function waitForPushRegistration({ database }, member) {
  const tokenQuery = database
    .selectFrom('deviceTokens')
    .innerJoin('authSessions', 'authSessions.id', 'authSessionId')
    .select('token')
    .where('userId', '=', member.userId);
  await expect.poll(() => tokenQuery.execute()).toHaveLength(1);
}

export async function revokeSessions({ database }, member) {
  await database.deleteFrom('authSessions').where('userId', '=', member.userId).execute();
}
