import { StrictMode, Suspense } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { QueryProvider } from './api/query-provider.tsx';
import { router } from './router.ts';
import { PageSpinner } from './ui/page-spinner.tsx';
import { ToastRegion } from './ui/toast-region.tsx';
import './styles.css';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id=root');

createRoot(rootElement).render(
  <StrictMode>
    <QueryProvider>
      <Suspense fallback={<PageSpinner />}>
        <RouterProvider router={router} />
      </Suspense>
    </QueryProvider>
    <ToastRegion />
  </StrictMode>,
);
