import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { createStyles, getBoxStyle, radius, Text, type Box } from '@/design';
import { useFormat } from '@/lib/format';

import { REGION_ADJUSTMENTS } from './region-adjustments';

interface RegionBoxProps {
  region: Box;
  number: number;
  /** Called for accessibility actions. `RegionCanvas` handles touches. */
  onChange: (region: Box) => void;
}

export function RegionBox({ region, number, onChange }: RegionBoxProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const styles = useStyles();

  function describeBounds({ x, y, w, h }: Box): string {
    return t('rooms.ignoreRegions.bounds', {
      x: formatPercent(x),
      y: formatPercent(y),
      w: formatPercent(w),
      h: formatPercent(h),
    });
  }

  function applyAdjustment({ nativeEvent }: AccessibilityActionEvent): void {
    const adjustment = REGION_ADJUSTMENTS.find(({ name }) => name === nativeEvent.actionName);
    if (!adjustment) return;
    const nextRegion = adjustment.adjustRegion(region, adjustment.offset);
    onChange(nextRegion);
    AccessibilityInfo.announceForAccessibility(describeBounds(nextRegion));
  }

  return (
    <View
      accessible
      role="group"
      aria-label={t('rooms.ignoreRegions.name', { number })}
      aria-valuetext={describeBounds(region)}
      accessibilityActions={REGION_ADJUSTMENTS.map(({ name }) => ({
        name,
        label: t(`rooms.ignoreRegions.adjustments.${name}`),
      }))}
      onAccessibilityAction={applyAdjustment}
      style={[getBoxStyle(region), styles.box]}
    >
      <View style={[StyleSheet.absoluteFill, styles.mask]} />
      <Text variant="subheading" color="white" allowFontScaling={false}>
        {number}
      </Text>
      <View style={styles.resizeHandle} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: colors.white,
  },
  mask: { borderRadius: radius.xs, backgroundColor: colors.photoOverlay, opacity: 0.8 },
  resizeHandle: {
    position: 'absolute',
    right: -10,
    bottom: -10,
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.medium,
  },
}));
