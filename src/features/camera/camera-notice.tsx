import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, IconButton, radius, spacing, Text } from '@/design';

interface CameraNoticeProps {
  message: string;
  onDismiss: () => void;
}

/** Scrolls, because a retake reason at a large text size is taller than a small phone's preview. */
export function CameraNotice({ message, onDismiss }: CameraNoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.notice}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text variant="detail" weight="medium" color="warning">
          {message}
        </Text>
      </ScrollView>
      <IconButton icon={X} label={t('camera.dismiss')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  notice: {
    flexDirection: 'row',
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    borderRadius: radius.lg,
    backgroundColor: tones.warning.background,
  },
  content: { paddingVertical: spacing.md, paddingLeft: spacing.lg },
}));
