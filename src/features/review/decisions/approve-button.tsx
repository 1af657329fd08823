import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction, showToast } from '@/design';
import type { Schemas } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';
import { useServices } from '@/services';

import { useDecisionMutation } from './use-decision-mutation';

interface ApproveButtonProps {
  inspection: Schemas['Inspection'];
  undecidedCount: number;
}

export function ApproveButton({ inspection, undecidedCount }: ApproveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const mutation = useDecisionMutation('approveInspection');
  const { canApprove } = inspection.actions;

  async function approveInspection(): Promise<void> {
    const request = { path: { inspectionId: inspection.id }, body: { expectedRevision: inspection.revision } };
    const isConfirmed = await confirmAction({
      title: t('review.approve.confirmTitle', { listing: inspection.listing.name }),
      message: t('review.approve.confirmMessage'),
      confirmLabel: t('review.approve.confirm'),
    });
    if (!isConfirmed) return;

    try {
      await mutation.mutateAsync(request);
      haptics.playFeedback('success');
      showToast(t('review.approve.done'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      icon={canApprove ? Check : undefined}
      label={canApprove ? t('review.approve.action') : t('review.approve.undecided', { count: undecidedCount })}
      disabled={!canApprove}
      isLoading={mutation.isPending}
      onPress={() => void approveInspection()}
    />
  );
}
