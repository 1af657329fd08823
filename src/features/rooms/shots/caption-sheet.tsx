import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Callout, Chip, FormTextField, Row, Sheet } from '@/design';
import { getErrorMessage, LIMITS, type Schemas } from '@/lib/api';
import { useQueuedReferenceShots } from '@/lib/upload-queue';

interface CaptionSheetProps {
  room: Schemas['SnapshotRoom'];
  /** The caption to edit; omitted for a new shot. */
  caption?: string;
  isOpen: boolean;
  onClose: () => void;
  /** The sheet closes when a returned promise resolves, and shows the error if it rejects. */
  onSubmit: (caption: string) => unknown;
}

export function CaptionSheet({ room, caption, isOpen, onClose, onSubmit }: CaptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset, setError, setValue } = useForm({
    resolver: zodResolver(z.object({ caption: z.string().trim().min(1, t('rooms.caption.required')) })),
    values: { caption: caption ?? '' },
  });
  const enteredCaption = useWatch({ control, name: 'caption' });
  const usedCaptions = [...room.shots, ...useQueuedReferenceShots(room.id)].map((shot) => shot.caption);
  const suggestions = Object.values<string>(t(`rooms.suggestions.${room.type}`, { returnObjects: true })).filter(
    (suggestion) => !usedCaptions.includes(suggestion),
  );
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSubmit(values.caption);
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={reset}
      isDirty={formState.isDirty && !suggestions.includes(enteredCaption)}
      title={caption === undefined ? t('rooms.caption.newTitle') : t('rooms.shots.editCaption')}
      description={t('rooms.caption.description')}
      footer={
        <Button
          label={caption === undefined ? t('rooms.caption.openCamera') : t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="caption"
        label={t('rooms.caption.label')}
        maxLength={LIMITS.uploadReferenceShot.caption.maxLength}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === enteredCaption}
              onPress={() => setValue('caption', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      {errorMessage !== undefined && <Callout tone="critical" message={errorMessage} />}
    </Sheet>
  );
}
