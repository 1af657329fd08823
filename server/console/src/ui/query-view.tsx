import { CloudAlert, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/error-messages.ts';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';
import { SkeletonRows } from './skeleton-rows.tsx';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or else its loading or error state. Data stays visible when a refetch fails. */
export function QueryView<Data>({ query, skeleton = <SkeletonRows />, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;

  return (
    <EmptyState icon={CloudAlert} tone="critical" title="Couldn’t load this" description={getErrorMessage(query.error)}>
      <Button icon={RotateCw} onClick={() => query.refetch()}>
        Try again
      </Button>
    </EmptyState>
  );
}
