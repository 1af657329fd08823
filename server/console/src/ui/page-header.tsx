import type { ReactElement, ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  description: string;
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({ title, description, children }: PageHeaderProps): ReactElement {
  return (
    <div className="mb-2 flex flex-wrap items-end justify-between gap-4 md:mb-4">
      <title>{`${title} · Roomtrue`}</title>
      <div className="min-w-0">
        <h1 className="text-t8 font-bold tracking-tight md:text-t10">{title}</h1>
        <p className="mt-1.5 wrap-anywhere text-muted md:text-t5">{description}</p>
      </div>
      {children && <div className="flex flex-wrap gap-2">{children}</div>}
    </div>
  );
}
