import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { resolveConfirmRequest, useConfirmStore } from './confirm-action';
import { ModalLayer } from './modal-layer';
import { hideToast, useToastStore } from './show-toast';
import { Toast } from './toast';
import { useModalStack } from './use-modal-presence';

function resetOverlays(): void {
  resolveConfirmRequest(false);
  hideToast();
}

/** Renders the confirmation dialog and the toast while no sheet or viewer is open. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const hasConfirmRequest = useConfirmStore(({ request }) => request !== null);
  const hasModal = useModalStack(({ ids }) => ids.length > 0);
  const toastMessage = useToastStore(({ message }) => message);

  useEffect(() => resetOverlays, []);

  return (
    <>
      {children}
      <ModalLayer isOpen={hasConfirmRequest} />
      {toastMessage && !hasModal && <Toast message={toastMessage} />}
    </>
  );
}
