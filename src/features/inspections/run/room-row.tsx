import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Photo } from '@/design';

import { getFlaggedShots, type RunRoom } from '../inspection-run';
import { RunRoomBadge } from './run-room-badge';
import { useShotSource } from './use-shot-source';

interface RoomRowProps {
  room: RunRoom;
  /** Absent once the inspection is submitted. */
  onPress?: () => void;
}

function getPhotoSummary(t: TFunction, { shots, problemReports }: RunRoom): string {
  const remainingCount = shots.filter(({ photo }) => !photo).length;
  const photos =
    remainingCount > 0
      ? t('inspections.run.photosToTake', { count: remainingCount })
      : t('inspections.run.photos', { count: shots.length });
  return problemReports.length > 0
    ? `${photos} · ${t('inspections.run.notes', { count: problemReports.length })}`
    : photos;
}

export function RoomRow({ room, onPress }: RoomRowProps): ReactElement {
  const { t } = useTranslation();
  const getShotSource = useShotSource();
  const coverShot = getFlaggedShots(room)[0] ?? room.shots[0];
  const isFixable = room.status === 'flagged' && onPress !== undefined;

  return (
    <ListRow
      title={room.name}
      detail={isFixable ? t('inspections.run.fixBeforeLeaving') : getPhotoSummary(t, room)}
      leading={<Photo source={coverShot && getShotSource(coverShot, 'thumbnail')} size={48} />}
      badge={<RunRoomBadge status={room.status} />}
      onPress={onPress}
    />
  );
}
