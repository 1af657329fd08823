import { useEffect, useEffectEvent } from 'react';

/** Closing from an effect does nothing if the user already left while the last photo was being saved. */
export function useCloseWhenDone(isDone: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (isDone) close();
  }, [isDone]);
}
