import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { MediaImage } from '@/lib/media';
import { RoomCheckBadge } from '@/lib/ui/status-badges';

import { useMatchLabel } from '../shots/use-match-label';

interface RoomCheckRowProps {
  inspectionId: string;
  roomCheck: Schemas['RoomCheck'];
}

export function RoomCheckRow({ inspectionId, roomCheck }: RoomCheckRowProps): ReactElement {
  const { t } = useTranslation();
  const getMatchLabel = useMatchLabel();
  const photos = roomCheck.shots.flatMap(({ latestPhoto }) => latestPhoto ?? []);
  const attempt = Math.max(...photos.map((photo) => photo.attempt));
  const details = [getMatchLabel(roomCheck.score), attempt > 1 && t('review.photo.attempt', { attempt })];

  return (
    <ListRow
      title={roomCheck.name}
      detail={details.filter(Boolean).join(' · ') || undefined}
      leading={<MediaImage mediaKey={photos[0]?.mediaKey} size={48} />}
      badge={<RoomCheckBadge status={roomCheck.status} />}
      onPress={() => router.navigate(`/inspections/${inspectionId}/rooms/${roomCheck.id}`)}
    />
  );
}
