import { clsx } from 'clsx';
import { Suspense, useRef, useState, type ReactElement } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { SubscriptionBanner } from '../features/subscription/subscription-banner.tsx';
import { Button } from '../ui/button.tsx';
import { PageSpinner } from '../ui/page-spinner.tsx';
import { Sidebar } from './sidebar.tsx';
import { TopBar } from './top-bar.tsx';

export default function ConsoleLayout(): ReactElement {
  const { pathname } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <div className="flex min-h-dvh">
      <Button
        variant="brand"
        onClick={() => mainRef.current?.focus({ preventScroll: true })}
        className="fixed -top-20 left-2 z-30 focus:top-2"
      >
        Skip to content
      </Button>
      <aside
        className={clsx(
          'sticky top-0 box-content h-dvh shrink-0 border-r border-divider max-md:hidden',
          'motion-safe:transition-[width] motion-safe:duration-200',
          isCollapsed ? 'w-14' : 'w-60',
        )}
      >
        <Sidebar isCollapsed={isCollapsed} />
      </aside>
      <div className="min-w-0 flex-1">
        <TopBar isSidebarCollapsed={isCollapsed} onToggleSidebar={() => setIsCollapsed(!isCollapsed)} />
        <main
          ref={mainRef}
          tabIndex={-1}
          className="mx-auto flex max-w-7xl flex-col gap-4 px-4 py-6 outline-none md:p-8"
        >
          <SubscriptionBanner />
          <Suspense key={pathname} fallback={<PageSpinner />}>
            <Outlet />
          </Suspense>
        </main>
      </div>
      <ScrollRestoration />
    </div>
  );
}
