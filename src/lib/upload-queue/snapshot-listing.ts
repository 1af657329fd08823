import type { Schemas } from '@/lib/api';

import type { SnapshotListing } from './records';

/** Omits the rest of an API listing, which capture does not need. Its address note can hold door codes. */
export function toSnapshotListing(listing: SnapshotListing): SnapshotListing {
  const { id, name, timezone, snapshot, isReferenceSetComplete } = listing;
  return { id, name, timezone, snapshot, isReferenceSetComplete };
}

export function getShots({ rooms }: SnapshotListing['snapshot']): Schemas['SnapshotShot'][] {
  return rooms.flatMap((room) => room.shots);
}
