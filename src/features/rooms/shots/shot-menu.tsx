import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction, MenuButton, showToast, Spinner } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';

import { CaptionSheet } from './caption-sheet';
import { openReferenceCamera } from './open-reference-camera';

interface ShotMenuProps {
  listingId: string;
  room: Schemas['SnapshotRoom'];
  shot: Schemas['SnapshotShot'];
}

export function ShotMenu({
  listingId,
  room,
  shot: { id: shotId, caption, ignoreRegions },
}: ShotMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isCaptionSheetOpen, setIsCaptionSheetOpen] = useState(false);
  const updateMutation = useApiMutation('updateReferenceShot');
  const deleteMutation = useApiMutation('deleteReferenceShot', {
    onSuccess: () => showToast(t('rooms.shots.deleted')),
    onError: showErrorToast,
  });
  const path = { listingId, roomId: room.id, shotId };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('rooms.shots.deleteTitle'),
      message:
        room.shots.length === 1 ? t('rooms.shots.deleteLastMessage') : t('rooms.shots.deleteMessage', { caption }),
      confirmLabel: t('rooms.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ path });
  }

  if (deleteMutation.isPending) return <Spinner />;

  return (
    <>
      <MenuButton
        title={caption}
        variant="overlay"
        accessibilityLabel={t('rooms.shots.actions', { caption })}
        actions={[
          { label: t('rooms.shots.editCaption'), icon: Pencil, onPress: () => setIsCaptionSheetOpen(true) },
          {
            label: t('rooms.ignoreRegions.title'),
            detail: t('rooms.ignoreRegions.menuDetail'),
            icon: SquareDashed,
            onPress: () => router.navigate(`/listings/${listingId}/rooms/${room.id}/shots/${shotId}`),
          },
          {
            label: t('rooms.shots.replace'),
            detail: ignoreRegions.length > 0 ? t('rooms.shots.replaceDetail') : undefined,
            icon: Camera,
            onPress: () => openReferenceCamera({ listingId, roomId: room.id, caption, replacesShotId: shotId }),
          },
          { label: t('rooms.shots.delete'), icon: Trash, isDestructive: true, onPress: () => void confirmDeletion() },
        ]}
      />
      <CaptionSheet
        room={room}
        caption={caption}
        isOpen={isCaptionSheetOpen}
        onClose={() => setIsCaptionSheetOpen(false)}
        onSubmit={(value) => updateMutation.mutateAsync({ path, body: { caption: value } })}
      />
    </>
  );
}
