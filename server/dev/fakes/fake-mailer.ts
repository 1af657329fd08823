import type { Logger } from 'pino';
import type { Mail, Mailer } from '../../src/adapters/mailer/mailer.ts';

export interface FakeMailer extends Mailer {
  sentMails: Mail[];
}

export function createFakeMailer(logger: Logger): FakeMailer {
  const sentMails: Mail[] = [];

  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
      logger.info(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}`);
    },
  };
}
