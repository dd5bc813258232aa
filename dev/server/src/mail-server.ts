import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import type { ReceivedMail } from '@inbox/simulator';
import getPort from 'get-port';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface MailServer {
  url: string;
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server that records every mail and forwards none. */
export async function startMailServer(): Promise<MailServer> {
  const mails: ReceivedMail[] = [];

  async function recordMail(stream: NodeJS.ReadableStream): Promise<void> {
    const { to, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    mails.push({ to: to?.[0]?.address ?? '', subject, text, html });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      recordMail(stream).then(() => callback(), callback);
    },
  });
  const port = await getPort({ host: '127.0.0.1' });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');

  return { url: `smtp://127.0.0.1:${port}`, mails, stop: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
