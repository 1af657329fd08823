import type { ComponentProps, ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../button.tsx';

export function SubmitButton(props: ComponentProps<'button'>): ReactElement {
  const { isSubmitting } = useFormState();
  return <Button type="submit" variant="brand" isPending={isSubmitting} {...props} />;
}
