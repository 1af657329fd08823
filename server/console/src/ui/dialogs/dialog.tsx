import { clsx } from 'clsx';
import { Dialog as RadixDialog } from 'radix-ui';
import { useState, type ReactElement, type ReactNode } from 'react';

interface DialogProps {
  title: string;
  description: string;
  isConfirmation?: boolean;
  /** Called for Escape and for a click outside. Without it, only the dialog's own buttons close it. */
  onDismiss?(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, description, isConfirmation, onDismiss, children }: DialogProps): ReactElement {
  const [opener] = useState(() => document.activeElement);

  // Radix restores the focus only to its own Trigger, which a dialog that is mounted on demand does not have.
  function restoreFocus(): void {
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    // The opener can be gone, as with the row of a completed request.
    if (document.activeElement === document.body) document.querySelector('main')?.focus({ preventScroll: true });
  }

  return (
    <RadixDialog.Root open onOpenChange={() => onDismiss?.()}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-20 flex items-center justify-center bg-scrim p-3 motion-safe:animate-fade-in">
          <RadixDialog.Content
            role={isConfirmation ? 'alertdialog' : 'dialog'}
            onCloseAutoFocus={restoreFocus}
            className={clsx(
              'relative flex max-h-full w-full scroll-py-24 flex-col gap-5 overflow-y-auto rounded-r5 bg-floating px-6 pt-6',
              'shadow-high outline-none motion-safe:animate-zoom-in',
              isConfirmation ? 'max-w-sm' : 'max-w-lg',
            )}
          >
            <div className="wrap-anywhere">
              <RadixDialog.Title className="text-t8 font-bold tracking-tight">{title}</RadixDialog.Title>
              <RadixDialog.Description className="mt-1.5 leading-normal text-muted">
                {description}
              </RadixDialog.Description>
            </div>
            {children}
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
