import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, EmptyState, PhotoViewer, spacing, Text } from '@/design';
import type { Schemas } from '@/lib/api';
import { useIsReadOnly } from '@/lib/subscription';

import { ShotMenu } from './shot-menu';
import { ShotTile } from './shot-tile';
import { MAX_SHOT_COUNT, useShotItems } from './use-shot-items';

interface ShotsCardProps {
  listingId: string;
  room: Schemas['SnapshotRoom'];
}

export function ShotsCard({ listingId, room }: ShotsCardProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const items = useShotItems(room);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  if (items.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Camera}
          tone="brand"
          title={t('rooms.shots.emptyTitle')}
          description={t('rooms.shots.emptyDescription')}
        />
      </Card>
    );
  }

  return (
    <Card
      title={t('rooms.shots.title')}
      action={
        <Text variant="detail" color="muted" tabular>
          {t('rooms.shots.count', { used: items.length, max: MAX_SHOT_COUNT })}
        </Text>
      }
    >
      <View style={styles.grid}>
        {items.map((item, index) => (
          <ShotTile
            key={item.id}
            item={item}
            menu={
              item.uploadState === 'done' &&
              !isReadOnly && <ShotMenu listingId={listingId} room={room} shot={item.shot} />
            }
            onPress={() => (item.uploadState === 'done' ? setViewerIndex(index) : router.navigate('/uploads'))}
          />
        ))}
      </View>
      <PhotoViewer images={items} index={viewerIndex} onIndexChange={setViewerIndex} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, marginHorizontal: -spacing.xs },
});
