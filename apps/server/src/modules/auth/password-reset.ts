import {
  idSchema,
  languageSchema,
  type ConfirmPasswordResetRequest,
  type RequestPasswordResetRequest,
  type VerifyEmailCodeRequest,
} from '@inbox/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs/job-queue';
import { composePasswordResetMail, getMailLanguage } from '../mail/account-mails';
import { requireMailer } from '../mail/mailer';
import { findUserByEmail, lockUser } from '../users/users';
import { getCodeFailureLimits, getPasswordFailureLimit, getResetRequestLimits } from './auth-limits';
import { replaceVerifiedPassword } from './change-password';
import { createInvalidCodeError, generateEmailCode, hashEmailCode } from './email-codes';
import { consumeAttempt, limitFailedAttempts, resetRateLimit } from './rate-limits';

export const SEND_RESET_CODE_JOB = 'send_reset_code';
const MAX_SEND_ATTEMPTS = 5;
const RESET_CODE_LIFETIME_MINUTES = 15;

const resetJobSchema = z.object({ userId: idSchema.nullable(), language: languageSchema });

/** An unknown email runs the same statements as a known one, so the response time reveals nothing. */
export async function requestPasswordReset(
  context: ServerContext,
  { email, locale }: RequestPasswordResetRequest,
  clientAddress: string,
): Promise<void> {
  requireMailer(context.mailer);
  await consumeAttempt(context, getResetRequestLimits(email, clientAddress));

  const user = await findUserByEmail(context.database, email);
  const job: z.infer<typeof resetJobSchema> = {
    userId: user?.id ?? null,
    language: getMailLanguage([user?.locale, locale]),
  };
  await enqueueJob(context.database, SEND_RESET_CODE_JOB, job, { maxAttempts: MAX_SEND_ATTEMPTS });
}

/** The code is generated here, so that the job table never holds it. */
export async function sendResetCode(
  { database, configuration, clock, mailer }: ServerContext,
  payload: unknown,
): Promise<void> {
  const { userId, language } = resetJobSchema.parse(payload);
  const user = await database.selectFrom('users').select(['id', 'email']).where('id', '=', userId).executeTakeFirst();
  if (!user?.email) {
    return;
  }

  const code = generateEmailCode();
  const storedCode = {
    codeHash: hashEmailCode(configuration, user.email, code),
    expiresAt: addMinutes(clock.now(), RESET_CODE_LIFETIME_MINUTES),
  };
  await database
    .insertInto('passwordResetCodes')
    .values({ userId: user.id, ...storedCode })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(storedCode))
    .execute();
  await requireMailer(mailer).sendMail(
    composePasswordResetMail({ to: user.email, language, code }, RESET_CODE_LIFETIME_MINUTES),
  );
}

/** Checks the code without consuming it. */
export async function verifyResetCode(
  context: ServerContext,
  { email, code }: VerifyEmailCodeRequest,
  clientAddress: string,
): Promise<{ userId: string; codeHash: Buffer }> {
  return limitFailedAttempts(context, getCodeFailureLimits(email, clientAddress), () =>
    context.database
      .selectFrom('passwordResetCodes')
      .innerJoin('users', 'users.id', 'passwordResetCodes.userId')
      .select(['userId', 'codeHash'])
      .where('email', '=', email)
      .where('codeHash', '=', hashEmailCode(context.configuration, email, code))
      .where('expiresAt', '>', context.clock.now())
      .executeTakeFirstOrThrow(createInvalidCodeError),
  );
}

export async function confirmPasswordReset(
  context: ServerContext,
  request: ConfirmPasswordResetRequest,
  clientAddress: string,
): Promise<void> {
  const { userId, codeHash } = await verifyResetCode(context, request, clientAddress);

  await context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .deleteFrom('passwordResetCodes')
      .where('userId', '=', userId)
      .where('codeHash', '=', codeHash)
      .returning('userId')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await replaceVerifiedPassword(transaction, userId, request.password, context.clock.now());
  });
  await resetRateLimit(context, getPasswordFailureLimit(request.email));
}
