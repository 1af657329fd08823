import { ChevronsUpDown, KeyRound, LogOut } from 'lucide-react';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { requestSignOut } from '../features/auth/request-sign-out.ts';
import { useCurrentUser } from '../lib/current-user.ts';
import { Avatar } from '../ui/avatar.tsx';
import { Menu } from '../ui/menu.tsx';

const ChangePasswordDialog = lazy(() => import('../features/auth/change-password-dialog.tsx'));

export function AccountMenu(): ReactElement {
  const { displayName, email } = useCurrentUser();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <>
      <Menu
        align="start"
        items={[
          { label: 'Change password', icon: KeyRound, onSelect: () => setIsChangingPassword(true) },
          { label: 'Sign out', icon: LogOut, onSelect: requestSignOut },
        ]}
      >
        <button
          type="button"
          className="flex h-12 w-full items-center gap-2.5 overflow-hidden rounded-r2_5 px-1 text-left transition-colors hover:bg-fill"
        >
          <span className="sr-only">Account menu:</span>
          <Avatar name={displayName} />
          <span className="min-w-0 flex-1">
            <span className="block truncate font-medium">{displayName}</span>
            <span className="block truncate text-t2 text-muted">{email}</span>
          </span>
          <ChevronsUpDown className="size-4 shrink-0 text-muted" />
        </button>
      </Menu>
      <Suspense>{isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}</Suspense>
    </>
  );
}
