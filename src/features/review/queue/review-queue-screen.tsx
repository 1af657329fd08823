import { useIsFocused } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenList, UnderlineTabs } from '@/design';
import { useApiPages, type Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';

import { InspectionPanes } from '../lists/inspection-panes';
import { InspectionRow } from '../lists/inspection-row';
import { useInspectionSelection } from '../lists/use-inspection-selection';
import { ApproveAllCard } from './approve-all-card';
import { QueueBadge } from './queue-badge';
import { QUEUE_POLL_INTERVAL_MS, useCategoryCounts } from './use-category-counts';

const CATEGORIES: Schemas['ReviewCategory'][] = ['needs_decision', 'all_passed', 'waiting_for_retake'];

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isFocused = useIsFocused();
  const isReadOnly = useIsReadOnly();
  const selection = useInspectionSelection();
  const [category, setCategory] = useState<Schemas['ReviewCategory']>('needs_decision');
  const { data: counts, refetch: refetchCounts } = useCategoryCounts({ enabled: isFocused });
  const query = useApiPages(
    'listReviewQueue',
    { query: { category } },
    { enabled: isFocused, refetchInterval: QUEUE_POLL_INTERVAL_MS, placeholderData: undefined },
  );

  return (
    <InspectionPanes selection={selection}>
      <Screen header="tab" title={t('review.queue.title')}>
        <ScreenList
          data={query.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <InspectionRow
              inspection={item}
              timeLabel={format.formatRecentTime(item.submittedAt ?? item.startedAt, item.listing.timezone)}
              badge={<QueueBadge inspection={item} category={category} />}
              selection={selection}
            />
          )}
          header={
            <>
              <SubscriptionBanner />
              {query.items.length > 0 && <StaleDataCallout query={query} />}
              {counts && !isReadOnly && (
                <ApproveAllCard passedCount={counts.all_passed} onOpenInspection={selection.selectInspection} />
              )}
              <UnderlineTabs
                options={CATEGORIES.map((value) => ({
                  value,
                  label: t(`review.queue.categories.${value}`),
                  count: counts?.[value],
                }))}
                value={category}
                onChange={setCategory}
              />
            </>
          }
          empty={
            query.isSuccess ? (
              <EmptyState
                icon={CircleCheck}
                tone="positive"
                title={t(`review.queue.empty.${category}.title`)}
                description={t(`review.queue.empty.${category}.description`)}
              />
            ) : (
              <QueryFallback query={query} />
            )
          }
          onRefresh={() => Promise.all([query.refetch(), refetchCounts()])}
          onEndReached={query.loadMore}
          isLoadingMore={query.isFetchingNextPage}
        />
      </Screen>
    </InspectionPanes>
  );
}
