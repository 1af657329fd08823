import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionBar, Card, Screen, ScreenScrollView, spacing, Stack, Text, useLayout } from '@/design';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

const MIN_SPACIOUS_HEIGHT = 700;

interface AuthFrameProps extends PropsWithChildren {
  icon: ReactNode;
  title: string;
  subtitle: string;
  submitButton: ReactNode;
  note?: string;
  onBack?: () => void;
}

/** The page around a signed-out form: white with a pinned button on phones, a centered card on tablets. */
export function AuthFrame({
  icon,
  title,
  subtitle,
  submitButton,
  note,
  onBack,
  children,
}: AuthFrameProps): ReactElement {
  const { isTablet } = useLayout();
  // The icon and the secondary texts give way to the keyboard, so that every field stays above it.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSpacious = useWindowDimensions().height >= MIN_SPACIOUS_HEIGHT && !isKeyboardVisible;
  const header = onBack ? 'back' : 'none';

  const content = (
    <>
      {isSpacious && icon}
      <Stack gap="sm">
        <Text role="heading" variant={isSpacious ? 'display' : 'title'}>
          {title}
        </Text>
        {!isKeyboardVisible && <Text color="muted">{subtitle}</Text>}
      </Stack>
      <Stack gap="xl">{children}</Stack>
    </>
  );

  if (isTablet) {
    return (
      <Screen header={header} onBack={onBack}>
        <ScreenScrollView>
          <Card style={styles.card}>
            {content}
            {submitButton}
            {note !== undefined && (
              <Text variant="detail" color="muted" align="center">
                {note}
              </Text>
            )}
          </Card>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen header={header} surface="card" onBack={onBack}>
      <ScreenScrollView>
        <Stack gap="xxl" style={[styles.page, !onBack && (isSpacious ? styles.spaciousTop : styles.compactTop)]}>
          {content}
        </Stack>
      </ScreenScrollView>
      <ActionBar note={isKeyboardVisible ? undefined : note}>{submitButton}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', gap: spacing.xxl, width: 460, marginVertical: 'auto', padding: 40 },
  page: { paddingHorizontal: spacing.sm },
  spaciousTop: { paddingTop: 56 },
  compactTop: { paddingTop: spacing.xxl },
});
