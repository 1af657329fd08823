import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/design';
import { isAccessError } from '@/lib/api';

import { QueryFallback, type QueryState } from './query-fallback';

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data as the body of a `Screen`. A failed refetch keeps the data unless access was denied. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isAccessError(query.error)) return children(query.data);

  return (
    <ScreenScrollView>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScreenScrollView>
  );
}
