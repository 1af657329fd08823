import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@/design';
import { ShareReportButton } from '@/features/reports/share-report-button';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';
import { QueryView } from '@/lib/ui/query-view';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';

import { DecisionProvider } from './decisions/decision-provider';
import { InspectionOverview } from './overview/inspection-overview';
import type { ContinueHandler } from './overview/next-inspection-bar';
import { ReviewActionBar } from './overview/review-action-bar';
import { ReviewSkeleton } from './review-skeleton';
import { useInspection } from './use-inspection';

interface InspectionReviewProps {
  inspectionId: string;
  onContinue: ContinueHandler;
}

/** A whole screen on phones, and the second pane on tablets. */
export function InspectionReview({ inspectionId, onContinue }: InspectionReviewProps): ReactElement {
  const { t } = useTranslation();
  const query = useInspection(inspectionId);
  const isReadOnly = useIsReadOnly();

  return (
    <Screen
      header="back"
      title={query.data?.listing.name ?? t('review.title')}
      actions={query.data?.actions.canShare && <ShareReportButton inspection={query.data} />}
    >
      <QueryView query={query} skeleton={<ReviewSkeleton />}>
        {(inspection) => (
          <DecisionProvider>
            <ScreenScrollView onRefresh={query.refetch}>
              {isReadOnly && <SubscriptionBanner />}
              <StaleDataCallout query={query} />
              <InspectionOverview inspection={inspection} />
            </ScreenScrollView>
            <ReviewActionBar inspection={inspection} onContinue={onContinue} />
          </DecisionProvider>
        )}
      </QueryView>
    </Screen>
  );
}
