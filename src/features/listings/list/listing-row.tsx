import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design';
import { useFormat } from '@/lib/format';
import { MediaImage } from '@/lib/media';

import { ReferencePhoto } from '../reference-photo';
import { ListingBadge } from './listing-badge';
import type { ListingItem } from './use-listing-items';

interface ListingRowProps extends Partial<ComponentProps<typeof ListRow>> {
  listing: ListingItem;
}

const PHOTO_SIZE = 56;

export function ListingRow({ listing, ...rowProps }: ListingRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  if ('snapshot' in listing) {
    const { rooms } = listing.snapshot;
    return (
      <ListRow
        title={listing.name}
        detail={t('listings.roomCount', { count: rooms.length })}
        leading={<ReferencePhoto rooms={rooms} size={PHOTO_SIZE} />}
        {...rowProps}
      />
    );
  }

  const inspectedAt = listing.lastInspection?.submittedAt ?? listing.lastInspection?.startedAt;
  const inspectionTime = inspectedAt
    ? format.formatRecentTime(inspectedAt, listing.timezone)
    : t('listings.notInspected');

  return (
    <ListRow
      title={listing.name}
      detail={`${t('listings.roomCount', { count: listing.roomCount })} · ${inspectionTime}`}
      leading={<MediaImage mediaKey={listing.coverPhoto?.mediaKey} size={PHOTO_SIZE} />}
      badge={<ListingBadge listing={listing} />}
      hasChevron={listing.turnoverStatus === null && listing.isReferenceSetComplete}
      {...rowProps}
    />
  );
}
