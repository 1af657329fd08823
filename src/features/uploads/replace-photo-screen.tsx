import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/design';
import { Camera } from '@/features/camera/camera';
import { useCloseWhenDone } from '@/features/camera/use-close-when-done';
import { isFailed, replacePhoto, useQueueState, useReferenceSource, useUploadQueue } from '@/lib/upload-queue';

import { getEntryTitle } from './describe-entry';

const HINT_KEYS = {
  uploadCheckPhoto: 'camera.hints.inspection',
  uploadReferenceShot: 'camera.hints.reference',
  createProblemReport: 'camera.hints.problem',
} as const;

/** The camera for shooting a failed photo again. */
export function ReplacePhotoScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const queue = useUploadQueue();
  const getReferenceSource = useReferenceSource();
  const failedEntry = useQueueState((state) => state.entries.filter(isFailed).find(({ id }) => id === entryId));
  // The screen keeps its content during the closing animation, after the entry has been replaced.
  const [entry] = useState(failedEntry);
  useCloseWhenDone(!failedEntry?.photoSize, navigateBack);

  if (!entry || !('room' in entry)) return null;

  const shot = entry.type === 'uploadCheckPhoto' ? entry.shot : undefined;
  return (
    <Camera
      title={entry.room.name}
      subtitle={entry.listing.name}
      caption={getEntryTitle(t, entry)}
      reference={shot && { ...shot, source: getReferenceSource(shot.mediaKey, 'medium') }}
      hint={t(HINT_KEYS[entry.type])}
      onCapture={(photo) => replacePhoto(queue, entry, photo)}
      onClose={navigateBack}
    />
  );
}
