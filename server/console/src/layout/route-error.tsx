import { CloudAlert, RotateCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { useRouteError } from 'react-router';
import { getErrorMessage } from '../api/error-messages.ts';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';

/** Reloads the document, which also recovers from a page chunk that a new release has removed. */
export function RouteError(): ReactElement {
  const error = useRouteError();

  return (
    <main className="grid min-h-dvh place-items-center">
      <EmptyState
        icon={CloudAlert}
        tone="critical"
        title="Couldn’t open this page"
        description={getErrorMessage(error)}
      >
        <Button variant="brand" icon={RotateCw} onClick={() => location.reload()}>
          Try again
        </Button>
      </EmptyState>
    </main>
  );
}
