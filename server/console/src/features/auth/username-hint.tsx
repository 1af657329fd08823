import type { ReactElement } from 'react';

/** Tells a password manager which account a new password belongs to. */
export function UsernameHint({ email }: { email: string }): ReactElement {
  return <input hidden readOnly type="email" autoComplete="username" value={email} />;
}
