import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, className, ...props }: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        'inline-grid size-9 shrink-0 place-items-center rounded-r2 align-middle text-muted -outline-offset-2',
        'transition-colors hover:bg-fill hover:text-text active:bg-fill-pressed pointer-coarse:size-11',
        className,
      )}
      {...props}
    >
      <Icon className="size-4.5" />
    </button>
  );
}
