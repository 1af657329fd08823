import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';

interface DeleteRoomButtonProps {
  listingId: string;
  room: Schemas['SnapshotRoom'];
  onDeleted: () => void;
}

export function DeleteRoomButton({ listingId, room, onDeleted }: DeleteRoomButtonProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useApiMutation('deleteRoom', { onSuccess: onDeleted, onError: showErrorToast });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('rooms.delete.title', { name: room.name }),
      message: t('rooms.delete.message'),
      confirmLabel: t('rooms.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ path: { listingId, roomId: room.id } });
  }

  return (
    <Button
      variant="critical"
      size="medium"
      icon={Trash}
      label={t('rooms.delete.action')}
      isLoading={mutation.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
