import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { ActionBar, Button, navigateBack, ScreenScrollView, showToast, useDiscardGuard } from '@/design';
import { DeleteButton } from '@/features/listings/delete-button';
import { getErrorMessage, type Schemas } from '@/lib/api';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';
import type { SnapshotListing } from '@/lib/upload-queue';
import { useServices } from '@/services';

import { moveRoom } from '../move-room';
import { createRoomSchema } from '../room-schema';
import { AddShotBar } from '../shots/add-shot-bar';
import { RoomFields, type RoomValues } from './room-fields';

interface RoomFormProps {
  listing: SnapshotListing;
  room: Schemas['SnapshotRoom'];
  /** Rendered between the fields and the delete button. */
  children: ReactNode;
}

export function RoomForm({ listing, room, children }: RoomFormProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const isReadOnly = useIsReadOnly();
  const { rooms } = listing.snapshot;
  const savedValues = { name: room.name, type: room.type, sortOrder: rooms.indexOf(room) };
  const { control, formState, handleSubmit, reset } = useForm<RoomValues>({
    resolver: zodResolver(createRoomSchema(t).extend({ sortOrder: z.number() })),
    values: savedValues,
    // A refetch updates only the fields that the user has not edited.
    resetOptions: { keepDirtyValues: true },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  async function saveRoom({ sortOrder, ...body }: RoomValues): Promise<void> {
    await apiClient.updateRoom({ path: { listingId: listing.id, roomId: room.id }, body });
    if (sortOrder === savedValues.sortOrder) return;
    await apiClient.reorderRooms({
      path: { listingId: listing.id },
      body: { roomIds: moveRoom(rooms, room.id, sortOrder) },
    });
  }

  function finishEditing(values: RoomValues): void {
    Keyboard.dismiss();
    reset(values, { keepDirtyValues: false });
  }

  const saveMutation = useMutation({
    mutationFn: saveRoom,
    onSuccess: (_, values) => {
      finishEditing(values);
      showToast(t('rooms.form.saved'));
    },
  });
  const submitForm = handleSubmit((values) => saveMutation.mutate(values));

  function cancelEditing(): void {
    saveMutation.reset();
    finishEditing(savedValues);
  }

  async function deleteRoom(): Promise<void> {
    await apiClient.deleteRoom({ path: { listingId: listing.id, roomId: room.id } });
    allowLeave();
    showToast(t('rooms.delete.done'));
    navigateBack();
  }

  return (
    <>
      <ScreenScrollView>
        {isReadOnly && <SubscriptionBanner />}
        <RoomFields control={control} roomCount={rooms.length} disabled={isReadOnly} />
        {children}
        {!isReadOnly && (
          <DeleteButton
            label={t('rooms.delete.action')}
            name={room.name}
            confirmationMessage={t('rooms.delete.message')}
            onDelete={deleteRoom}
          />
        )}
      </ScreenScrollView>
      {formState.isDirty ? (
        <ActionBar error={saveMutation.isError ? getErrorMessage(saveMutation.error) : undefined}>
          <Button variant="neutral" label={t('common.cancel')} onPress={cancelEditing} />
          <Button label={t('common.save')} isLoading={saveMutation.isPending} onPress={() => void submitForm()} />
        </ActionBar>
      ) : (
        <AddShotBar listingId={listing.id} room={room} />
      )}
    </>
  );
}
