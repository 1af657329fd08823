import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction } from '@/design';
import { useApiMutation } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';

export function DiscardButton({ inspectionId }: { inspectionId: string }): ReactElement {
  const { t } = useTranslation();
  const mutation = useApiMutation('discardInspection', { onError: showErrorToast });

  async function discardInspection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('inspections.discard.title'),
      message: t('review.discardMessage'),
      confirmLabel: t('inspections.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ path: { inspectionId } });
  }

  return (
    <Button
      variant="critical"
      label={t('inspections.discard.action')}
      isLoading={mutation.isPending}
      onPress={() => void discardInspection()}
    />
  );
}
