import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createProblemError } from '@dev/fakes/fake-api-client';
import { createCurrentUser } from '@tests/support/fixtures/accounts';
import { createRunningInspection } from '@tests/support/fixtures/capture';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { renderInspectionRun } from '@tests/support/render-inspection-run';
import { takePhotos } from '@tests/support/take-photos';
import type { TestServices } from '@tests/support/test-services';

function getUploadedShotIds({ apiClient }: TestServices) {
  return apiClient.uploadCheckPhoto.mock.calls.map(([{ body }]) => body.referenceShotId);
}

it('resumes at the first room without photos, and offers no submission', async () => {
  await renderInspectionRun({ bedroom: 'passed' });

  expect(screen.getByRole('progressbar', { name: 'Room 2 of 2' })).toHaveAccessibilityValue({ now: 67 });
  expect(screen.queryByRole('button', { name: /Submit/ })).toBeNull();
});

it('moves through every shot and room with one tap each', async () => {
  const services = await renderInspectionRun();

  await pressButton('Photograph Bedroom');
  await takePhotos(3);

  expect(await screen.findByText('Ready to submit')).toBeOnTheScreen();
  expect(getUploadedShotIds(services)).toEqual(['bed', 'corner', 'basin']);
});

it('starts in any room, and continues with the earlier ones', async () => {
  const services = await renderInspectionRun();

  await pressButton(/^Bathroom/);
  await pressButton('Photograph Bathroom');
  await takePhotos(3);

  expect(getUploadedShotIds(services)).toEqual(['basin', 'bed', 'corner']);
});

it('retakes only the flagged shot of a room', async () => {
  const services = await renderInspectionRun({ bedroom: 'flagged', bathroom: 'passed' });

  await pressButton('Fix and retake');
  await takePhotos(1);

  expect(await screen.findByText('Ready to submit')).toBeOnTheScreen();
  expect(getUploadedShotIds(services)).toEqual(['bed']);
});

it('announces a result that arrives, with haptic feedback', async () => {
  const { apiClient, haptics } = await renderInspectionRun({ bedroom: 'comparing' });

  apiClient.getInspection.mockResolvedValue(
    createRunningInspection({ reporter: createCurrentUser(), bedroom: 'flagged' }),
  );
  await screen.findByText('Fix it before you leave');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Bedroom: Flagged. Out of place');
  expect(haptics.playFeedback).toHaveBeenCalledWith('warning');
});

it('tells the Reporter in the camera that an earlier room is flagged', async () => {
  await renderInspectionRun({ bedroom: 'flagged' });

  await pressButton('Photograph Bathroom');

  expect(await screen.findByText('Bedroom is flagged. Fix it before you leave.')).toBeOnTheScreen();
});

it('submits with a flagged room only after a confirmation', async () => {
  const { apiClient } = await renderInspectionRun({ bedroom: 'flagged', bathroom: 'passed' });

  await pressButton('Submit');
  expect(apiClient.submitInspection).not.toHaveBeenCalled();
  await pressButton('Submit anyway');

  expect(await screen.findByText('Inspection submitted')).toBeOnTheScreen();
});

it('discards after a confirmation', async () => {
  const { apiClient } = await renderInspectionRun();

  await pressButton('More actions');
  await pressButton('Discard inspection');
  await pressButton('Discard');

  expect(apiClient.discardInspection).toHaveBeenCalledTimes(1);
});

it('shows that a Manager discarded the inspection', async () => {
  await renderInspectionRun({ overrides: { discardedAt: '2027-01-09T16:00:00.000Z' } });

  expect(screen.getByText('This inspection was discarded')).toBeOnTheScreen();
});

it('offers no capture while the subscription is canceled', async () => {
  await renderInspectionRun({ subscriptionStatus: 'canceled' });

  expect(await screen.findByText(/Contact your administrator/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Photograph Bedroom' })).toBeNull();
});

it('shows "No access" for an inspection outside the scope', async () => {
  await renderApp({
    url: '/inspections/other/run',
    api: { getInspection: () => Promise.reject(createProblemError(404, 'not_found')) },
  });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});
