import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { organizationQueryOptions } from '../../api/queries.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { FeatureCard } from './feature-card.tsx';
import { StatusCard } from './status-card.tsx';

export default function SubscriptionPage(): ReactElement {
  const organizationQuery = useQuery(organizationQueryOptions);

  return (
    <div className="flex max-w-3xl flex-col gap-4">
      <PageHeader title="Subscription" description="One subscription covers everyone in your organization." />
      <QueryView query={organizationQuery}>
        {(organization) => (
          <>
            <StatusCard organization={organization} />
            <FeatureCard isCanceled={organization.subscriptionStatus === 'canceled'} />
          </>
        )}
      </QueryView>
    </div>
  );
}
