import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Camera } from '@/features/camera/camera';
import { useCloseWhenDone } from '@/features/camera/use-close-when-done';
import { enqueueOperation, useUploadQueue, type NamedEntity } from '@/lib/upload-queue';
import type { LocalPhoto } from '@/services/photo-processor';

interface ReferenceCaptureProps {
  listing: NamedEntity;
  room: NamedEntity;
  caption: string;
  replacesShotId?: string;
  /** Called once the photo is queued, or when the user closes the camera. */
  onClose: () => void;
}

export function ReferenceCapture({
  listing,
  room,
  caption,
  replacesShotId,
  onClose,
}: ReferenceCaptureProps): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const [isDone, setIsDone] = useState(false);
  useCloseWhenDone(isDone, onClose);

  async function savePhoto(photo: LocalPhoto): Promise<void> {
    await enqueueOperation(queue, { type: 'uploadReferenceShot', listing, room, caption, replacesShotId }, photo);
    setIsDone(true);
  }

  return (
    <Camera
      title={room.name}
      subtitle={t('uploads.referencePhoto')}
      caption={caption}
      hint={t('camera.hints.reference')}
      onCapture={savePhoto}
      onClose={onClose}
    />
  );
}
