import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import type { NavigationItem } from './navigation.ts';

interface SidebarLinkProps {
  item: NavigationItem;
  badge?: string;
  isCollapsed: boolean;
  onClick?(): void;
}

export function SidebarLink({ item, badge, isCollapsed, onClick }: SidebarLinkProps): ReactElement {
  return (
    <NavLink
      end
      to={item.path}
      title={isCollapsed ? item.label : undefined}
      onClick={onClick}
      className={({ isActive }) =>
        clsx(
          'relative flex h-10 items-center gap-3 rounded-r2_5 px-2.75 font-medium whitespace-nowrap -outline-offset-2',
          'transition-colors pointer-coarse:h-11',
          isActive ? 'bg-fill-pressed' : 'text-muted hover:bg-fill hover:text-text',
        )
      }
    >
      <item.icon className="size-4.5 shrink-0" />
      <span className={clsx(isCollapsed && 'sr-only')}>{item.label}</span>
      {badge && (
        <span
          className={clsx(
            'grid h-4.5 min-w-4.5 place-items-center rounded-full bg-brand-fill px-1 text-t1 font-bold text-white',
            isCollapsed ? 'absolute top-0 right-0' : 'ml-auto',
          )}
        >
          {badge}
        </span>
      )}
    </NavLink>
  );
}
