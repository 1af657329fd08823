import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, PickerField, showToast } from '@/design';
import { LIMITS } from '@/lib/api';
import { useFormat } from '@/lib/format';

import { AssigneePicker } from './assignee-picker';
import { CommonReasons } from './common-reasons';
import type { DecisionFormProps } from './decision';
import { DecisionSheet } from './decision-sheet';
import { useDecisionMutation } from './use-decision-mutation';

const MAX_REASON_LENGTH = LIMITS.requestRetake.reason.maxLength;

export function RequestRetakeSheet({ decision, isOpen, onClose }: DecisionFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { inspection, roomCheck } = decision;
  const mutation = useDecisionMutation('requestRetake');
  const [assignee, setAssignee] = useState(inspection.reporter);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const reasonSchema = z
    .string()
    .trim()
    .min(1, t('review.retake.reasonRequired'))
    .max(MAX_REASON_LENGTH, t('review.retake.reasonTooLong', { maxLength: MAX_REASON_LENGTH }));
  const { control, handleSubmit, reset, setValue } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(z.object({ reason: reasonSchema })),
  });
  const reason = useWatch({ control, name: 'reason' });

  function requestRetake(values: { reason: string }): void {
    mutation.mutate(
      {
        path: { inspectionId: inspection.id, roomCheckId: roomCheck.id },
        body: { expectedRevision: inspection.revision, reason: values.reason, assigneeId: assignee.id },
      },
      {
        onSuccess() {
          onClose();
          showToast(t('review.retake.done', { name: assignee.displayName }));
        },
      },
    );
  }

  function resetForm(): void {
    reset();
    setAssignee(inspection.reporter);
  }

  return (
    <DecisionSheet
      title={t('review.retake.title', { room: roomCheck.name })}
      submitLabel={t('review.retake.submit')}
      isOpen={isOpen}
      isDirty={reason !== ''}
      mutation={mutation}
      onSubmit={handleSubmit(requestRetake)}
      onClose={onClose}
      onReset={resetForm}
    >
      <CommonReasons
        roomType={roomCheck.type}
        reason={reason}
        onChange={(text) => setValue('reason', text, { shouldValidate: text !== '' })}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('review.retake.reason')}
        placeholder={t('review.retake.reasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        hasCounter
        multiline
      />
      <PickerField
        label={t('review.retake.assignee')}
        value={format.formatPersonName(assignee)}
        onPress={() => setIsPickerOpen(true)}
      />
      <AssigneePicker
        inspectionId={inspection.id}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedId={assignee.id}
        onSelect={setAssignee}
      />
    </DecisionSheet>
  );
}
