import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';

/** Returns a function that formats a timestamp for a sentence, as in "today, 12:48 PM", in the listing's timezone. */
export function useListingTime({ timezone }: Schemas['InspectedListing']): (timestamp: string) => string {
  const format = useFormat();
  return (timestamp) => `${format.formatDayInSentence(timestamp, timezone)}, ${format.formatTime(timestamp, timezone)}`;
}
