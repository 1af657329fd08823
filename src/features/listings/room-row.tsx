import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/design';
import type { Schemas } from '@/lib/api';

import { ReferencePhoto } from './reference-photo';

interface RoomRowProps extends Partial<ComponentProps<typeof ListRow>> {
  room: Schemas['SnapshotRoom'];
}

export function RoomRow({ room, ...rowProps }: RoomRowProps): ReactElement {
  const { t } = useTranslation();
  const isComplete = room.shots.length > 0;

  return (
    <ListRow
      title={room.name}
      detail={t('listings.shotCount', { count: room.shots.length })}
      leading={<ReferencePhoto rooms={[room]} size={48} />}
      badge={
        isComplete ? (
          <Badge tone="positive" label={t('listings.detail.complete')} />
        ) : (
          <Badge tone="warning" label={t('listings.detail.missing')} />
        )
      }
      {...rowProps}
    />
  );
}
