import Camera from 'lucide-react-native/icons/camera';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, confirmAction } from '@/design';
import { useQueueAction } from '@/features/uploads/use-queue-action';
import { enqueueOperation, useUploadQueue } from '@/lib/upload-queue';

import { getFlaggedShots, type InspectionRun, type RunRoom } from '../inspection-run';
import { openCameraAtRoom, openCameraForShots } from '../open-camera';

export function RunActions({ run, room }: { run: InspectionRun; room: RunRoom | undefined }): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const { isPending, runAction } = useQueueAction();
  const pendingRoom = room?.status === 'pending' ? room : run.rooms.find(({ status }) => status === 'pending');

  async function submitInspection(): Promise<void> {
    const flaggedCount = run.rooms.filter(({ status }) => status === 'flagged').length;
    const isConfirmed =
      flaggedCount === 0 ||
      (await confirmAction({
        title: t('inspections.submit.flaggedTitle', { count: flaggedCount }),
        message: t('inspections.submit.flaggedMessage'),
        confirmLabel: t('inspections.submit.confirm'),
      }));
    if (isConfirmed)
      await enqueueOperation(queue, { type: 'submitInspection', inspectionId: run.id, listing: run.listing });
  }

  if (room?.status === 'flagged') {
    return (
      <ActionBar>
        {pendingRoom ? (
          <Button
            variant="neutral"
            label={t('inspections.run.nextRoom')}
            onPress={() => openCameraAtRoom(run, pendingRoom)}
          />
        ) : (
          <Button
            variant="neutral"
            label={t('inspections.submit.short')}
            isLoading={isPending}
            onPress={() => runAction(submitInspection)}
          />
        )}
        <Button
          label={t('inspections.run.fixAndRetake')}
          onPress={() => openCameraForShots(run, getFlaggedShots(room))}
        />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      {pendingRoom ? (
        <Button
          icon={Camera}
          label={t('inspections.run.photographRoom', { room: pendingRoom.name })}
          onPress={() => openCameraAtRoom(run, pendingRoom)}
        />
      ) : (
        <Button
          icon={Send}
          label={t('inspections.submit.action')}
          isLoading={isPending}
          onPress={() => runAction(submitInspection)}
        />
      )}
    </ActionBar>
  );
}
