import type { ReactElement } from 'react';

import { ListRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { MediaImage } from '@/lib/media';

interface RetakeRowProps {
  retake: Schemas['RetakeRequest'];
  isSelected: boolean;
  onPress: () => void;
}

export function RetakeRow({ retake, isSelected, onPress }: RetakeRowProps): ReactElement {
  const format = useFormat();
  const { room, listing, photo, createdAt } = retake;

  return (
    <ListRow
      title={room.name}
      detail={`${listing.name} · ${format.formatRecentTime(createdAt, listing.timezone)}`}
      leading={<MediaImage mediaKey={photo.mediaKey} size={48} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
