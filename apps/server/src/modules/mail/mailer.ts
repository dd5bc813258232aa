import { ConflictError } from '../../http/api-errors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function requireMailer(mailer: Mailer | null): Mailer {
  if (mailer === null) {
    throw new ConflictError('mail_not_configured', 'Cannot send mail: SMTP_URL is not set');
  }
  return mailer;
}
