import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/design';
import { useApiQuery } from '@/lib/api';

/** Receives undefined when no other inspection waits for review. */
export type ContinueHandler = (nextInspectionId: string | undefined) => void;

interface NextInspectionBarProps {
  inspectionId: string;
  onContinue: ContinueHandler;
}

export function NextInspectionBar({ inspectionId, onContinue }: NextInspectionBarProps): ReactElement {
  const { t } = useTranslation();
  const undecidedQuery = useApiQuery('listReviewQueue', { query: { category: 'needs_decision', limit: 2 } });
  const passedQuery = useApiQuery('listReviewQueue', { query: { category: 'all_passed', limit: 2 } });
  const queries = [undecidedQuery, passedQuery];
  const nextInspection = queries.flatMap(({ data }) => data?.items ?? []).find(({ id }) => id !== inspectionId);
  // A cached page can list inspections that have since been approved.
  const isLoading = queries.some(({ isFetchedAfterMount }) => !isFetchedAfterMount);

  return (
    <ActionBar>
      {isLoading || nextInspection ? (
        <Button
          icon={ArrowRight}
          label={t('review.approve.next')}
          isLoading={isLoading}
          onPress={() => onContinue(nextInspection?.id)}
        />
      ) : (
        <Button variant="inverted" label={t('common.done')} onPress={() => onContinue(undefined)} />
      )}
    </ActionBar>
  );
}
