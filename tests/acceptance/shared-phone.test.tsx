import { screen, waitFor } from '@testing-library/react-native';

import {
  listFiles,
  openNewListing,
  readInspection,
  setOnline,
  startInspection,
} from '@tests/support/acceptance/capture-steps';
import { relaunchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { confirmSignOut, submitCredentials } from '@tests/support/session-actions';
import { takePhotos } from '@tests/support/take-photos';

async function beginSignOutWithPhotos(views: string[]) {
  const scenario = await openNewListing({ rooms: [{ name: 'Studio', views }] });
  await setOnline(scenario.phone, false);
  const inspectionId = await startInspection();
  await pressButton('Photograph Studio');
  await takePhotos(views.length);
  await relaunchApp(scenario.phone, '/settings');
  await pressButton('Sign out');
  return { ...scenario, inspectionId };
}

it("warns at sign-out about five queued photos, and uploads them at that user's next sign-in", async () => {
  const { phone, reporter, inspectionId } = await beginSignOutWithPhotos([
    'bed-doorway',
    'basin',
    'bath',
    'sink',
    'sofa',
  ]);
  expect(await screen.findByText("5 photos aren't uploaded yet")).toBeOnTheScreen();
  await confirmSignOut();

  await setOnline(phone, true);
  await submitCredentials(reporter);
  await waitFor(() => expect(listFiles(phone, 'photos')).toEqual([]));

  const { roomChecks } = await readInspection(reporter, inspectionId);
  expect(roomChecks[0].shots.map(({ photos }) => photos.length)).toEqual([1, 1, 1, 1, 1]);
});

it("shows the next user none of the first user's listings or photos, and leaves those unsent", async () => {
  const { phone, orgId } = await beginSignOutWithPhotos(['bed-doorway']);
  await confirmSignOut();

  await setOnline(phone, true);
  await submitCredentials(await runServerCommand('createUser', { orgId, role: 'reporter', listingIds: [] }));
  await screen.findByText('No listings assigned yet');
  await setOnline(phone, false);
  await relaunchApp(phone);
  await screen.findByText(/Can't reach the server/);

  expect(screen.queryByText(/Harbor Suite|waiting to upload/)).toBeNull();
  expect(listFiles(phone, 'photos')).toHaveLength(1);
});
