import nodemailer from 'nodemailer';
import type { Configuration } from '../../configuration';
import { BadGatewayError } from '../../http/api-errors';
import type { Logger } from '../../logger';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Configuration, logger: Logger): Mailer | null {
  if (SMTP_URL === undefined) {
    return null;
  }

  const from = MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`;
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        logger.error({ error }, 'SMTP delivery failed');
        // An SMTP error can quote the recipient, and the job table stores the message of a thrown error.
        throw new BadGatewayError('provider_error', 'The server at SMTP_URL did not accept the mail');
      }
    },
  };
}
