import { screen } from '@testing-library/react-native';

import { createNetworkError } from '@dev/fakes/fake-api-client';
import {
  listFiles,
  openNewListing,
  readInspection,
  setOnline,
  startInspection,
} from '@tests/support/acceptance/capture-steps';
import { startCaptivePortal } from '@tests/support/acceptance/captive-portal';
import { relaunchApp } from '@tests/support/acceptance/phone';
import { pressButton } from '@tests/support/press-button';
import { takePhotos } from '@tests/support/take-photos';

const COMPARED_INSPECTION = {
  status: 'submitted',
  roomChecks: [
    { status: 'passed', shots: [{ photos: [{ attempt: 1 }] }] },
    { status: 'passed', shots: [{ photos: [{ attempt: 1 }] }] },
  ],
};

async function captureAndSubmit() {
  const inspectionId = await startInspection();
  await pressButton('Photograph Bedroom');
  await takePhotos(2);
  await pressButton('Submit inspection');
  return inspectionId;
}

async function waitForResults() {
  await screen.findByText('Inspection submitted');
  await screen.findByText('Every room passed. Nice work.');
}

it('shows "Waiting to upload" in airplane mode, then uploads and compares after reconnecting', async () => {
  const { phone, reporter } = await openNewListing();
  await setOnline(phone, false);

  const inspectionId = await captureAndSubmit();
  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
  await setOnline(phone, true);
  await waitForResults();

  expect(await readInspection(reporter, inspectionId)).toMatchObject(COMPARED_INSPECTION);
  expect(listFiles(phone, 'photos')).toEqual([]);
});

it('completes an inspection in airplane mode with a relaunch before each step', async () => {
  const { phone, reporter } = await openNewListing();
  await setOnline(phone, false);

  await relaunchApp(phone);
  await pressButton(/^Harbor Suite/);
  const inspectionId = await startInspection();
  await pressButton('Photograph Bedroom');
  await takePhotos(1);

  await relaunchApp(phone, `/inspections/${inspectionId}/run`);
  await pressButton('Photograph Bathroom');
  await takePhotos(1);
  await pressButton('Submit inspection');

  await relaunchApp(phone, `/inspections/${inspectionId}/run`);
  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
  await setOnline(phone, true);
  await waitForResults();

  expect(await readInspection(reporter, inspectionId)).toMatchObject(COMPARED_INSPECTION);
});

it('stores each photo once when the first response to every upload is lost', async () => {
  const uploadedPhotoIds = new Set();
  const { reporter } = await openNewListing({
    wrapTransport: (transport) => async (request) => {
      const response = await transport(request);
      if (request.operationId !== 'uploadCheckPhoto' || uploadedPhotoIds.has(request.path.photoId)) return response;
      uploadedPhotoIds.add(request.path.photoId);
      throw createNetworkError();
    },
  });

  const inspectionId = await captureAndSubmit();
  await waitForResults();

  expect(await readInspection(reporter, inspectionId)).toMatchObject(COMPARED_INSPECTION);
});

it('keeps the photos and the session while a captive portal responds 200 with its login page', async () => {
  const portal = await startCaptivePortal();
  const { phone, reporter } = await openNewListing({ wrapTransport: portal.wrapTransport });

  const inspectionId = await captureAndSubmit();
  await screen.findByText('Waiting to upload');
  expect(listFiles(phone, 'photos')).toHaveLength(2);
  portal.close();
  await waitForResults();

  expect(await readInspection(reporter, inspectionId)).toMatchObject(COMPARED_INSPECTION);
});
