import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';

interface DeleteListingButtonProps {
  listing: Schemas['Listing'];
  onDeleted: () => void;
}

export function DeleteListingButton({ listing, onDeleted }: DeleteListingButtonProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useApiMutation('deleteListing', { onSuccess: onDeleted, onError: showErrorToast });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('listings.delete.title', { name: listing.name }),
      message: t('listings.delete.message'),
      confirmLabel: t('listings.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ path: { listingId: listing.id } });
  }

  return (
    <Button
      variant="critical"
      size="medium"
      icon={Trash}
      label={t('listings.delete.action')}
      isLoading={mutation.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
