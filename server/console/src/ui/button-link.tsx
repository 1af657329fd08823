import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';
import { getButtonClasses, type ButtonVariant } from './control-classes.ts';

interface ButtonLinkProps extends LinkProps {
  variant?: ButtonVariant;
  icon?: LucideIcon;
}

export function ButtonLink({ variant, icon: Icon, className, children, ...props }: ButtonLinkProps): ReactElement {
  return (
    <Link className={clsx(getButtonClasses(variant), className)} {...props}>
      {Icon && <Icon className="size-4" />}
      {children}
    </Link>
  );
}
