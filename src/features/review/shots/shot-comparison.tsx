import { router } from 'expo-router';
import Columns from 'lucide-react-native/icons/columns-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout, Row, Stack, Text, TextButton } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';

import { AttemptChips } from './attempt-chips';
import { FindingList } from './finding-list';
import { PhotoEvidence } from './photo-evidence';
import { PhotoPair } from './photo-pair';
import { useMatchLabel } from './use-match-label';

interface ShotComparisonProps {
  inspection: Schemas['Inspection'];
  shot: Schemas['ShotCheck'];
  /** Emphasizes the caption, and adds who took the photo, with its capture and upload times. */
  isDetailed?: boolean;
}

export function ShotComparison({ inspection, shot, isDetailed }: ShotComparisonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getMatchLabel = useMatchLabel();
  const { listing } = inspection;
  // A selection applies only to the attempts that existed when it was made, so a new attempt is always displayed.
  const [selection, setSelection] = useState<{ photoId: string; photoCount: number }>();
  const photoCount = shot.photos.length;
  const selectedId = selection?.photoCount === photoCount ? selection.photoId : undefined;
  const photo = shot.photos.find(({ id }) => id === selectedId) ?? shot.latestPhoto;

  if (!photo) {
    return (
      <Stack>
        <Text variant="detail" color="muted">{`${shot.caption} · ${t('review.photo.missing')}`}</Text>
        <PhotoPair shot={shot} photo={null} timezone={listing.timezone} />
      </Stack>
    );
  }

  const result = getMatchLabel(photo.score) ?? t(`status.roomCheck.${photo.comparisonStatus}`);
  const openCompare = (): void => router.navigate(`/inspections/${inspection.id}/compare?photoId=${photo.id}`);

  return (
    <Stack>
      <Text
        variant={isDetailed ? 'body' : 'detail'}
        color={isDetailed ? 'text' : 'muted'}
      >{`${shot.caption} · ${result}`}</Text>
      <PhotoPair shot={shot} photo={photo} timezone={listing.timezone} onPress={openCompare} />
      <Row justify="space-between">
        <FindingList photo={photo} />
        <View style={styles.compareButton}>
          <TextButton
            icon={Columns}
            label={t('review.compare.open')}
            accessibilityLabel={t('review.compare.openLabel', { caption: shot.caption })}
            onPress={openCompare}
          />
        </View>
      </Row>
      <AttemptChips
        photos={shot.photos}
        selectedId={photo.id}
        onSelect={(photoId) => setSelection({ photoId, photoCount })}
      />
      {photo.comparisonStatus === 'error' && (
        <Callout
          tone="warning"
          message={photo.isRetryPending ? t('review.photo.retryPending') : t('review.photo.comparisonFailed')}
        />
      )}
      {photo.matchedReference && (
        <Text variant="caption" color="muted">
          {t('review.photo.matchedReference', {
            day: format.formatDayInSentence(photo.matchedReference.createdAt, listing.timezone),
          })}
        </Text>
      )}
      {isDetailed && <PhotoEvidence listing={listing} photo={photo} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the 44-point touch target from increasing the row's height.
  compareButton: { marginVertical: -10 },
});
