/** Returns the ids of `rooms` with `roomId` moved to `index`. */
export function moveRoom(rooms: readonly { id: string }[], roomId: string, index: number): string[] {
  const otherIds = rooms.map(({ id }) => id).filter((id) => id !== roomId);
  return [...otherIds.slice(0, index), roomId, ...otherIds.slice(index)];
}
