import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Callout, FormTextField, SelectField, Sheet } from '@/design';
import { MAX_NAME_LENGTH } from '@/features/listings/name-schema';
import { getErrorMessage, useApiMutation, type Schemas } from '@/lib/api';

import { createRoomSchema, getRoomTypeOptions } from '../room-schema';

interface AddRoomSheetProps {
  listingId: string;
  /** Awaited before Room edit opens, so that it finds the new room. */
  refetchListing: () => unknown;
  isOpen: boolean;
  onClose: () => void;
}

export function AddRoomSheet({ listingId, refetchListing, isOpen, onClose }: AddRoomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(createRoomSchema(t)),
    defaultValues: { name: t('rooms.types.bedroom'), type: 'bedroom' },
  });
  const createMutation = useApiMutation('createRoom', {
    onSuccess: async (room) => {
      await refetchListing();
      onClose();
      router.navigate(`/listings/${listingId}/rooms/${room.id}`);
    },
  });
  const submitForm = handleSubmit((body) => createMutation.mutate({ path: { listingId }, body }));

  /** The name follows the type until the user has entered their own. */
  function changeType(type: Schemas['RoomType']): void {
    const hasDefaultName = ['', t(`rooms.types.${getValues('type')}`)].includes(getValues('name'));
    if (hasDefaultName) setValue('name', type === 'other' ? '' : t(`rooms.types.${type}`));
    setValue('type', type);
  }

  function resetSheet(): void {
    reset();
    createMutation.reset();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={resetSheet}
      isDirty={formState.isDirty}
      title={t('rooms.form.newTitle')}
      footer={
        <Button label={t('rooms.form.create')} isLoading={createMutation.isPending} onPress={() => void submitForm()} />
      }
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SelectField
            label={t('rooms.form.type')}
            options={getRoomTypeOptions(t)}
            value={field.value}
            onChange={changeType}
          />
        )}
      />
      <FormTextField control={control} name="name" label={t('rooms.form.name')} maxLength={MAX_NAME_LENGTH} />
      {createMutation.isError && <Callout tone="critical" message={getErrorMessage(createMutation.error)} />}
    </Sheet>
  );
}
