import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { Platform, type ModalProps } from 'react-native';
import { create } from 'zustand';

import { durationMs } from '../theme/metrics';

interface ModalPresenceOptions {
  isOpen: boolean;
  /** The number of `Modal` ancestors. */
  depth: number;
  onClosed?: () => void;
}

interface ModalPresence {
  /** Stays true for the exit animation and the native dismissal after `isOpen` becomes false. */
  isPresented: boolean;
  isTopmost: boolean;
  modalProps: Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'>;
}

/** The ids of the presented modals; an id's index is its depth. */
export const useModalStack = create<{ ids: string[] }>(() => ({ ids: [] }));

function pushModal(id: string, depth: number): void {
  useModalStack.setState(({ ids }) => ({ ids: ids.length === depth ? [...ids, id] : ids }));
}

function removeModal(id: string): void {
  useModalStack.setState(({ ids }) => ({ ids: ids.filter((presentedId) => presentedId !== id) }));
}

/**
 * Orders the presentation and dismissal of modals as iOS requires: it ignores a presentation until a sibling's
 * dismissal has completed, and dismissing a parent before its nested modal dismisses only the nested one.
 */
export function useModalPresence({ isOpen, depth, onClosed }: ModalPresenceOptions): ModalPresence {
  const id = useId();
  const isPresented = useModalStack(({ ids }) => ids.includes(id));
  const isTopmost = useModalStack(({ ids }) => ids.at(-1) === id);
  const canPresent = useModalStack(({ ids }) => isOpen && ids.length === depth);
  const [isDismissing, setIsDismissing] = useState(false);
  const isShown = useRef(false);

  function handleShow(): void {
    isShown.current = true;
  }

  function completeDismissal(): void {
    isShown.current = false;
    removeModal(id);
    setIsDismissing(false);
    onClosed?.();
  }

  const startDismissal = useEffectEvent(() => {
    // Only iOS calls onDismiss, and only for a modal that it has shown.
    if (Platform.OS === 'ios' && isShown.current) setIsDismissing(true);
    else completeDismissal();
  });

  useEffect(() => {
    if (canPresent) pushModal(id, depth);
  }, [canPresent, id, depth]);

  useEffect(() => {
    if (isOpen || !isTopmost) return;
    const timer = setTimeout(() => startDismissal(), durationMs.exit);
    return () => clearTimeout(timer);
  }, [isOpen, isTopmost]);

  useEffect(() => () => removeModal(id), [id]);

  return {
    isPresented,
    isTopmost,
    modalProps: {
      visible: !isDismissing,
      onShow: handleShow,
      onDismiss: isDismissing ? completeDismissal : undefined,
    },
  };
}
