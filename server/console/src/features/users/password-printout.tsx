import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { Schemas } from '../../api/types.ts';
import logoUrl from '../../assets/logo.svg';

const TEXTS_BY_LOCALE: Record<Schemas['Locale'], { email: string; password: string; instructions: string }> = {
  en: {
    email: 'Email',
    password: 'Temporary password',
    instructions: 'Sign in to the Roomtrue app within 7 days, then choose your own password.',
  },
  es: {
    email: 'Correo electrónico',
    password: 'Contraseña temporal',
    instructions: 'Inicia sesión en la app Roomtrue en un plazo de 7 días y elige tu propia contraseña.',
  },
};

/** While it is mounted, the browser prints it in place of the page: one slip per user, in that user's language. */
export function PasswordPrintout({ accounts }: { accounts: Schemas['UserWithPassword'][] }): ReactElement {
  return createPortal(
    <ul data-printout className="hidden grid-cols-2 gap-3 wrap-anywhere print:grid">
      {accounts.map(({ user, temporaryPassword }) => {
        const texts = TEXTS_BY_LOCALE[user.locale];
        return (
          <li
            key={user.id}
            lang={user.locale}
            className="break-inside-avoid rounded-r3 border border-dashed border-disabled p-5"
          >
            <p className="flex items-center gap-2 text-t5 font-bold">
              <img src={logoUrl} alt="" className="size-6" />
              {user.displayName}
            </p>
            <dl>
              <dt className="mt-3 text-t2 text-muted">{texts.email}</dt>
              <dd>{user.email}</dd>
              <dt className="mt-2 text-t2 text-muted">{texts.password}</dt>
              <dd className="font-mono text-t6 font-bold">{temporaryPassword}</dd>
            </dl>
            <p className="mt-3 text-t2 text-muted">{texts.instructions}</p>
          </li>
        );
      })}
    </ul>,
    document.body,
  );
}
