import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { QueryProvider } from '@/lib/api';
import type { CurrentUser } from './session-storage';
import { useSessionStore } from './session-store';

const CurrentUserContext = createContext<CurrentUser | null>(null);

/** Renders `children` only while a user is signed in. Their state and query cache never outlive that user's session. */
export function CurrentUserProvider({ children }: PropsWithChildren): ReactNode {
  const user = useSessionStore((state) => state.session?.user);
  if (user === undefined) {
    return null;
  }

  return (
    <CurrentUserContext key={user.id} value={user}>
      <QueryProvider>{children}</QueryProvider>
    </CurrentUserContext>
  );
}

export function useCurrentUser(): CurrentUser {
  const user = use(CurrentUserContext);
  if (user === null) {
    throw new Error('useCurrentUser was called outside CurrentUserProvider');
  }
  return user;
}

/** In the app, an administrator acts as a Manager. */
export function useIsManager(): boolean {
  return useCurrentUser().role !== 'reporter';
}
