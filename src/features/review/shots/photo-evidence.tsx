import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';

import { useListingTime } from '../use-listing-time';

interface PhotoEvidenceProps {
  listing: Schemas['InspectedListing'];
  photo: Schemas['CheckPhoto'];
}

export function PhotoEvidence({ listing, photo }: PhotoEvidenceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTime = useListingTime(listing);

  return (
    <View>
      <Text variant="caption" color="muted">
        {t('review.photo.captured', {
          time: formatTime(photo.capturedAt),
          name: format.formatPersonName(photo.capturedBy),
        })}
      </Text>
      <Text variant="caption" color="muted">
        {t('review.photo.uploaded', { time: formatTime(photo.uploadedAt) })}
      </Text>
    </View>
  );
}
