import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

const TIMEOUT_MS = 10_000;

interface SmtpMailerOptions {
  /** `smtp://user:password@host:587` for STARTTLS, or `smtps://user:password@host:465` for implicit TLS. */
  url: string;
  from: string;
  /** Rejects a server that offers no TLS, before sending credentials or mail. */
  requireTls: boolean;
}

/** A server's rejection usually quotes the address, which must not reach the log. */
function redactRecipient(error: Error, recipient: string): Error {
  error.message = error.message.replaceAll(recipient, 'recipient');
  error.stack = error.stack?.replaceAll(recipient, 'recipient');
  return error;
}

export function createSmtpMailer({ url, from, requireTls }: SmtpMailerOptions): Mailer {
  // The URL is parsed here because nodemailer lets its query string override any option, requireTLS included.
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = createTransport({
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: requireTls,
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ from, ...mail });
      } catch (error) {
        throw error instanceof Error ? redactRecipient(error, mail.to) : error;
      }
    },
  };
}
