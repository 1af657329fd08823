import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { organizationQueryOptions } from '../../api/queries.ts';
import { formatDate } from '../../lib/format.ts';
import { Card } from '../../ui/card.tsx';
import { CopyButton } from '../../ui/copy-button.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { NameForm } from './name-form.tsx';

export default function OrganizationPage(): ReactElement {
  const organizationQuery = useQuery(organizationQueryOptions);

  return (
    <div className="flex max-w-3xl flex-col gap-4">
      <PageHeader title="Organization" description="How your business appears to your team." />
      <QueryView query={organizationQuery}>
        {({ id, name, createdAt }) => (
          <>
            <Card title="Profile" description={`On Roomtrue since ${formatDate(createdAt)}`}>
              <NameForm name={name} />
            </Card>
            <Card
              title="Organization ID"
              description="Give it to your system administrator when you ask about the subscription."
            >
              <div className="flex items-center justify-between gap-2 rounded-r2 bg-fill py-0.5 pr-0.5 pl-3">
                <code className="text-t3 select-all">{id}</code>
                <CopyButton label="Copy organization ID" text={id} />
              </div>
            </Card>
          </>
        )}
      </QueryView>
    </div>
  );
}
