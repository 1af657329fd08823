import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Camera } from '@/features/camera/camera';
import type { Schemas } from '@/lib/api';
import { enqueueOperation, useReferenceSource, useUploadQueue, type NamedEntity } from '@/lib/upload-queue';
import type { LocalPhoto } from '@/services/photo-processor';

interface CheckPhotoCameraProps extends Pick<
  ComponentProps<typeof Camera>,
  'subtitle' | 'segments' | 'notice' | 'onClose'
> {
  inspectionId: string;
  retakeRequestId?: string;
  listing: NamedEntity;
  room: Omit<Schemas['SnapshotRoom'], 'type'>;
  shot: Schemas['SnapshotShot'];
  onSaved: () => void;
}

/** The camera in inspection mode: it overlays the reference of `shot`, and queues each photo. */
export function CheckPhotoCamera(props: CheckPhotoCameraProps): ReactElement {
  const { inspectionId, retakeRequestId, listing, room, shot, onSaved, ...cameraProps } = props;
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const getReferenceSource = useReferenceSource();
  const position = room.shots.findIndex(({ id }) => id === shot.id) + 1;

  async function savePhoto(photo: LocalPhoto): Promise<void> {
    await enqueueOperation(
      queue,
      { type: 'uploadCheckPhoto', inspectionId, retakeRequestId, listing, room, shot },
      photo,
    );
    onSaved();
  }

  return (
    <Camera
      {...cameraProps}
      title={room.name}
      caption={shot.caption}
      position={room.shots.length > 1 ? t('camera.shotPosition', { position, total: room.shots.length }) : undefined}
      reference={{ ...shot, source: getReferenceSource(shot.mediaKey, 'medium') }}
      hint={t('camera.hints.inspection')}
      onCapture={savePhoto}
    />
  );
}
