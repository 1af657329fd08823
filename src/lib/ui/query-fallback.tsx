import type { ReactNode } from 'react';

import { ErrorState, ListSkeleton, NoAccessState, OfflineState } from '@/design';
import { isAccessError, isConnectionError } from '@/lib/api';

/** The part of a react-query result that plain and infinite queries share. */
export interface QueryState {
  error: unknown;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactNode;
}

/** Renders the loading, offline, no-access or error state of a query that has no data to display. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps): ReactNode {
  if (!query.error) return skeleton;
  if (isAccessError(query.error)) return <NoAccessState />;
  if (isConnectionError(query.error)) return <OfflineState onRetry={() => void query.refetch()} />;
  return <ErrorState onRetry={() => void query.refetch()} />;
}
