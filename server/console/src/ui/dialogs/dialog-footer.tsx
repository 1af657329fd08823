import type { ReactElement, ReactNode } from 'react';

/** Stays in view, with its error, while the dialog scrolls. */
export function DialogFooter({ error, children }: { error?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <div className="sticky bottom-0 -mx-6 grid gap-3 bg-floating px-6 pt-2 pb-6">
      {error}
      <div className="flex flex-wrap justify-end gap-2 max-sm:*:grow">{children}</div>
    </div>
  );
}
