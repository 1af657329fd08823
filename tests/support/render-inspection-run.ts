import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api';

import { createCurrentUser } from './fixtures/accounts';
import { createRunningInspection } from './fixtures/capture';
import { renderApp } from './render-app';
import type { RenderOptions } from './render-with-providers';
import type { TestServices } from './test-services';

interface RunOptions
  extends Omit<Parameters<typeof createRunningInspection>[0], 'reporter'>, Pick<RenderOptions, 'subscriptionStatus'> {
  overrides?: Partial<Schemas['Inspection']>;
}

/** Opens the run screen of the signed-in Reporter's inspection. The API acknowledges every operation. */
export async function renderInspectionRun({
  overrides,
  subscriptionStatus,
  ...roomStatuses
}: RunOptions = {}): Promise<TestServices> {
  const { services } = await renderApp({
    url: '/inspections/inspection-1/run',
    role: 'reporter',
    subscriptionStatus,
    api: {
      getInspection: async () => ({
        ...createRunningInspection({ reporter: createCurrentUser(), ...roomStatuses }),
        ...overrides,
      }),
      uploadCheckPhoto: async ({ path }) => ({ id: path.photoId }),
      createProblemReport: async ({ path }) => ({ id: path.problemReportId }),
      submitInspection: async ({ path }) => ({ id: path.inspectionId }),
      discardInspection: async ({ path }) => ({ id: path.inspectionId }),
    },
  });
  await screen.findByText('Harbor Suite');
  return services;
}
