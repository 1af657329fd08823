import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from './confirm-dialog.tsx';

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While it is mounted, leaving or reloading the page needs a confirmation. The router supports one at a time. */
export function NavigationGuard({ description }: { description: string }): ReactNode {
  const blocker = useBlocker(true);
  useBeforeUnload(preventUnload);
  if (blocker.state !== 'blocked') return null;

  return (
    <ConfirmDialog
      isDestructive
      title="Leave this page?"
      description={description}
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={blocker.proceed}
      onCancel={blocker.reset}
    />
  );
}
