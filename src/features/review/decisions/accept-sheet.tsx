import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, showToast, Stack, Text } from '@/design';
import { LIMITS } from '@/lib/api';

import type { DecisionFormProps } from './decision';
import { DecisionSheet } from './decision-sheet';
import { PhotoChecklist, type PhotoOption } from './photo-checklist';
import { useDecisionMutation } from './use-decision-mutation';

interface AcceptanceValues {
  note: string;
  photoIds: string[];
}

export function AcceptSheet({ decision, isOpen, onClose }: DecisionFormProps): ReactElement {
  const { t } = useTranslation();
  const { inspection, roomCheck } = decision;
  const mutation = useDecisionMutation('acceptRoomCheck');
  const { control, formState, handleSubmit, reset } = useForm<AcceptanceValues>({
    defaultValues: { note: '', photoIds: [] },
  });
  const { field: photoIdsField } = useController({ control, name: 'photoIds' });

  const options = roomCheck.shots.flatMap(({ caption, latestPhoto, actions }): PhotoOption[] => {
    if (latestPhoto?.comparisonStatus !== 'flagged') return [];
    const detail = actions.canRememberPhoto ? undefined : t('review.accept.cannotRemember');
    return [{ photo: latestPhoto, title: caption, detail, isEligible: actions.canRememberPhoto }];
  });
  // Input that was kept after a revision conflict can name photos that have since been replaced.
  const rememberedPhotoIds = photoIdsField.value.filter((id) =>
    options.some(({ photo, isEligible }) => isEligible && photo.id === id),
  );

  function acceptRoom({ note }: AcceptanceValues): void {
    mutation.mutate(
      {
        path: { inspectionId: inspection.id, roomCheckId: roomCheck.id },
        body: { expectedRevision: inspection.revision, note, rememberedPhotoIds },
      },
      {
        onSuccess() {
          onClose();
          showToast(t('review.accept.done', { room: roomCheck.name }));
        },
      },
    );
  }

  return (
    <DecisionSheet
      title={t('review.accept.title', { room: roomCheck.name })}
      description={t('review.accept.description')}
      submitLabel={rememberedPhotoIds.length > 0 ? t('review.accept.submitAndRemember') : t('review.accept.submit')}
      isOpen={isOpen}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit(acceptRoom)}
      onClose={onClose}
      onReset={reset}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('review.accept.note')}
        placeholder={t('review.accept.notePlaceholder')}
        maxLength={LIMITS.acceptRoomCheck.note.maxLength}
        hasCounter
        multiline
      />
      {options.length > 0 && (
        <Stack gap="xs">
          <Text role="heading" weight="medium">
            {t('review.accept.rememberTitle')}
          </Text>
          <Text variant="detail" color="muted">
            {t('review.accept.rememberDescription')}
          </Text>
          <PhotoChecklist options={options} selectedIds={rememberedPhotoIds} onChange={photoIdsField.onChange} />
        </Stack>
      )}
    </DecisionSheet>
  );
}
