import type { Mail, Mailer } from '../src/modules/mail/mailer';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    return Promise.resolve();
  }
}
