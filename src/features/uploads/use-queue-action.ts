import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design';

interface QueueAction {
  isPending: boolean;
  runAction: (action: () => Promise<void>) => void;
}

/** Runs a change to the upload queue. It needs no connection, so it fails only when the phone cannot write. */
export function useQueueAction(): QueueAction {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);

  function runAction(action: () => Promise<void>): void {
    setIsPending(true);
    action()
      .catch(() => showToast(t('uploads.saveFailed'), 'critical'))
      .finally(() => setIsPending(false));
  }

  return { isPending, runAction };
}
