import { screen } from '@testing-library/react-native';

import type { SampleKind } from '@dev/fakes/sample-photos';
import { openNewListing, readInspection, startInspection } from '@tests/support/acceptance/capture-steps';
import { pressButton } from '@tests/support/press-button';
import { takePhotos } from '@tests/support/take-photos';

// The middle of the mattress in the sample photo of the unmade bed.
const BED_CENTER = { x: 0.55, y: 0.57 };

async function photographBed(sample: SampleKind) {
  const { phone, reporter } = await openNewListing({ rooms: [{ name: 'Bedroom', views: ['bed-doorway'] }] });
  const inspectionId = await startInspection();
  phone.camera.setSample(sample);
  await pressButton('Photograph Bedroom');
  await takePhotos(1);
  return { phone, readRoomCheck: async () => (await readInspection(reporter, inspectionId)).roomChecks[0] };
}

it('flags an unmade bed, with a box over it and a score below 0.90', async () => {
  const { readRoomCheck } = await photographBed('defect');

  await screen.findByText('Flagged');

  const roomCheck = await readRoomCheck();
  const { findings } = roomCheck.shots[0].latestPhoto;
  const index = findings.findIndex(
    ({ x, y, w, h }) => x < BED_CENTER.x && BED_CENTER.x < x + w && y < BED_CENTER.y && BED_CENTER.y < y + h,
  );
  expect(roomCheck.status).toBe('flagged');
  expect(roomCheck.score).toBeLessThan(0.9);
  expect(findings[index]).toMatchObject({ severity: 'major', label: 'region_changed' });
  expect(screen.getAllByTestId('finding-box')[index]).toHaveStyle({
    left: `${findings[index].x * 100}%`,
    top: `${findings[index].y * 100}%`,
  });
});

it('passes a remade bed in the same view', async () => {
  const { readRoomCheck } = await photographBed('clean');

  await screen.findByText('Passed');

  expect(await readRoomCheck()).toMatchObject({ status: 'passed' });
});

it('passes a flagged room on the second attempt after "Fix and retake"', async () => {
  const { phone, readRoomCheck } = await photographBed('defect');
  await screen.findByText('Flagged');

  phone.camera.setSample('clean');
  await pressButton('Fix and retake');
  await takePhotos(1);
  await screen.findByText('Passed');

  expect(await readRoomCheck()).toMatchObject({ status: 'passed', shots: [{ latestPhoto: { attempt: 2 } }] });
});
