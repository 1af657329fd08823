import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmAction, showToast } from '@/design';
import type { ApiResponse } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';
import { useServices } from '@/services';

type BatchApproval = ApiResponse<'approveInspections'>;

/** The mutation's data is null if nothing was sent for approval. */
export function useApproveAll(): UseMutationResult<BatchApproval | null, unknown, void> {
  const { t } = useTranslation();
  const { apiClient, haptics } = useServices();

  // The revisions are read before the confirmation, so the approval covers exactly the inspections that it counts.
  async function approveAll(): Promise<BatchApproval | null> {
    const { approvals } = await apiClient.listPassedInspections({});
    if (approvals.length === 0) return null;

    const isConfirmed = await confirmAction({
      title: t('review.queue.confirmTitle', { count: approvals.length }),
      message: t('review.queue.confirmMessage'),
      confirmLabel: t('review.approve.confirm'),
    });
    return isConfirmed ? apiClient.approveInspections({ body: { approvals } }) : null;
  }

  return useMutation({
    mutationFn: approveAll,
    onSuccess(result) {
      if (result?.changedInspections.length !== 0) return;
      haptics.playFeedback('success');
      showToast(t('review.queue.approved', { count: result.approvedCount }));
    },
    onError: showErrorToast,
  });
}
