import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../api/error-messages.ts';
import type { PagedQuery } from '../api/use-paged-query.ts';
import { Button } from './button.tsx';
import { Callout } from './callout.tsx';
import { QueryView } from './query-view.tsx';

interface PagedViewProps<Item> {
  query: PagedQuery<Item>;
  children(items: Item[]): ReactNode;
}

export function PagedView<Item>({ query, children }: PagedViewProps<Item>): ReactElement {
  return (
    <div aria-busy={query.isPlaceholderData} className="transition-opacity aria-busy:opacity-60">
      <QueryView query={query}>{children}</QueryView>
      {query.hasNextPage && (
        <div className="grid gap-2 border-t border-divider p-2">
          {query.isFetchNextPageError && <Callout tone="critical">{getErrorMessage(query.error)}</Callout>}
          <Button variant="plain" isPending={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
            Show more
          </Button>
        </div>
      )}
    </div>
  );
}
