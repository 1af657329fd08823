import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListingDetail } from './listing-detail';

export function ListingDetailScreen(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();

  return <ListingDetail listingId={listingId} />;
}
