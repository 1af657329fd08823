import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { ApiError, getErrorMessage, isConnectionError, type ProblemCode } from '@/lib/api';

/** Shows `error` beside the field that `fieldsByCode` names for its code, or else in the form's `SubmitErrorCallout`. */
export function setSubmitError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  fieldsByCode: Partial<Record<ProblemCode, FieldPath<Values>>> = {},
): void {
  const fieldName = error instanceof ApiError && error.code ? fieldsByCode[error.code] : undefined;
  const type = isConnectionError(error) ? 'connection' : 'server';
  setError(fieldName ?? 'root', { type, message: getErrorMessage(error) });
}
