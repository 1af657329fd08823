import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, TwoPane, useLayout } from '@/design';

import { InspectionReview } from '../inspection-review';
import type { InspectionSelection } from './use-inspection-selection';

interface InspectionPanesProps {
  selection: InspectionSelection;
  children: ReactNode;
}

/** On a tablet, renders the review of the selected inspection beside `children`. */
export function InspectionPanes({ selection, children }: InspectionPanesProps): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { selectedId, selectInspection } = selection;
  if (!isTablet) return children;

  const detail = selectedId ? (
    <InspectionReview key={selectedId} inspectionId={selectedId} onContinue={selectInspection} />
  ) : (
    <EmptyState icon={ClipboardCheck} title={t('review.selectTitle')} description={t('review.selectDescription')} />
  );
  return <TwoPane list={children} detail={detail} />;
}
