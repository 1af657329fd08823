import { waitFor } from '@testing-library/react-native';
import { runServerCommand } from './server';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export async function waitForMail(recipient: string): Promise<Mail> {
  return waitFor(async () => {
    const mail = (await runServerCommand<Mail[]>('listSentMails')).find(({ to }) => to === recipient);
    if (!mail) throw new Error(`no mail was sent to recipient=${recipient}`);
    return mail;
  });
}
