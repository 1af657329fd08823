import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { getButtonClasses, type ButtonVariant } from './control-classes.ts';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Ignores clicks but, unlike `disabled`, keeps the keyboard focus. */
  isPending?: boolean;
}

export function Button({
  variant,
  icon: Icon,
  isPending,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-disabled={isPending}
      onClick={isPending ? (event) => event.preventDefault() : onClick}
      className={clsx(getButtonClasses(variant), className)}
      {...props}
    >
      {isPending ? <LoaderCircle className="size-4 animate-spin" /> : Icon && <Icon className="size-4" />}
      {children}
    </button>
  );
}
