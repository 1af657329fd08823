import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, Photo, radius, spacing, Text, Touchable } from '@/design';

import type { RunShot } from '../inspection-run';
import { useShotSource } from './use-shot-source';

interface ShotGridProps {
  shots: RunShot[];
  disabled: boolean;
  onSelect: (shot: RunShot) => void;
}

/** Indexed by the number of columns. */
const TILE_LAYOUTS = {
  1: { width: '100%', aspectRatio: 2 },
  2: { width: '50%', aspectRatio: 4 / 3 },
  3: { width: '33.33%', aspectRatio: 1 },
} as const;

function getColumnCount(shotCount: number): keyof typeof TILE_LAYOUTS {
  if (shotCount === 1) return 1;
  return shotCount === 2 || shotCount === 4 ? 2 : 3;
}

export function ShotGrid({ shots, disabled, onSelect }: ShotGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getShotSource = useShotSource();
  const { width, aspectRatio } = TILE_LAYOUTS[getColumnCount(shots.length)];

  return (
    <View style={styles.grid}>
      {shots.map((shot) => {
        const { id, caption } = shot.reference;
        return (
          <Touchable
            key={id}
            aria-label={t(shot.photo ? 'inspections.run.retakeShot' : 'inspections.run.takeShot', { caption })}
            disabled={disabled}
            onPress={() => onSelect(shot)}
            style={[styles.tile, { width }]}
          >
            <Photo source={getShotSource(shot, 'medium')} aspectRatio={aspectRatio}>
              {shot.photo && (
                <View style={styles.tag}>
                  <Icon icon={Check} size={12} color="white" strokeWidth={3} />
                  <Text variant="tiny" weight="bold" color="white">
                    {t('inspections.run.taken')}
                  </Text>
                </View>
              )}
            </Photo>
            <Text variant="detail" color="muted" numberOfLines={2}>
              {caption}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.xs },
  tile: { gap: 6, paddingHorizontal: spacing.xs },
  tag: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.xs,
    backgroundColor: colors.photoOverlay,
  },
}));
