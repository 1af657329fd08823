import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, PhotoViewer, TextButton } from '@/design';
import type { Schemas } from '@/lib/api';
import { useReferenceSource } from '@/lib/upload-queue';

import { RoomRow } from '../room-row';

interface RoomsCardProps {
  listingId: string;
  rooms: Schemas['SnapshotRoom'][];
  canEdit: boolean;
}

/** A row opens Room edit if `canEdit`, and otherwise the room's reference photos. */
export function RoomsCard({ listingId, rooms, canEdit }: RoomsCardProps): ReactElement {
  const { t } = useTranslation();
  const getReferenceSource = useReferenceSource();
  const [imageIndex, setImageIndex] = useState<number | null>(null);
  const images = rooms.flatMap((room) =>
    room.shots.map((shot) => ({
      ...shot,
      roomId: room.id,
      source: getReferenceSource(shot.mediaKey, 'full'),
      label: `${room.name} · ${shot.caption}`,
    })),
  );

  function openRoomList(): void {
    router.navigate(`/listings/${listingId}/rooms`);
  }

  function openRoom(roomId: string): void {
    if (canEdit) router.navigate(`/listings/${listingId}/rooms/${roomId}`);
    else setImageIndex(images.findIndex((image) => image.roomId === roomId));
  }

  return (
    <Card
      variant="rows"
      title={t('listings.detail.rooms')}
      action={
        canEdit && (
          <TextButton label={t('listings.detail.editRooms')} trailingIcon={ChevronRight} onPress={openRoomList} />
        )
      }
    >
      {rooms.map((room) => (
        <RoomRow
          key={room.id}
          room={room}
          onPress={canEdit || room.shots.length > 0 ? () => openRoom(room.id) : undefined}
        />
      ))}
      <PhotoViewer images={images} index={imageIndex} onIndexChange={setImageIndex} />
    </Card>
  );
}
