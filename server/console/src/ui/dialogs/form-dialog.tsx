import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../button.tsx';
import { FormError } from '../forms/form-error.tsx';
import { Form, type FormProps } from '../forms/form.tsx';
import { SubmitButton } from '../forms/submit-button.tsx';
import { ConfirmDialog } from './confirm-dialog.tsx';
import { DialogFooter } from './dialog-footer.tsx';
import { Dialog } from './dialog.tsx';
import { NavigationGuard } from './navigation-guard.tsx';

const UNSAVED_MESSAGE = 'What you entered hasn’t been saved.';

interface FormDialogProps<Values extends FieldValues> extends FormProps<Values> {
  title: string;
  description: string;
  submitLabel: string;
  onCancel(): void;
}

/** Asks before it discards changes. */
export function FormDialog<Values extends FieldValues>(props: FormDialogProps<Values>): ReactElement {
  const { title, description, submitLabel, onCancel, children, ...formProps } = props;
  const { isDirty, isSubmitting } = useFormState({ control: formProps.form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestCancel = isDirty ? () => setIsConfirmingDiscard(true) : onCancel;

  return (
    <Dialog title={title} description={description} onDismiss={isSubmitting ? undefined : requestCancel}>
      <Form {...formProps}>
        {children}
        <DialogFooter error={<FormError />}>
          <Button disabled={isSubmitting} onClick={requestCancel}>
            Cancel
          </Button>
          <SubmitButton>{submitLabel}</SubmitButton>
        </DialogFooter>
      </Form>
      {isDirty && <NavigationGuard description={UNSAVED_MESSAGE} />}
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title="Discard changes?"
          description={UNSAVED_MESSAGE}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onCancel}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Dialog>
  );
}
