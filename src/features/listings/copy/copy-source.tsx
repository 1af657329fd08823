import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/design';
import type { Schemas } from '@/lib/api';

import { ReferencePhoto } from '../reference-photo';

export function CopySource({ listing }: { listing: Schemas['Listing'] }): ReactElement {
  const { t } = useTranslation();
  const { rooms } = listing.snapshot;
  const shotCount = rooms.flatMap((room) => room.shots).length;

  return (
    <RowGroup>
      <ListRow
        title={listing.name}
        detail={`${t('listings.roomCount', { count: rooms.length })} · ${t('listings.shotCount', { count: shotCount })}`}
        leading={<ReferencePhoto rooms={rooms} size={56} />}
      />
    </RowGroup>
  );
}
