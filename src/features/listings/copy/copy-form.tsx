import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, ScreenScrollView, Text, useDiscardGuard } from '@/design';
import { getErrorMessage, type Schemas } from '@/lib/api';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';
import { useServices } from '@/services';

import { CopyNameFields } from './copy-name-fields';
import { CopyPreview } from './copy-preview';
import { createCopySchema, NAME_FIELDS, type CopyFields, type CopyValues } from './copy-schema';
import { CopySource } from './copy-source';
import { useTakenNames } from './use-taken-names';

interface CopyFormProps {
  listing: Schemas['Listing'];
  onStarted: (job: Schemas['CopyJob']) => void;
}

const DEFAULT_FIELDS: CopyFields = { mode: 'single', name: '', prefix: '', first: '', last: '', list: '' };

export function CopyForm({ listing, onStarted }: CopyFormProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const isReadOnly = useIsReadOnly();
  const schema = createCopySchema(t);
  const { control, handleSubmit, setError } = useForm({ resolver: zodResolver(schema), defaultValues: DEFAULT_FIELDS });
  const { mode, ...textFields } = { ...DEFAULT_FIELDS, ...useWatch({ control }) };
  const previewNames = mode === 'single' ? [] : (schema.safeParse({ mode, ...textFields }).data?.names ?? []);
  const takenPreviewNames = useTakenNames(previewNames);
  const copyCount = mode === 'single' ? 1 : previewNames.length - takenPreviewNames.length;
  useDiscardGuard(Object.values(textFields).some((text) => text !== ''));

  // The server rejects the whole job if one name is taken, and the debounced preview can be out of date.
  async function copyToAvailableNames({ names }: CopyValues): Promise<void> {
    const { takenNames } = await apiClient.findTakenListingNames({ body: { names } });
    const availableNames = names.filter((name) => !takenNames.includes(name));
    if (availableNames.length === 0) {
      const message = names.length === 1 ? t('listings.form.nameTaken') : t('listings.copy.errors.allTaken');
      setError(NAME_FIELDS[mode], { message }, { shouldFocus: true });
      return;
    }
    onStarted(await apiClient.copyListing({ path: { listingId: listing.id }, body: { names: availableNames } }));
  }

  const copyMutation = useMutation({ mutationFn: copyToAvailableNames });
  const submitForm = handleSubmit((values) => copyMutation.mutate(values));

  return (
    <>
      <ScreenScrollView gap="xl">
        {isReadOnly && <SubscriptionBanner />}
        <View>
          <CopySource listing={listing} />
          <Text variant="detail" color="muted">
            {t('listings.copy.description')}
          </Text>
        </View>
        <CopyNameFields control={control} />
        {previewNames.length > 0 && <CopyPreview names={previewNames} takenNames={takenPreviewNames} />}
      </ScreenScrollView>
      <ActionBar error={copyMutation.isError ? getErrorMessage(copyMutation.error) : undefined}>
        <Button
          label={t('listings.copy.submit', { count: copyCount })}
          disabled={!listing.actions.canCopy}
          isLoading={copyMutation.isPending}
          onPress={() => void submitForm()}
        />
      </ActionBar>
    </>
  );
}
