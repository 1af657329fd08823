import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { spacing, Stack, Text, useContentStyle } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';
import type { SnapshotListing } from '@/lib/upload-queue';

import { moveRoom } from '../move-room';
import { DraggableRoomRow } from './draggable-room-row';

interface RoomListProps {
  listing: SnapshotListing;
  header: ReactNode;
  refetchListing: () => unknown;
}

export function RoomList({ listing, header, refetchListing }: RoomListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  // The mutation stays pending until the listing is refetched, so the rows never return to the previous order.
  const reorderMutation = useApiMutation('reorderRooms', {
    scope: { id: listing.id },
    onSuccess: () => refetchListing(),
    onError: showErrorToast,
  });
  const pendingIds = reorderMutation.isPending ? reorderMutation.variables.body.roomIds : undefined;
  const rooms =
    pendingIds?.flatMap((roomId) => listing.snapshot.rooms.filter(({ id }) => id === roomId)) ?? listing.snapshot.rooms;

  function reorderRoom(room: Schemas['SnapshotRoom'] | undefined, index: number): void {
    if (!room || rooms[index] === room) return;
    reorderMutation.mutate({ path: { listingId: listing.id }, body: { roomIds: moveRoom(rooms, room.id, index) } });
    AccessibilityInfo.announceForAccessibility(
      t('rooms.moved', { name: room.name, position: index + 1, total: rooms.length }),
    );
  }

  return (
    <DraggableFlatList
      data={rooms}
      keyExtractor={(room) => room.id}
      activationDistance={spacing.sm}
      onDragEnd={({ from, to }) => reorderRoom(rooms[from], to)}
      renderItem={({ item: room, drag, isActive }) => (
        <DraggableRoomRow
          room={room}
          index={rooms.indexOf(room)}
          roomCount={rooms.length}
          isDragging={isActive}
          onPress={() => router.navigate(`/listings/${listing.id}/rooms/${room.id}`)}
          onDragStart={drag}
          onMove={(index) => reorderRoom(room, index)}
        />
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {header}
          <Text variant="detail" color="muted" style={styles.hint}>
            {t('rooms.orderHint', { name: listing.name })}
          </Text>
        </Stack>
      }
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { marginBottom: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
});
