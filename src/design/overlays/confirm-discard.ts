import type { TFunction } from 'i18next';

import { confirmAction } from './confirm-action';

export function confirmDiscard(t: TFunction): Promise<boolean> {
  return confirmAction({
    title: t('design.discard.title'),
    message: t('design.discard.message'),
    confirmLabel: t('design.discard.confirm'),
    cancelLabel: t('design.discard.cancel'),
    isDestructive: true,
  });
}
