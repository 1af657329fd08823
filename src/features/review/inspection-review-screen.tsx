import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/design';

import { InspectionReview } from './inspection-review';

function continueReview(nextInspectionId: string | undefined): void {
  if (nextInspectionId) router.replace(`/inspections/${nextInspectionId}`);
  else navigateBack();
}

export function InspectionReviewScreen(): ReactElement {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();

  return <InspectionReview key={inspectionId} inspectionId={inspectionId} onContinue={continueReview} />;
}
