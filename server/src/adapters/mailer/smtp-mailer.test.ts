import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { serializeError } from '../../logger.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const FROM = 'Roomtrue <roomtrue@example.com>';
const MAIL = { to: 'maria@example.com', subject: 'Your code', text: 'The code is 12345678.' };

async function startPlaintextSmtpServer() {
  const messages: { recipients: string[]; user: unknown; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    authOptional: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      callback(password === 'p@ss' ? null : new Error('Invalid login'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(address === MAIL.to ? null : new Error(`<${address}>: User unknown`));
    },
    async onData(stream, { envelope, user }, callback) {
      messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), user, source: await text(stream) });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  return { host: `127.0.0.1:${listener.address().port}`, messages };
}

it('delivers the mail to its recipient', async () => {
  const { host, messages } = await startPlaintextSmtpServer();

  await createSmtpMailer({ url: `smtp://${host}`, from: FROM, requireTls: false }).sendMail(MAIL);

  expect(messages[0].recipients).toEqual(['maria@example.com']);
  expect(messages[0].source).toContain('From: Roomtrue <roomtrue@example.com>');
  expect(messages[0].source).toContain('Subject: Your code');
  expect(messages[0].source).toContain('The code is 12345678.');
});

it('authenticates with the percent-decoded credentials of the URL', async () => {
  const { host, messages } = await startPlaintextSmtpServer();
  const url = `smtp://roomtrue%40example.com:p%40ss@${host}`;

  await createSmtpMailer({ url, from: FROM, requireTls: false }).sendMail(MAIL);

  expect(messages[0].user).toBe('roomtrue@example.com');
});

it('rejects when the server refuses the credentials', async () => {
  const { host } = await startPlaintextSmtpServer();
  const mailer = createSmtpMailer({ url: `smtp://roomtrue:wrong@${host}`, from: FROM, requireTls: false });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'EAUTH' });
});

it('sends nothing to a server without TLS when requireTls is true', async () => {
  const { host, messages } = await startPlaintextSmtpServer();
  const mailer = createSmtpMailer({ url: `smtp://${host}?requireTLS=false`, from: FROM, requireTls: true });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
  expect(messages).toEqual([]);
});

it("keeps a rejected recipient's address out of the logged error", async () => {
  const { host } = await startPlaintextSmtpServer();
  const mailer = createSmtpMailer({ url: `smtp://${host}`, from: FROM, requireTls: false });

  const logLine = JSON.stringify(await mailer.sendMail({ ...MAIL, to: 'joel@example.com' }).catch(serializeError));

  expect(logLine).toContain('550 <recipient>: User unknown');
  expect(logLine).not.toContain('joel@example.com');
});
