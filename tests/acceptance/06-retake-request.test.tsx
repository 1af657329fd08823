import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchAppAndWaitFor, relaunchApp } from '@tests/support/acceptance/phone';
import { createReviewScenario } from '@tests/support/acceptance/review-steps';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';

/** Launches the Reporter's app, and waits until the server has its push token. */
async function launchRegisteredPhone(reporter) {
  const phone = await launchAppAndWaitFor(['registerDevice'], { user: reporter, url: '/retakes' });
  await screen.findByText('No retakes');
  return phone;
}

/** Delivers to `phone` the message that the server addressed to its token. */
async function deliverPush({ pushGateway }) {
  const { token } = await pushGateway.getDevice();
  const { data } = await waitFor(async () => {
    const message = (await runServerCommand('listSentPushMessages')).find(({ deviceToken }) => deviceToken === token);
    expect(message).toBeDefined();
    return message;
  });
  await act(async () => pushGateway.emitNotification(data));
}

it('moves the inspection to needs_retake when a Manager requests a retake', async () => {
  const { manager, inspection } = await createReviewScenario('flagged');
  await launchApp({ user: manager, url: `/inspections/${inspection.id}` });

  await pressButton('Request retake of Bedroom');
  await fireEventAsync.changeText(screen.getByLabelText('Reason'), 'Please straighten the duvet.');
  await pressButton('Send request');

  expect(await screen.findByText('Needs retake')).toBeOnTheScreen();
  expect(await runServerCommand('readInspection', inspection)).toMatchObject({
    status: 'needs_retake',
    roomChecks: [{ retakeRequests: [{ status: 'open', reason: 'Please straighten the duvet.' }] }],
  });
});

it('opens the retake from its notification on a cold launch', async () => {
  const { manager, reporter, inspection } = await createReviewScenario('flagged');
  const reporterPhone = await launchRegisteredPhone(reporter);
  await runServerCommand('requestRetake', { manager, inspection, reason: 'Please straighten the duvet.' });
  await deliverPush(reporterPhone);

  reporterPhone.pushGateway.tapNotification();
  await relaunchApp(reporterPhone);

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  expect(screen.getByText('Please straighten the duvet.')).toBeOnTheScreen();
});

it('adds the retake to the open inbox when its notification arrives', async () => {
  const { manager, reporter, inspection } = await createReviewScenario('flagged');
  const reporterPhone = await launchRegisteredPhone(reporter);

  await runServerCommand('requestRetake', { manager, inspection, reason: 'Please straighten the duvet.' });
  await deliverPush(reporterPhone);

  // The timeout is shorter than the inbox's polling interval, so only the notification can cause the update.
  expect(await screen.findByText('Please straighten the duvet.', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
