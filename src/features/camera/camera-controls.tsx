import RotateCcw from 'lucide-react-native/icons/rotate-ccw-square';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, spacing, Text, useAnnouncement } from '@/design';

import { THUMBNAIL_SIZE } from './reference-thumbnail';

interface CameraControlsProps {
  hint: string;
  /** Replaces `hint` with a request to turn the device. */
  needsRotation: boolean;
  isWindowLandscape: boolean;
  leading: ReactNode;
  shutter: ReactNode;
  trailing: ReactNode;
}

export function CameraControls(props: CameraControlsProps): ReactElement {
  const { hint, needsRotation, isWindowLandscape, leading, shutter, trailing } = props;
  const { t } = useTranslation();
  const rotationHint = t(isWindowLandscape ? 'camera.turnUpright' : 'camera.turnSideways');
  useAnnouncement(needsRotation ? rotationHint : undefined);

  return (
    <View style={[styles.panel, isWindowLandscape ? styles.sidePanel : styles.bottomPanel]}>
      {needsRotation ? (
        <Row justify="center">
          <Icon icon={RotateCcw} size={18} color="brand" />
          <Text variant="detail" weight="bold" color="brand" style={styles.rotationHint}>
            {rotationHint}
          </Text>
        </Row>
      ) : (
        <Text variant="detail" color="muted" align="center">
          {hint}
        </Text>
      )}
      <View style={[styles.buttons, isWindowLandscape && styles.verticalButtons]}>
        <View style={styles.sideButton}>{leading}</View>
        {shutter}
        <View style={styles.sideButton}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  bottomPanel: { flexGrow: 1, justifyContent: 'space-evenly' },
  sidePanel: { justifyContent: 'center', gap: spacing.xxxl, width: 180 },
  rotationHint: { flexShrink: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  verticalButtons: { flexDirection: 'column', gap: spacing.xxxl },
  sideButton: { alignItems: 'center', width: THUMBNAIL_SIZE },
});
