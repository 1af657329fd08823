import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { Callout } from '../../ui/callout.tsx';
import { Card } from '../../ui/card.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedView } from '../../ui/paged-view.tsx';
import { StepList } from '../../ui/step-list.tsx';
import { CompleteDeletionDialog } from './complete-deletion-dialog.tsx';
import { DeletionRequestTable } from './deletion-request-table.tsx';
import { useDeletionRequests } from './use-deletion-requests.ts';

const STEPS = [
  {
    title: 'Someone asks',
    description:
      'They send the request from Settings in the app. Export their history now if payroll needs their name.',
  },
  {
    title: 'Their data is deleted',
    description: 'Their name, email, password and devices go when you say so, or automatically by the due date.',
  },
  {
    title: 'Their work stays',
    description: 'Inspections and room photos remain in the history and in reports, under “Former staff”.',
  },
];

export default function DeletionRequestsPage(): ReactElement {
  const requestsQuery = useDeletionRequests();
  const [selectedRequest, setSelectedRequest] = useState<Schemas['DeletionRequest']>();

  return (
    <>
      <PageHeader title="Deletion requests" description="Personal data is removed within 30 days of a request." />
      {requestsQuery.data?.some((request) => request.cancelsSubscription) && (
        <Callout tone="warning">
          You’re the only administrator, so deleting your data also cancels the subscription. To keep it, make someone
          else an administrator first.
        </Callout>
      )}
      <Card isFlush>
        <PagedView query={requestsQuery}>
          {(requests) => <DeletionRequestTable requests={requests} onComplete={setSelectedRequest} />}
        </PagedView>
      </Card>
      <Card title="How deletion works">
        <StepList steps={STEPS} />
      </Card>
      {selectedRequest && (
        <CompleteDeletionDialog request={selectedRequest} onClose={() => setSelectedRequest(undefined)} />
      )}
    </>
  );
}
