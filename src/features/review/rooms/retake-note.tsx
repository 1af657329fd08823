import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Inset, Text } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';

import { useListingTime } from '../use-listing-time';

interface RetakeNoteProps {
  listing: Schemas['InspectedListing'];
  retake: Schemas['RetakeSummary'];
}

export function RetakeNote({ listing, retake }: RetakeNoteProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTime = useListingTime(listing);
  const details = [
    t('review.room.retakeRequested', {
      manager: format.formatPersonName(retake.requestedBy),
      assignee: format.formatPersonName(retake.assignedTo),
      time: formatTime(retake.createdAt),
    }),
    retake.fulfilledAt && t('review.room.retakeFulfilled', { time: formatTime(retake.fulfilledAt) }),
    retake.status === 'canceled' && t('review.room.retakeCanceled'),
  ];

  return (
    <Inset>
      <Text>{retake.reason}</Text>
      <Text variant="caption" color="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Inset>
  );
}
