import { once } from 'node:events';
import { createSmtpMailer } from '@watchlamp/server/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback. It refuses recipients whose address starts with "unknown". */
export async function startSmtpInbox() {
  const messages: { to: string; subject: string; text: string; code: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      done(address.startsWith('unknown') ? new Error('No such mailbox') : null);
    },
    async onData(stream, _session, done) {
      const { to, subject, text } = await simpleParser(stream);
      messages.push({ to: to.text, subject, text, code: /Code: (\S+)/.exec(text)[1] });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    messages,
    mailer: createSmtpMailer(
      `smtp://127.0.0.1:${listener.address().port}`,
      'watchlamp@example.org',
    ),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
