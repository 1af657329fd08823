import { clsx } from 'clsx';
import { Search } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { LIMITS } from '../api/limits.generated.ts';

/** The lowest limit among the API's search parameters. */
const MAX_SEARCH_LENGTH = LIMITS.listInspections.search.maxLength;

export function SearchField({ label, className, ...props }: ComponentProps<'input'> & { label: string }): ReactElement {
  return (
    <div className={clsx('relative', className)}>
      <Search className="pointer-events-none absolute inset-y-0 left-3 my-auto size-4 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        autoComplete="off"
        className="h-10 w-full rounded-r2 bg-fill pr-3 pl-9 -outline-offset-2 placeholder:text-muted pointer-coarse:h-11 pointer-coarse:text-t5"
        {...props}
      />
    </div>
  );
}
