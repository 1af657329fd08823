import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction } from '@/design';
import { showErrorToast } from '@/lib/ui/show-error-toast';

interface DeleteButtonProps {
  label: string;
  /** The name of the listing or room, for the title of the confirmation. */
  name: string;
  confirmationMessage: string;
  /** Called after the confirmation. The button shows progress until it settles, and a toast if it rejects. */
  onDelete: () => Promise<void>;
}

export function DeleteButton({ label, name, confirmationMessage, onDelete }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({ mutationFn: onDelete, onError: showErrorToast });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('listings.delete.title', { name }),
      message: confirmationMessage,
      confirmLabel: t('listings.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Button
      variant="critical"
      size="medium"
      icon={Trash}
      label={label}
      isLoading={mutation.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
