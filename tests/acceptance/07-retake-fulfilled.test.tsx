import { screen, waitFor } from '@testing-library/react-native';

import { listFiles, setOnline } from '@tests/support/acceptance/capture-steps';
import { launchApp, relaunchApp } from '@tests/support/acceptance/phone';
import { approveDisplayedInspection, createReviewScenario } from '@tests/support/acceptance/review-steps';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { takePhotos } from '@tests/support/take-photos';

async function openInboxWithRetake() {
  const { manager, reporter, inspection } = await createReviewScenario('flagged');
  await runServerCommand('requestRetake', { manager, inspection });
  return { manager, inspection, phone: await launchApp({ user: reporter, url: '/retakes' }) };
}

it('fulfills the retake with attempt 2, after which the Manager approves', async () => {
  const { manager, inspection } = await openInboxWithRetake();

  await pressButton('Retake 1 photo');
  await takePhotos(1);
  await screen.findByText('No retakes');

  await launchApp({ user: manager, url: `/inspections/${inspection.id}` });
  await approveDisplayedInspection();
  await screen.findByText('Approved');

  expect(await runServerCommand('readInspection', inspection)).toMatchObject({
    status: 'approved',
    roomChecks: [
      { status: 'passed', retakeRequests: [{ status: 'fulfilled' }], shots: [{ latestPhoto: { attempt: 2 } }] },
    ],
  });
});

it('captures a retake after an offline cold launch, and fulfills it on reconnecting', async () => {
  const { inspection, phone } = await openInboxWithRetake();
  await waitFor(() => expect(listFiles(phone, 'references')).not.toHaveLength(0));
  await setOnline(phone, false);
  await relaunchApp(phone, '/retakes');

  await pressButton('Retake 1 photo');
  await takePhotos(1);
  await screen.findByText('Waiting to upload');
  await setOnline(phone, true);
  await screen.findByText('No retakes');

  expect(await runServerCommand('readInspection', inspection)).toMatchObject({
    status: 'submitted',
    roomChecks: [{ retakeRequests: [{ status: 'fulfilled' }] }],
  });
});
