import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../content/text';
import { ButtonRow } from '../controls/button-row';
import { SurfaceContext } from '../layout/surface';
import { spacing } from '../theme/metrics';
import { confirmDiscard } from './confirm-discard';
import { ModalLayer } from './modal-layer';
import { SheetPanel } from './sheet-panel';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called after the native modal is gone, when a system dialog can be presented. */
  onClosed?: () => void;
  title: string;
  description?: string;
  /** Buttons, pinned below the content. */
  footer?: ReactNode;
  /** Asks for confirmation before closing. */
  isDirty?: boolean;
  /** When false, the sheet takes the full height and `children` provide their own list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  onClosed,
  title,
  description,
  footer,
  isDirty = false,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard(t))) onClose();
  }

  const content = (
    <SurfaceContext value="floating">
      {description !== undefined && (
        <Text variant="detail" color="muted">
          {description}
        </Text>
      )}
      {children}
    </SurfaceContext>
  );

  return (
    <ModalLayer isOpen={isOpen} onRequestClose={() => void requestClose()} onClosed={onClosed}>
      <SheetPanel title={title} isOpen={isOpen} isFullHeight={!isScrollable} onRequestClose={() => void requestClose()}>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fullHeight]}>{content}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <ButtonRow>{footer}</ButtonRow>
          </View>
        ) : null}
      </SheetPanel>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  // With its default flexGrow of 1, a ScrollView stretches a content-sized parent to the available height.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  fullHeight: { flex: 1 },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
