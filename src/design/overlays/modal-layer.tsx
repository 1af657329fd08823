import { use, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { resolveConfirmRequest, useConfirmStore } from './confirm-action';
import { ConfirmDialog } from './confirm-dialog';
import { useToastStore } from './show-toast';
import { Toast } from './toast';
import { ModalDepthContext, useModalPresence } from './use-modal-presence';

interface ModalLayerProps {
  isOpen: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose?: () => void;
  onClosed?: () => void;
  children?: ReactNode;
}

/** A transparent full-screen `Modal`. The topmost one also renders the confirmation dialog and the toast. */
export function ModalLayer({ isOpen, onRequestClose, onClosed, children }: ModalLayerProps): ReactElement | null {
  const depth = use(ModalDepthContext);
  const { isVisible, isTopmost } = useModalPresence(isOpen, onClosed);
  const isActive = isOpen && isTopmost;
  const confirmRequest = useConfirmStore(({ request }) => (isActive ? request : null));
  const toastMessage = useToastStore(({ message }) => (isActive ? message : null));
  if (!isVisible) return null;

  function requestClose(): void {
    if (confirmRequest) resolveConfirmRequest(false);
    else onRequestClose?.();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={requestClose}>
        <View aria-hidden={confirmRequest !== null} style={[styles.fill, !isOpen && styles.closing]}>
          <ModalDepthContext value={depth + 1}>{children}</ModalDepthContext>
        </View>
        {confirmRequest && <ConfirmDialog request={confirmRequest} />}
        {toastMessage && <Toast message={toastMessage} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
