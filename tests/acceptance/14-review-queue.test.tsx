import { screen } from '@testing-library/react-native';

import { createUserClient, launchApp } from '@tests/support/acceptance/phone';
import { approveDisplayedInspection, createReviewScenario } from '@tests/support/acceptance/review-steps';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { getPathname } from '@tests/support/render-app';
import { selectTab } from '@tests/support/session-actions';

it('approves the 160 passed inspections of 180 in 3 taps from launch', async () => {
  const { manager, reporter } = await runServerCommand('createOrganization');
  const listing = await runServerCommand('createListing', { manager });
  await runServerCommand('fillReviewQueue', { listing, reporter, inspectionCount: 160, flaggedRoomCount: 0 });
  await runServerCommand('fillReviewQueue', { listing, reporter, inspectionCount: 20, flaggedRoomCount: 1 });
  await launchApp({ user: manager });

  await selectTab('Review');
  await pressButton('Approve all');
  await pressButton('Approve');

  await screen.findByText('160 inspections approved');
  const client = await createUserClient(manager);
  expect(await client.getReviewQueueCounts({})).toEqual({ needs_decision: 20, all_passed: 0, waiting_for_retake: 0 });
});

it('reports an inspection that changed during the confirmation, and leaves it unapproved', async () => {
  const { manager, inspection } = await createReviewScenario('passed');
  await launchApp({ user: manager, url: '/review-queue' });
  await pressButton('Approve all');
  await screen.findByText('Approve 1 inspection?');

  await runServerCommand('requestRetake', { manager, inspection });
  await pressButton('Approve');

  expect(await screen.findByText(/1 changed in the meantime/)).toBeOnTheScreen();
  expect(await runServerCommand('readInspection', inspection)).toMatchObject({ status: 'needs_retake' });
});

it('opens the next inspection in one tap after a decision', async () => {
  const { manager, reporter } = await createReviewScenario('flagged');
  const listing = await runServerCommand('createListing', { manager, name: 'Sea View Loft' });
  const nextInspection = await runServerCommand('createSubmittedInspection', {
    listing,
    reporter,
    defectViews: ['bed-doorway'],
  });
  await launchApp({ user: manager, url: '/review-queue' });
  await pressButton('Harbor Suite');
  await pressButton('Accept Bedroom');
  await pressButton('Accept room');
  await approveDisplayedInspection();

  await pressButton('Next inspection');

  expect(await screen.findByRole('heading', { name: 'Sea View Loft' })).toBeOnTheScreen();
  expect(getPathname()).toBe(`/inspections/${nextInspection.id}`);
});
