import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Sheet, Stack } from '@/design';
import { getErrorMessage } from '@/lib/api';

import { isRevisionConflict } from './use-decision-mutation';

interface DecisionSheetProps {
  title: string;
  description?: string;
  submitLabel: string;
  isOpen: boolean;
  isDirty: boolean;
  mutation: { error: Error | null; isPending: boolean; reset: () => void };
  onSubmit: () => void;
  onClose: () => void;
  /** Called after the sheet has closed, except after a revision conflict, when the input is kept for another try. */
  onReset: () => void;
  children: ReactNode;
}

export function DecisionSheet({
  title,
  description,
  submitLabel,
  isOpen,
  isDirty,
  mutation,
  onSubmit,
  onClose,
  onReset,
  children,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { reset: resetMutation } = mutation;

  useEffect(() => {
    if (isOpen) resetMutation();
  }, [isOpen, resetMutation]);

  // The sheet stays open during the request, because a failure would otherwise go unseen and lose the input.
  function closeUnlessPending(): void {
    if (!mutation.isPending) onClose();
  }

  if (isRevisionConflict(mutation.error)) {
    return (
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={onClose}
        footer={<Button label={t('review.conflict.reviewAgain')} onPress={onClose} />}
      >
        <Callout tone="critical" title={t('review.conflict.title')} message={t('review.conflict.message')} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      description={description}
      isOpen={isOpen}
      isDirty={isDirty && !mutation.isPending}
      onClose={closeUnlessPending}
      onClosed={onReset}
      footer={
        <Stack>
          {mutation.error && <Callout tone="critical" message={getErrorMessage(mutation.error)} />}
          <Button label={submitLabel} isLoading={mutation.isPending} onPress={onSubmit} />
        </Stack>
      }
    >
      {children}
    </Sheet>
  );
}
