import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

export const CurrentTimeContext = createContext(new Date());

/** Keeps relative times such as "8 min ago" current, with one timer for all rows. */
export function CurrentTimeProvider({ children }: PropsWithChildren): ReactNode {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => setNow(new Date()));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return <CurrentTimeContext value={now}>{children}</CurrentTimeContext>;
}
