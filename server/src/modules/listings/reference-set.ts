import type { SnapshotRoom, SnapshotShot } from '../../db/schema/index.ts';

/** An inspection can start only on a complete reference set. */
export function isReferenceSetComplete(rooms: SnapshotRoom[]): boolean {
  return rooms.length > 0 && rooms.every((room) => room.shots.length > 0);
}

export function getCoverPhoto(rooms: SnapshotRoom[]): SnapshotShot | null {
  return rooms.flatMap((room) => room.shots)[0] ?? null;
}
