import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

export const REFUSED_RECIPIENT = 'refused@example.com';

/** Starts an SMTP server that requires a login, for the tests of one file. */
export async function setUpSmtpServer() {
  const receivedMails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === 'inbox' && password === 'smtp-password';
      callback(isValid ? null : new Error('Invalid login'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(address === REFUSED_RECIPIENT ? new Error('Unknown recipient') : null);
    },
    async onData(stream, { envelope }, callback) {
      const source = await readText(stream);
      receivedMails.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, source });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

  return { url: `smtp://inbox:smtp-password@127.0.0.1:${listener.address().port}`, receivedMails };
}
