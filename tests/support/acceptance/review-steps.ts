import type { Schemas } from '@/lib/api';

import { pressButton } from '../press-button';
import { runServerCommand } from './server';

interface TestUser {
  id: string;
  email: string;
  password: string;
}

interface ReviewScenario {
  orgId: string;
  manager: TestUser;
  reporter: TestUser;
  listing: { id: string };
  inspection: Schemas['Inspection'];
}

/** A new organization whose Reporter has submitted an inspection of "Harbor Suite", which has one bedroom. */
export async function createReviewScenario(bedroomStatus: 'passed' | 'flagged'): Promise<ReviewScenario> {
  const organization =
    await runServerCommand<Pick<ReviewScenario, 'orgId' | 'manager' | 'reporter'>>('createOrganization');
  const { manager, reporter } = organization;
  const listing = await runServerCommand<ReviewScenario['listing']>('createListing', { manager, name: 'Harbor Suite' });
  const defectViews = bedroomStatus === 'flagged' ? ['bed-doorway'] : [];
  const inspection = await runServerCommand<Schemas['Inspection']>('createSubmittedInspection', {
    listing,
    reporter,
    defectViews,
  });
  return { ...organization, listing, inspection };
}

export async function approveDisplayedInspection(): Promise<void> {
  await pressButton('Approve inspection');
  await pressButton('Approve');
}
