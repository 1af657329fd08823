import type { ReactElement } from 'react';
import { INPUT_CLASSES } from './control-classes.ts';
import { Field } from './field.tsx';

/** Limits the year to four digits; browsers otherwise accept six. */
const MAX_DATE = '9999-12-31';

interface DateFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange(value: string): void;
}

export function DateField({ label, value, error, onChange }: DateFieldProps): ReactElement {
  return (
    <Field label={label} error={error}>
      {(controlProps) => (
        <input
          type="date"
          max={MAX_DATE}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          className={INPUT_CLASSES}
          {...controlProps}
        />
      )}
    </Field>
  );
}
