import { InspectionReview } from '@/features/review/inspection-review';
import type { Schemas } from '@/lib/api';

import { refetchQueries } from './app-state';
import { renderWithProviders, type RenderOptions } from './render-with-providers';
import type { TestServices } from './test-services';

interface RenderedReview {
  apiClient: TestServices['apiClient'];
  onContinue: jest.Mock;
  /** Changes the server's response, and makes the screen refetch it. */
  updateInspection(inspection: Schemas['Inspection']): Promise<void>;
}

export async function renderReview(
  inspection: Schemas['Inspection'],
  options: RenderOptions = {},
): Promise<RenderedReview> {
  const onContinue = jest.fn();
  const { services } = await renderWithProviders(
    <InspectionReview inspectionId={inspection.id} onContinue={onContinue} />,
    {
      ...options,
      api: { getInspection: async () => inspection, ...options.api },
    },
  );

  async function updateInspection(nextInspection: Schemas['Inspection']): Promise<void> {
    services.apiClient.getInspection.mockResolvedValue(nextInspection);
    await refetchQueries();
  }

  return { apiClient: services.apiClient, onContinue, updateInspection };
}
