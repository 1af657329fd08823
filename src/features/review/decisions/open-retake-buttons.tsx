import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, confirmAction, showToast } from '@/design';
import type { Schemas } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';

import { AssigneePicker } from './assignee-picker';
import { useDecisionMutation } from './use-decision-mutation';

interface OpenRetakeButtonsProps {
  inspectionId: string;
  roomName: string;
  retake: Schemas['RetakeSummary'];
}

function showResult(request: Promise<unknown>, successMessage: string): void {
  request.then(() => showToast(successMessage), showErrorToast);
}

export function OpenRetakeButtons({ inspectionId, roomName, retake }: OpenRetakeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const cancelMutation = useDecisionMutation('cancelRetake');
  const reassignMutation = useDecisionMutation('reassignRetake');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const path = { retakeRequestId: retake.id };

  async function cancelRetake(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('review.retake.cancelTitle'),
      message: t('review.retake.cancelMessage'),
      confirmLabel: t('review.retake.cancelConfirm'),
      cancelLabel: t('review.retake.keep'),
      isDestructive: true,
    });
    if (isConfirmed) showResult(cancelMutation.mutateAsync({ path }), t('review.retake.canceled'));
  }

  function reassignRetake({ id, displayName }: Schemas['Person']): void {
    showResult(
      reassignMutation.mutateAsync({ path, body: { assigneeId: id } }),
      t('review.retake.done', { name: displayName }),
    );
  }

  return (
    <>
      <ButtonRow>
        <Button
          size="medium"
          variant="critical"
          label={t('review.retake.cancel')}
          accessibilityLabel={t('review.retake.cancelLabel', { room: roomName })}
          disabled={reassignMutation.isPending}
          isLoading={cancelMutation.isPending}
          onPress={() => void cancelRetake()}
        />
        <Button
          size="medium"
          variant="neutral"
          label={t('review.retake.reassign')}
          accessibilityLabel={t('review.retake.reassignLabel', { room: roomName })}
          disabled={cancelMutation.isPending}
          isLoading={reassignMutation.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
      </ButtonRow>
      <AssigneePicker
        inspectionId={inspectionId}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedId={retake.assignedTo.id}
        onSelect={reassignRetake}
      />
    </>
  );
}
