import { ChevronRight, PanelLeft } from 'lucide-react';
import type { ReactElement } from 'react';
import { Form, matchPath, useLocation } from 'react-router';
import { IconButton } from '../ui/icon-button.tsx';
import { SearchField } from '../ui/search-field.tsx';
import { NavigationDrawer } from './navigation-drawer.tsx';
import { NAVIGATION_GROUPS } from './navigation.ts';

const BREADCRUMBS = NAVIGATION_GROUPS.flatMap((group) =>
  group.items.map((item) => ({ ...item, groupLabel: group.label })),
);

interface TopBarProps {
  isSidebarCollapsed: boolean;
  onToggleSidebar(): void;
}

export function TopBar({ isSidebarCollapsed, onToggleSidebar }: TopBarProps): ReactElement {
  const { pathname } = useLocation();
  const breadcrumb = BREADCRUMBS.find(({ path }) => matchPath(path, pathname));

  return (
    <header className="sticky top-0 z-10 flex h-14 items-center gap-2 border-b border-divider bg-card/90 px-2 backdrop-blur md:pr-8 md:pl-6">
      <NavigationDrawer />
      <IconButton
        icon={PanelLeft}
        label={isSidebarCollapsed ? 'Expand sidebar' : 'Collapse sidebar'}
        onClick={onToggleSidebar}
        className="max-md:hidden"
      />
      {breadcrumb && (
        <p className="flex items-center gap-1.5 whitespace-nowrap text-muted">
          {breadcrumb.groupLabel}
          <ChevronRight className="size-3.5" />
          <span className="font-medium text-text">{breadcrumb.label}</span>
        </p>
      )}
      {breadcrumb?.path !== '/people' && (
        <Form role="search" action="/people" className="ml-auto w-65 max-sm:hidden">
          <SearchField name="search" label="Find a person" />
        </Form>
      )}
    </header>
  );
}
