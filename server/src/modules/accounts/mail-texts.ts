import type { Mail } from '../../adapters/mailer/mailer.ts';
import type { Locale } from '../../db/schema/index.ts';

type MailContent = Omit<Mail, 'to'>;

interface MailTexts {
  formatResetCode(values: { code: string; lifetimeMinutes: number }): MailContent;
  formatDeletionNotice(values: { displayName: string; dueDate: string; consoleUrl: string }): MailContent;
}

export const MAIL_TEXTS: Record<Locale, MailTexts> = {
  en: {
    formatResetCode: ({ code, lifetimeMinutes }) => ({
      subject: 'Your Roomtrue password reset code',
      text: [
        `Your code is ${code}`,
        `Enter it in Roomtrue within ${lifetimeMinutes} minutes to choose a new password. Don't share it with anyone.`,
        "If you didn't ask for this code, you can ignore this email. Your password hasn't changed.",
      ].join('\n\n'),
    }),
    formatDeletionNotice: ({ displayName, dueDate, consoleUrl }) => ({
      subject: 'Data deletion request in Roomtrue',
      text: [
        `${displayName} has asked for their personal data to be deleted.`,
        `Roomtrue will delete it automatically by ${dueDate}. Their account will close, and their work will stay in the history as "Former staff".`,
        `To complete the request sooner, open the console:\n${consoleUrl}`,
      ].join('\n\n'),
    }),
  },
  es: {
    formatResetCode: ({ code, lifetimeMinutes }) => ({
      subject: 'Tu código para restablecer la contraseña de Roomtrue',
      text: [
        `Tu código es ${code}`,
        `Escríbelo en Roomtrue en los próximos ${lifetimeMinutes} minutos para elegir una contraseña nueva. No lo compartas con nadie.`,
        'Si no pediste este código, puedes ignorar este correo. Tu contraseña no ha cambiado.',
      ].join('\n\n'),
    }),
    formatDeletionNotice: ({ displayName, dueDate, consoleUrl }) => ({
      subject: 'Solicitud de eliminación de datos en Roomtrue',
      text: [
        `${displayName} pidió que se eliminen sus datos personales.`,
        `Roomtrue los eliminará automáticamente a más tardar el ${dueDate}. Su cuenta se cerrará y su trabajo quedará en el historial sin su nombre.`,
        `Para completar la solicitud antes, abre la consola:\n${consoleUrl}`,
      ].join('\n\n'),
    }),
  },
};
