import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Inset, Text } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { RoomCheckBadge } from '@/lib/ui/status-badges';

import { useListingTime } from '../use-listing-time';
import { RetakeNote } from './retake-note';

interface RoomActivityCardProps {
  listing: Schemas['InspectedListing'];
  roomCheck: Schemas['RoomCheck'];
}

/** The room's status, with the retake requests and the acceptance that led to it. */
export function RoomActivityCard({ listing, roomCheck }: RoomActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTime = useListingTime(listing);
  const { status, retakeRequests, acceptance } = roomCheck;

  return (
    <Card title={listing.name} action={<RoomCheckBadge status={status} />}>
      {retakeRequests.map((retake) => (
        <RetakeNote key={retake.id} listing={listing} retake={retake} />
      ))}
      {acceptance && (
        <Inset>
          {acceptance.note !== null && <Text>{acceptance.note}</Text>}
          <Text variant="caption" color="muted">
            {t('review.room.accepted', {
              manager: format.formatPersonName(acceptance.acceptedBy),
              time: formatTime(acceptance.acceptedAt),
            })}
          </Text>
        </Inset>
      )}
    </Card>
  );
}
