import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ActionBar,
  Button,
  Chip,
  FormTextField,
  navigateBack,
  Row,
  Screen,
  ScreenScrollView,
  showToast,
  Stack,
  Text,
  useDiscardGuard,
} from '@/design';
import { useQueueAction } from '@/features/uploads/use-queue-action';
import { LIMITS } from '@/lib/api';
import { enqueueOperation, useUploadQueue, type ProblemKind } from '@/lib/upload-queue';
import type { LocalPhoto } from '@/services/photo-processor';

import type { InspectionRun, RunRoom } from '../inspection-run';
import { ProblemCamera } from './problem-camera';
import { PROBLEM_KIND_STYLES, PROBLEM_KINDS } from './problem-kinds';
import { ProblemPhotoField } from './problem-photo-field';

interface ProblemValues {
  kind: ProblemKind;
  note: string;
  photo: LocalPhoto | null;
}

function createProblemSchema(t: TFunction): z.ZodType<ProblemValues, ProblemValues> {
  return z
    .object({ kind: z.enum(PROBLEM_KINDS), note: z.string().trim(), photo: z.custom<LocalPhoto>().nullable() })
    .refine(({ note, photo }) => note !== '' || photo !== null, {
      path: ['note'],
      error: t('inspections.problem.empty'),
    });
}

export function ProblemReportForm({ run, room }: { run: InspectionRun; room: RunRoom }): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const { isPending, runAction } = useQueueAction();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm<ProblemValues>({
    resolver: zodResolver(createProblemSchema(t)),
    defaultValues: { kind: 'note', note: '', photo: null },
  });
  const kindField = useController({ control, name: 'kind' }).field;
  const photoField = useController({ control, name: 'photo' }).field;
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  async function saveReport({ kind, note, photo }: ProblemValues): Promise<void> {
    const operation = {
      type: 'createProblemReport',
      inspectionId: run.id,
      listing: run.listing,
      room,
      kind,
      note,
    } as const;
    await enqueueOperation(queue, operation, photo ?? undefined);
    setIsSaved(true);
    showToast(t('inspections.problem.saved'));
    allowLeave();
    navigateBack();
  }

  if (isCameraOpen) {
    return (
      <ProblemCamera
        roomName={room.name}
        kind={kindField.value}
        onCapture={photoField.onChange}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }

  return (
    <Screen header="close" title={room.name} surface="card">
      <ScreenScrollView gap="xl">
        <Stack gap="sm">
          <Text role="heading" variant="heading">
            {t('inspections.problem.question')}
          </Text>
          <Row wrap>
            {PROBLEM_KINDS.map((kind) => (
              <Chip
                key={kind}
                icon={PROBLEM_KIND_STYLES[kind].icon}
                label={t(`inspections.problem.kinds.${kind}`)}
                isSelected={kind === kindField.value}
                onPress={() => kindField.onChange(kind)}
              />
            ))}
          </Row>
        </Stack>
        <FormTextField
          control={control}
          name="note"
          label={t('inspections.problem.details')}
          placeholder={t(`inspections.problem.examples.${kindField.value}`)}
          maxLength={LIMITS.createProblemReport.note.maxLength}
          hasCounter
          multiline
        />
        <ProblemPhotoField
          photo={photoField.value ?? undefined}
          onTake={() => setIsCameraOpen(true)}
          onRemove={() => photoField.onChange(null)}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('inspections.problem.save')}
          isLoading={isPending || isSaved}
          onPress={() => runAction(handleSubmit(saveReport))}
        />
      </ActionBar>
    </Screen>
  );
}
