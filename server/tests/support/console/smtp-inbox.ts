import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

export interface SmtpInbox {
  url: string;
  mails: { recipients: string[]; source: string }[];
  stop(): Promise<void>;
}

/** A real SMTP server on a loopback port, which accepts only TLS connections. */
export async function startSmtpInbox(tlsOptions: { cert: string; key: string }): Promise<SmtpInbox> {
  const mails: SmtpInbox['mails'] = [];
  const smtpServer = new SMTPServer({
    ...tlsOptions,
    secure: true,
    authOptional: true,
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      mails.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtps://127.0.0.1:${z.object({ port: z.int() }).parse(listener.address()).port}`,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
