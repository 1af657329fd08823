import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Text } from '../content/text';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button-row';
import { useAnnouncement } from '../feedback/use-announcement';
import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';
import { resolveConfirmRequest, type ConfirmRequest } from './confirm-action';
import { useFadeIn } from './use-fade-in';

export function ConfirmDialog({ request }: { request: ConfirmRequest }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeStyle = useFadeIn();
  useAnnouncement(request.title);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}>
      <View role="alertdialog" aria-label={request.title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView} contentContainerStyle={styles.text}>
          <Text role="heading" variant="heading">
            {request.title}
          </Text>
          {request.message !== undefined && <Text color="muted">{request.message}</Text>}
        </ScrollView>
        <ButtonRow>
          <Button
            size="medium"
            variant="neutral"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => resolveConfirmRequest(false)}
          />
          <Button
            size="medium"
            variant={request.isDestructive ? 'criticalSolid' : 'brand'}
            label={request.confirmLabel}
            onPress={() => resolveConfirmRequest(true)}
          />
        </ButtonRow>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.scrim },
  dialog: {
    gap: spacing.xl,
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    padding: spacing.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.floating,
    boxShadow: shadows.high,
  },
  scrollView: { flexGrow: 0 },
  text: { gap: spacing.sm },
}));
