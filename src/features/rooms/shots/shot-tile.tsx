import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Photo, spacing, Stack, Text, Touchable, useLayout } from '@/design';
import { InspectionBadge } from '@/lib/ui/status-badges';

import type { ShotItem } from './use-shot-items';

interface ShotTileProps {
  item: ShotItem;
  menu: ReactNode;
  onPress: () => void;
}

export function ShotTile({ item, menu, onPress }: ShotTileProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const regionCount = item.uploadState === 'done' ? item.shot.ignoreRegions.length : 0;

  return (
    <Stack gap="xxs" style={[styles.tile, { width: isTablet ? '33.3%' : '50%' }]}>
      <Touchable aria-label={t('rooms.shots.view', { caption: item.label })} onPress={onPress} style={styles.photo}>
        <Photo source={item.previewSource} aspectRatio={1} />
      </Touchable>
      <View style={styles.menu}>{menu}</View>
      <Text variant="detail" weight="medium">
        {item.label}
      </Text>
      {regionCount > 0 && (
        <Text variant="caption" color="muted">
          {t('rooms.ignoreRegions.count', { count: regionCount })}
        </Text>
      )}
      {item.uploadState === 'queued' && <InspectionBadge status="waiting_to_upload" />}
      {item.uploadState === 'failed' && (
        <Badge tone="critical" icon={TriangleAlert} label={t('rooms.shots.uploadFailed')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.xs },
  photo: { marginBottom: spacing.xs },
  menu: { position: 'absolute', top: 0, right: spacing.xs },
});
