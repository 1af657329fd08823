import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction, MenuButton, navigateBack } from '@/design';
import { useQueueAction } from '@/features/uploads/use-queue-action';
import { enqueueOperation, useUploadQueue } from '@/lib/upload-queue';

import type { InspectionRun } from '../inspection-run';

export function RunMenu({ run }: { run: InspectionRun }): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const { runAction } = useQueueAction();

  async function discardInspection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('inspections.discard.title'),
      message: t('inspections.discard.message'),
      confirmLabel: t('inspections.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await enqueueOperation(queue, { type: 'discardInspection', inspectionId: run.id, listing: run.listing });
    navigateBack();
  }

  return (
    <MenuButton
      title={run.listing.name}
      actions={[
        { label: t('uploads.title'), icon: CloudUpload, onPress: () => router.navigate('/uploads') },
        {
          label: t('inspections.discard.action'),
          icon: Trash,
          isDestructive: true,
          onPress: () => runAction(discardInspection),
        },
      ]}
    />
  );
}
