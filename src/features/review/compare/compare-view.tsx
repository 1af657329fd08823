import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, SegmentedControl, spacing, Stack, Text } from '@/design';
import type { Schemas } from '@/lib/api';

import { AttemptChips } from '../shots/attempt-chips';
import { FindingList } from '../shots/finding-list';
import { useMatchLabel } from '../shots/use-match-label';
import { CompareViewport } from './compare-viewport';
import type { WipeMode } from './wipe-view';

interface CompareViewProps {
  /** The shots that the arrows page through. */
  shots: Schemas['ShotCheck'][];
  shot: Schemas['ShotCheck'];
  photo: Schemas['CheckPhoto'];
  onSelectPhoto: (photoId: string) => void;
}

export function CompareView({ shots, shot, photo, onSelectPhoto }: CompareViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getMatchLabel = useMatchLabel();
  const [mode, setMode] = useState<WipeMode>('split');

  const reference = photo.matchedReference ?? { ...shot, transform: photo.transform };
  const index = shots.indexOf(shot);
  const previousPhoto = shots[index - 1]?.latestPhoto;
  const nextPhoto = shots[index + 1]?.latestPhoto;
  const position = t('design.photoPosition', { position: index + 1, total: shots.length });

  return (
    <>
      <CompareViewport caption={shot.caption} reference={reference} photo={photo} mode={mode} />
      <Stack gap="sm" style={[styles.controls, { paddingBottom: insets.bottom + spacing.sm }]}>
        <Row wrap justify="center" gap="lg">
          <FindingList photo={photo} />
          <AttemptChips photos={shot.photos} selectedId={photo.id} onSelect={onSelectPhoto} />
        </Row>
        <SegmentedControl
          options={[
            {
              value: 'reference',
              label: photo.matchedReference ? t('review.photo.remembered') : t('review.photo.reference'),
            },
            { value: 'split', label: t('review.compare.split') },
            { value: 'photo', label: t('review.compare.newPhoto') },
          ]}
          value={mode}
          onChange={setMode}
        />
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={t('design.previousPhoto')}
            disabled={!previousPhoto}
            onPress={() => previousPhoto && onSelectPhoto(previousPhoto.id)}
          />
          <View style={styles.caption}>
            <Text weight="medium" align="center" numberOfLines={1}>
              {shot.caption}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {position} · {reference.transform ? getMatchLabel(photo.score) : t('review.compare.notAligned')}
            </Text>
          </View>
          <IconButton
            icon={ChevronRight}
            label={t('design.nextPhoto')}
            disabled={!nextPhoto}
            onPress={() => nextPhoto && onSelectPhoto(nextPhoto.id)}
          />
        </Row>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  caption: { flex: 1 },
});
