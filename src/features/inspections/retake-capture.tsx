import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design';
import { useCloseWhenDone } from '@/features/camera/use-close-when-done';
import type { Schemas } from '@/lib/api';
import { useRetakeProgress, useStoreOpenedRetake } from '@/lib/upload-queue';

import { CheckPhotoCamera } from './check-photo-camera';

interface RetakeCaptureProps {
  retake: Schemas['RetakeRequest'];
  /** Called once every shot has a new photo, or when the user closes the camera. */
  onClose: () => void;
}

export function RetakeCapture({ retake, onClose }: RetakeCaptureProps): ReactNode {
  const { t } = useTranslation();
  const { nextShot, remainingCount } = useRetakeProgress(retake);
  useStoreOpenedRetake(retake);
  useCloseWhenDone(remainingCount === 0, onClose);

  const shot = nextShot ?? retake.room.shots.at(-1);
  if (!shot) return null;

  return (
    <CheckPhotoCamera
      inspectionId={retake.inspectionId}
      retakeRequestId={retake.id}
      listing={retake.listing}
      room={retake.room}
      shot={shot}
      subtitle={t('inspections.retake.subtitle', { listing: retake.listing.name })}
      notice={retake.reason}
      onSaved={() => {
        if (remainingCount === 1) showToast(t('inspections.retake.saved'));
      }}
      onClose={onClose}
    />
  );
}
