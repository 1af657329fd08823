import { createContext, use, useEffect, useEffectEvent, useId, useState } from 'react';
import { create } from 'zustand';

import { durationMs } from '../theme/metrics';

/** The number of `Modal` ancestors. */
export const ModalDepthContext = createContext(0);

/** The ids of the presented modals; an id's index is its depth. */
export const useModalStack = create<{ ids: string[] }>(() => ({ ids: [] }));

// iOS dismisses a view controller asynchronously and ignores a presentation that starts before it has finished.
const NATIVE_DISMISSAL_MS = 80;

function pushModal(id: string, depth: number): void {
  useModalStack.setState(({ ids }) => ({ ids: ids.length === depth ? [...ids, id] : ids }));
}

function removeModal(id: string): void {
  useModalStack.setState(({ ids }) => ({ ids: ids.filter((presentedId) => presentedId !== id) }));
}

/**
 * Decides when a `Modal` is visible. iOS presents only one of several sibling modals, so a modal waits until its
 * siblings have closed. It stays visible for its exit animation after `isOpen` becomes false.
 */
export function useModalPresence(isOpen: boolean, onClosed?: () => void): { isVisible: boolean; isTopmost: boolean } {
  const id = useId();
  const depth = use(ModalDepthContext);
  const isPresented = useModalStack(({ ids }) => ids.includes(id));
  const isTopmost = useModalStack(({ ids }) => ids.at(-1) === id);
  const canPresent = useModalStack(({ ids }) => isOpen && ids.length === depth);
  const [isDismissing, setIsDismissing] = useState(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (canPresent) pushModal(id, depth);
  }, [canPresent, id, depth]);

  useEffect(() => {
    if (isOpen || !isPresented) return;
    const dismissTimer = setTimeout(() => setIsDismissing(true), durationMs.exit);
    const removeTimer = setTimeout(() => {
      removeModal(id);
      notifyClosed();
    }, durationMs.exit + NATIVE_DISMISSAL_MS);
    return () => {
      clearTimeout(dismissTimer);
      clearTimeout(removeTimer);
      setIsDismissing(false);
    };
  }, [isOpen, isPresented, id]);

  useEffect(() => () => removeModal(id), [id]);

  return { isVisible: isPresented && !isDismissing, isTopmost };
}
