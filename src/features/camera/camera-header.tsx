import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, IconButton, MIN_TOUCH_SIZE, radius, spacing, Text } from '@/design';

export type ProgressSegment = 'complete' | 'current' | 'remaining';

export interface CameraHeaderProps {
  title: string;
  subtitle: string;
  /** One segment of the progress bar per step. `subtitle` labels the bar. */
  segments?: ProgressSegment[];
  onClose: () => void;
}

export function CameraHeader(props: CameraHeaderProps & { action: ReactNode }): ReactElement {
  const { title, subtitle, segments, onClose, action } = props;
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon={X} label={t('camera.close')} onPress={onClose} />
        <View style={styles.titles}>
          <Text role="heading" weight="bold" align="center" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="muted" align="center" numberOfLines={1} tabular>
            {subtitle}
          </Text>
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {segments && (
        <View accessible role="progressbar" aria-label={subtitle} style={styles.segments}>
          {segments.map((segment, index) => (
            <View key={index} style={[styles.segment, styles[segment]]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 56, paddingHorizontal: spacing.xs },
  titles: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
  segments: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xxs, paddingHorizontal: spacing.lg },
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
  complete: { backgroundColor: colors.text },
  current: { backgroundColor: colors.accent },
  remaining: { backgroundColor: colors.fillPressed },
}));
