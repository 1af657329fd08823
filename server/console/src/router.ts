import { lazy } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { getSessionState, refreshSession } from './api/session.ts';
import { RouteError } from './layout/route-error.tsx';
import { SessionGuard } from './layout/session-guard.tsx';
import { PageSpinner } from './ui/page-spinner.tsx';

async function restoreSession(): Promise<void> {
  if (!getSessionState().session) await refreshSession();
}

const signedInRoutes: RouteObject[] = [
  { index: true, Component: lazy(() => import('./features/overview/overview-page.tsx')) },
  { path: 'export', Component: lazy(() => import('./features/export/export-page.tsx')) },
  { path: 'people', Component: lazy(() => import('./features/users/users-page.tsx')) },
  { path: 'import', Component: lazy(() => import('./features/import/import-page.tsx')) },
  {
    path: 'deletion-requests',
    Component: lazy(() => import('./features/deletion-requests/deletion-requests-page.tsx')),
  },
  { path: 'organization', Component: lazy(() => import('./features/organization/organization-page.tsx')) },
  { path: 'subscription', Component: lazy(() => import('./features/subscription/subscription-page.tsx')) },
  { path: 'audit-log', Component: lazy(() => import('./features/audit-log/audit-log-page.tsx')) },
  { path: '*', Component: lazy(() => import('./layout/not-found-page.tsx')) },
];

const rootRoute: RouteObject = {
  ErrorBoundary: RouteError,
  HydrateFallback: PageSpinner,
  children: [
    { path: 'setup', Component: lazy(() => import('./features/auth/setup-page.tsx')) },
    { path: 'reset-password', Component: lazy(() => import('./features/auth/reset-password-page.tsx')) },
    {
      loader: restoreSession,
      Component: SessionGuard,
      children: [{ Component: lazy(() => import('./layout/console-layout.tsx')), children: signedInRoutes }],
    },
  ],
};

export const router = createBrowserRouter([rootRoute], { basename: '/console' });
