import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { decode, encode } from 'jpeg-js';

import { createUserClient, launchApp } from '@tests/support/acceptance/phone';
import { approveDisplayedInspection } from '@tests/support/acceptance/review-steps';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';

// The listing's reference has a dark rug that has since been removed, so every sample photo shows the new condition.
const OLD_REFERENCE_PATH = path.join(tmpdir(), `roomtrue-${randomUUID()}.jpg`);
const RUG = { left: 0.1, right: 0.6, top: 0.85, bottom: 0.97, color: Buffer.from([70, 20, 30, 255]) };

function getSamplePath(variant) {
  return path.join(__dirname, `../../server/dev/photos/bed-doorway/${variant}.jpg`);
}

function createUploadFields(filePath) {
  const now = new Date().toISOString();
  return {
    capturedAt: now,
    deviceTime: now,
    photo: { uri: pathToFileURL(filePath).href, name: 'photo.jpg', type: 'image/jpeg' },
  };
}

beforeAll(() => {
  const image = decode(readFileSync(getSamplePath('reference')));
  const getOffset = (row, x) => 4 * (row * image.width + Math.round(x * image.width));
  for (let row = Math.round(RUG.top * image.height); row < RUG.bottom * image.height; row++) {
    image.data.fill(RUG.color, getOffset(row, RUG.left), getOffset(row, RUG.right));
  }
  writeFileSync(OLD_REFERENCE_PATH, encode(image, 90).data);
});

afterAll(() => rmSync(OLD_REFERENCE_PATH));

/** Opens the Manager's accept sheet for a clean bedroom that is flagged against the old reference. */
async function openAcceptSheet() {
  const { manager, reporter } = await runServerCommand('createOrganization');
  const { id: listingId, rooms } = await runServerCommand('createListing', {
    manager,
    rooms: [{ name: 'Bedroom', views: [] }],
  });
  const client = await createUserClient(manager);
  const shot = await client.uploadReferenceShot({
    path: { listingId, roomId: rooms[0].id, shotId: randomUUID() },
    body: { caption: 'Bed from doorway', ...createUploadFields(OLD_REFERENCE_PATH) },
  });
  const { snapshot } = await client.getListing({ path: { listingId } });
  const listing = {
    id: listingId,
    snapshotId: snapshot.id,
    rooms: [{ shots: [{ id: shot.id, view: 'bed-doorway' }] }],
  };
  const inspection = await runServerCommand('createSubmittedInspection', { listing, reporter });

  await launchApp({ user: manager, url: `/inspections/${inspection.id}` });
  await pressButton('Accept Bedroom');
  return { listing, reporter, shot };
}

/** Uploads a sample photo to a new inspection, and returns its comparison result. */
async function compareSample({ listing, reporter, shot }, variant) {
  const inspection = await runServerCommand('startInspection', { listing, reporter });
  const client = await createUserClient(reporter);
  await client.uploadCheckPhoto({
    path: { inspectionId: inspection.id, photoId: randomUUID() },
    body: { referenceShotId: shot.id, ...createUploadFields(getSamplePath(variant)) },
  });
  return waitFor(async () => {
    const { latestPhoto } = (await runServerCommand('readInspection', inspection)).roomChecks[0].shots[0];
    expect(latestPhoto.comparisonStatus).not.toBe('comparing');
    return latestPhoto;
  });
}

async function acceptAndRemember() {
  const scenario = await openAcceptSheet();
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Bed from doorway' }));
  await pressButton('Accept and remember');
  await screen.findByText('Accepted');
  return scenario;
}

it('flags another photo in the same condition after a plain acceptance', async () => {
  const scenario = await openAcceptSheet();
  await pressButton('Accept room');
  await screen.findByText('Accepted');

  expect(await compareSample(scenario, 'reference')).toMatchObject({ comparisonStatus: 'flagged' });
});

it('passes another photo in the same condition after "Accept and remember"', async () => {
  const scenario = await acceptAndRemember();

  expect(await compareSample(scenario, 'reference')).toMatchObject({
    comparisonStatus: 'passed',
    matchedReference: { mediaKey: expect.any(String) },
  });
});

it('still flags an unmade bed in that condition', async () => {
  const scenario = await acceptAndRemember();

  expect(await compareSample(scenario, 'defect')).toMatchObject({ comparisonStatus: 'flagged' });
});

it('passes against the main reference after "Use these photos as the references"', async () => {
  const { listing, reporter } = await openAcceptSheet();
  await pressButton('Accept room');
  await approveDisplayedInspection();

  await pressButton('Use these photos as the references');
  await pressButton('Replace 1 reference');
  await screen.findByText('References replaced');

  const { snapshot } = await (await createUserClient(reporter)).getListing({ path: { listingId: listing.id } });
  const scenario = { listing: { id: listing.id, snapshotId: snapshot.id }, reporter, shot: snapshot.rooms[0].shots[0] };
  expect(await compareSample(scenario, 'reference')).toMatchObject({
    comparisonStatus: 'passed',
    matchedReference: null,
  });
});
