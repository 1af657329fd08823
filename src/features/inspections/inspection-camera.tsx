import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/design';
import type { ProgressSegment } from '@/features/camera/camera-header';
import { useCloseWhenDone } from '@/features/camera/use-close-when-done';

import { CheckPhotoCamera } from './check-photo-camera';
import { getRemainingShots, type InspectionRun, type RunRoom } from './inspection-run';

type CameraParams = {
  roomId?: string;
  /** Comma-separated. Limits the session to these shots, whether or not they have a photo. */
  shotIds?: string;
};

function getPlannedShotIds(run: InspectionRun, { roomId, shotIds }: CameraParams): string[] {
  if (shotIds) return shotIds.split(',');

  const firstRoom = run.rooms.find(({ id }) => id === roomId) ?? run.rooms[0];
  return firstRoom ? getRemainingShots(run, firstRoom).map(({ reference }) => reference.id) : [];
}

function getSegment(room: RunRoom, currentRoom: RunRoom): ProgressSegment {
  if (room.id === currentRoom.id) return 'current';
  return room.status === 'pending' ? 'remaining' : 'complete';
}

export function InspectionCamera({ run }: { run: InspectionRun }): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<CameraParams>();
  const [plannedShotIds] = useState(() => getPlannedShotIds(run, params));
  const [capturedCount, setCapturedCount] = useState(0);

  const shotId = plannedShotIds[capturedCount] ?? plannedShotIds.at(-1);
  const room = run.rooms.find(({ shots }) => shots.some(({ reference }) => reference.id === shotId));
  const references = room?.shots.map(({ reference }) => reference) ?? [];
  const shot = references.find(({ id }) => id === shotId);
  useCloseWhenDone(!shot || capturedCount >= plannedShotIds.length, navigateBack);
  if (!room || !shot) return null;

  const flaggedRoom = run.rooms.findLast(({ id, status }) => status === 'flagged' && id !== room.id);
  return (
    <CheckPhotoCamera
      inspectionId={run.id}
      listing={run.listing}
      room={{ ...room, shots: references }}
      shot={shot}
      subtitle={t('inspections.roomPosition', { position: room.position, total: run.rooms.length })}
      segments={run.rooms.map((other) => getSegment(other, room))}
      notice={flaggedRoom && !params.shotIds ? t('inspections.flaggedNotice', { room: flaggedRoom.name }) : undefined}
      onSaved={() => setCapturedCount(capturedCount + 1)}
      onClose={navigateBack}
    />
  );
}
