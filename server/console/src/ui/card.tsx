import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  title?: string;
  description?: string;
  actions?: ReactNode;
  /** Removes the padding around `children`, for a table or a list. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ title, description, actions, isFlush, children }: CardProps): ReactElement {
  return (
    <section className="@container min-w-0 overflow-hidden rounded-r4 border border-outline">
      {title && (
        <div className={clsx('flex flex-wrap items-center justify-between gap-3 px-5 pt-5', isFlush && 'pb-4')}>
          <div className="min-w-0 wrap-anywhere">
            <h2 className="text-t6 font-bold tracking-tight">{title}</h2>
            {description && <p className="mt-0.5 text-muted">{description}</p>}
          </div>
          {actions}
        </div>
      )}
      <div className={clsx(!isFlush && 'p-5')}>{children}</div>
    </section>
  );
}
