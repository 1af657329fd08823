import { useId, type ReactElement, type ReactNode } from 'react';

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children(controlProps: ControlProps): ReactNode;
}

/** Gives a control its label, and its error or else its hint. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  const id = useId();
  const messageId = useId();

  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': error || hint ? messageId : undefined })}
      {error && (
        <p id={messageId} role="alert" className="text-t3 text-critical">
          {error}
        </p>
      )}
      {hint && !error && (
        <p id={messageId} className="text-t3 text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}
