import type { Schemas } from '@/lib/api';

import { pressButton } from '../press-button';
import { createOrganizationWithListing, type OrganizationWithListing } from './organization';
import { runServerCommand } from './server';

interface ReviewScenario extends OrganizationWithListing {
  inspection: Schemas['Inspection'];
}

/** A new organization whose Reporter has submitted an inspection of "Harbor Suite", which has one bedroom. */
export async function createReviewScenario(bedroomStatus: 'passed' | 'flagged'): Promise<ReviewScenario> {
  const organization = await createOrganizationWithListing();
  const { reporter, listing } = organization;
  const defectViews = bedroomStatus === 'flagged' ? ['bed-doorway'] : [];
  const inspection = await runServerCommand<Schemas['Inspection']>('createSubmittedInspection', {
    listing,
    reporter,
    defectViews,
  });
  return { ...organization, inspection };
}

export async function approveDisplayedInspection(): Promise<void> {
  await pressButton('Approve inspection');
  await pressButton('Approve');
}
