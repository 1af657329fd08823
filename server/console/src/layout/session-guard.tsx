import { lazy, type ReactElement } from 'react';
import { QueryProvider } from '../api/query-provider.tsx';
import { useSessionState } from '../api/session.ts';
import { PasswordGuard } from './password-guard.tsx';

const SignInPage = lazy(() => import('../features/auth/sign-in-page.tsx'));

/** Shows Sign in without changing the URL, so that a link from a mail opens its page afterwards. */
export function SessionGuard(): ReactElement {
  const { session } = useSessionState();
  if (!session) return <SignInPage />;

  // The key gives each user an empty cache.
  return (
    <QueryProvider key={session.user.id}>
      <PasswordGuard initialUser={session.user} />
    </QueryProvider>
  );
}
