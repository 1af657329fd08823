import { clsx } from 'clsx';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { INPUT_CLASSES } from '../control-classes.ts';
import { Field } from '../field.tsx';

export interface TextFieldProps<Values extends FieldValues> extends ComponentProps<'input'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  trailingButton?: ReactNode;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { control, name, label, hint, trailingButton, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {(controlProps) => (
        <div className="relative flex items-center">
          <input
            className={clsx(INPUT_CLASSES, trailingButton && 'pr-11')}
            {...controlProps}
            {...inputProps}
            {...field}
          />
          {trailingButton && <div className="absolute right-0.5">{trailingButton}</div>}
        </div>
      )}
    </Field>
  );
}
