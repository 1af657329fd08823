import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionBar, Button, FormTextField, navigateBack, ScreenScrollView, showToast, useDiscardGuard } from '@/design';
import { getErrorMessage, hasProblemCode, LIMITS, type ApiRequest, type Schemas } from '@/lib/api';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';
import { useServices } from '@/services';

import { DeleteButton } from '../delete-button';
import { createNameSchema, MAX_NAME_LENGTH } from '../name-schema';
import { TimezoneField } from './timezone-field';

/** Edits `listing`, or creates a listing if it is omitted. */
export function ListingForm({ listing }: { listing?: Schemas['Listing'] }): ReactElement {
  const { t } = useTranslation();
  const { apiClient, deviceLocale } = useServices();
  const isReadOnly = useIsReadOnly();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({ name: createNameSchema(t), addressNote: z.string().trim(), timezone: z.string() }),
    ),
    values: {
      name: listing?.name ?? '',
      addressNote: listing?.addressNote ?? '',
      timezone: listing?.timezone ?? deviceLocale.getTimezone(),
    },
    // A refetch updates the unedited fields, so that saving does not undo another Manager's change.
    resetOptions: { keepDirtyValues: true },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  const saveMutation = useMutation({
    mutationFn: (body: ApiRequest<'createListing'>['body']) =>
      listing ? apiClient.updateListing({ path: { listingId: listing.id }, body }) : apiClient.createListing({ body }),
    onSuccess: ({ id }) => {
      allowLeave();
      showToast(t('listings.form.saved'));
      if (listing) navigateBack();
      else router.replace(`/listings/${id}`);
    },
    onError: (error) => {
      if (hasProblemCode(error, 'listing_name_taken'))
        setError('name', { message: t('listings.form.nameTaken') }, { shouldFocus: true });
    },
  });
  const submitForm = handleSubmit((values) =>
    saveMutation.mutate({ ...values, addressNote: values.addressNote || null }),
  );
  const hasFormError = saveMutation.isError && !hasProblemCode(saveMutation.error, 'listing_name_taken');

  async function deleteListing(listingId: string): Promise<void> {
    await apiClient.deleteListing({ path: { listingId } });
    allowLeave();
    showToast(t('listings.delete.done'));
    router.dismissTo('/');
  }

  return (
    <>
      <ScreenScrollView gap="xl">
        {isReadOnly && <SubscriptionBanner />}
        <FormTextField
          control={control}
          name="name"
          label={t('listings.form.name')}
          placeholder={t('listings.form.namePlaceholder')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          hasCounter
        />
        <FormTextField
          control={control}
          name="addressNote"
          label={t('listings.form.addressNote')}
          placeholder={t('listings.form.addressNotePlaceholder')}
          hint={t('listings.form.addressNoteHint')}
          maxLength={LIMITS.createListing.addressNote.maxLength}
          hasCounter
          multiline
        />
        <Controller
          control={control}
          name="timezone"
          render={({ field }) => <TimezoneField value={field.value} onChange={field.onChange} />}
        />
        {listing && !isReadOnly && (
          <DeleteButton
            label={t('listings.delete.action')}
            name={listing.name}
            confirmationMessage={t('listings.delete.message')}
            onDelete={() => deleteListing(listing.id)}
          />
        )}
      </ScreenScrollView>
      <ActionBar error={hasFormError ? getErrorMessage(saveMutation.error) : undefined}>
        <Button
          label={listing ? t('common.save') : t('listings.form.create')}
          disabled={isReadOnly}
          isLoading={saveMutation.isPending}
          onPress={() => void submitForm()}
        />
      </ActionBar>
    </>
  );
}
