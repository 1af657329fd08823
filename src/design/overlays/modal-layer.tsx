import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { resolveConfirmRequest, useConfirmStore } from './confirm-action';
import { ConfirmDialog } from './confirm-dialog';
import { useToastStore } from './show-toast';
import { Toast } from './toast';
import { useModalPresence } from './use-modal-presence';

interface ModalLayerProps {
  isOpen: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose?: () => void;
  onClosed?: () => void;
  children?: ReactNode;
}

const ParentModalContext = createContext({ depth: 0, isParentOpen: true });

/** A transparent full-screen `Modal`. The topmost one also renders the confirmation dialog and the toast. */
export function ModalLayer(props: ModalLayerProps): ReactElement | null {
  const { onRequestClose, onClosed, children } = props;
  const { depth, isParentOpen } = use(ParentModalContext);
  const isOpen = props.isOpen && isParentOpen;
  const { isPresented, isTopmost, modalProps } = useModalPresence({ isOpen, depth, onClosed });
  const isActive = isOpen && isTopmost;
  const confirmRequest = useConfirmStore(({ request }) => (isActive ? request : null));
  const toastMessage = useToastStore(({ message }) => (isActive ? message : null));
  if (!isPresented) return null;

  function requestClose(): void {
    if (confirmRequest) resolveConfirmRequest(false);
    else onRequestClose?.();
  }

  // Without collapsable={false}, a change of aria-hidden or pointerEvents moves the native children to a new parent.
  return (
    <Modal
      {...modalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={requestClose}>
        <View
          collapsable={false}
          aria-hidden={confirmRequest !== null}
          style={[styles.fill, !isOpen && styles.closing]}
        >
          <ParentModalContext value={{ depth: depth + 1, isParentOpen: isOpen }}>{children}</ParentModalContext>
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
