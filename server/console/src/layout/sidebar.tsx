import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import logoUrl from '../assets/logo.svg';
import { useDeletionRequestBadge } from '../features/deletion-requests/use-deletion-requests.ts';
import { useCurrentUser } from '../lib/current-user.ts';
import { AccountMenu } from './account-menu.tsx';
import { NAVIGATION_GROUPS } from './navigation.ts';
import { SidebarLink } from './sidebar-link.tsx';

interface SidebarProps {
  isCollapsed?: boolean;
  onNavigate?(): void;
}

export function Sidebar({ isCollapsed = false, onNavigate }: SidebarProps): ReactElement {
  const { organization } = useCurrentUser();
  const deletionRequestBadge = useDeletionRequestBadge();

  return (
    <div className="flex h-full flex-col overflow-hidden bg-inset">
      <div className="flex h-14 shrink-0 items-center gap-2.5 px-3">
        <img src={logoUrl} alt="" className="size-8 shrink-0" />
        <div className="min-w-0">
          <p className="truncate font-bold" title={organization.name}>
            {organization.name}
          </p>
          <p className="truncate text-t2 text-muted">Roomtrue console</p>
        </div>
      </div>
      <nav aria-label="Main" className="flex-1 overflow-x-hidden overflow-y-auto px-2 pb-2">
        {NAVIGATION_GROUPS.map(({ label, items }) => (
          <div key={label} className="mt-4 flex flex-col gap-0.5">
            <p className={clsx('px-2.75 pb-1 text-t2 font-medium text-muted', isCollapsed && 'invisible')}>{label}</p>
            {items.map((item) => (
              <SidebarLink
                key={item.path}
                item={item}
                badge={item.path === '/deletion-requests' ? deletionRequestBadge : undefined}
                isCollapsed={isCollapsed}
                onClick={onNavigate}
              />
            ))}
          </div>
        ))}
      </nav>
      <div className="border-t border-divider p-2">
        <AccountMenu />
      </div>
    </div>
  );
}
