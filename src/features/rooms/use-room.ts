import { useLocalSearchParams } from 'expo-router';

import { useListing } from '@/features/listings/use-listing';
import type { Schemas } from '@/lib/api';

/** Returns the listing query of the current route, and its room unless that is loading or deleted. */
export function useRoom(): { query: ReturnType<typeof useListing>; room: Schemas['SnapshotRoom'] | undefined } {
  const { listingId, roomId } = useLocalSearchParams<{ listingId: string; roomId: string }>();
  const query = useListing(listingId);

  return { query, room: query.data?.snapshot.rooms.find(({ id }) => id === roomId) };
}
