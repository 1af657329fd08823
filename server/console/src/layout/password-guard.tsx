import { useQuery } from '@tanstack/react-query';
import { lazy, type ReactElement } from 'react';
import { Outlet } from 'react-router';
import { currentUserQueryOptions } from '../api/queries.ts';
import type { Schemas } from '../api/types.ts';
import { CurrentUserContext } from '../lib/current-user.ts';

const SetPasswordPage = lazy(() => import('../features/auth/set-password-page.tsx'));

/** Provides the current user to the child routes, once that user has replaced any temporary password. */
export function PasswordGuard({ initialUser }: { initialUser: Schemas['CurrentUser'] }): ReactElement {
  const { data: user } = useQuery({ ...currentUserQueryOptions, initialData: initialUser, refetchOnMount: false });
  if (user.mustChangePassword) return <SetPasswordPage email={user.email} />;

  return (
    <CurrentUserContext value={user}>
      <Outlet />
    </CurrentUserContext>
  );
}
