import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Callout } from '../callout.tsx';

export function FormError(): ReactNode {
  const { errors } = useFormState();
  return errors.root && <Callout tone="critical">{errors.root.message}</Callout>;
}
