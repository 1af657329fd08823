import { useIsFocused } from 'expo-router';

const POLL_INTERVAL_MS = 20_000;

/** Returns the `refetchInterval` of a query for turnover data, which is false while the screen is not focused. */
export function usePollInterval(): number | false {
  return useIsFocused() && POLL_INTERVAL_MS;
}
