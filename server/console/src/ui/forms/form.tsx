import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../api/error-messages.ts';
import { getErrorCode } from '../../api/errors.ts';
import type { Schemas } from '../../api/types.ts';

export interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  onSubmit(values: Values): Promise<unknown>;
  /** The field that shows each error code thrown by `onSubmit`. FormError shows any other error. */
  fieldByErrorCode?: Partial<Record<Schemas['ErrorCode'], FieldPath<Values>>>;
  children: ReactNode;
}

export function Form<Values extends FieldValues>(props: FormProps<Values>): ReactElement {
  const { form, onSubmit, fieldByErrorCode, children } = props;

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const code = getErrorCode(error);
      const fieldName = code && fieldByErrorCode?.[code];
      form.setError(fieldName ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={form.handleSubmit(submitValues)} className="flex flex-col gap-4">
        {children}
      </form>
    </FormProvider>
  );
}
