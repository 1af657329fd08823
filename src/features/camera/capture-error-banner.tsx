import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles, Icon, radius, Row, spacing, Text, useAnnouncement } from '@/design';

import type { CaptureError } from './use-shutter';

const BANNER_CONTENT = {
  tooDark: { icon: Lightbulb, messageKey: 'errors.codes.photo_too_dark' },
  storageFull: { icon: HardDrive, messageKey: 'camera.errors.storageFull' },
  captureFailed: { icon: TriangleAlert, messageKey: 'camera.errors.captureFailed' },
} as const;

/** Has a solid fill, because a tinted callout is easy to miss over a dark preview. */
export function CaptureErrorBanner({ error }: { error: CaptureError }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, messageKey } = BANNER_CONTENT[error];
  const message = t(messageKey);
  useAnnouncement(message);

  return (
    <Row accessible role="alert" style={styles.banner}>
      <Icon icon={icon} color="white" />
      <Text weight="bold" color="white" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.criticalFill,
  },
  message: { flexShrink: 1 },
}));
