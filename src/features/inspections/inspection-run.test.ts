import { createRunningInspection, createSnapshotListing } from '@tests/support/fixtures/capture';

import { createInspectionRun } from './inspection-run';

const reporter = { id: 'marta', displayName: 'Marta Ruiz' };

function getBathroomStatus({ photoId, entries = [], isQueueWaiting = false }) {
  const record = { listing: createSnapshotListing(), photoIdsByShotId: { basin: photoId }, problemReports: [] };
  const inspection = createRunningInspection({ reporter, bathroom: 'flagged' });
  return createInspectionRun({ record, inspection, entries, isQueueWaiting, getLocalUri: (id) => id }).rooms[1].status;
}

it("takes a room's status from a response that has its latest photos", () => {
  expect(getBathroomStatus({ photoId: 'basin-photo' })).toBe('flagged');
});

it('shows comparing in place of the result of an earlier attempt', () => {
  expect(getBathroomStatus({ photoId: 'second-attempt' })).toBe('comparing');
});

it('shows uploading while a photo is being sent', () => {
  expect(getBathroomStatus({ photoId: 'new', entries: [{ id: 'new', refusalCount: 0 }] })).toBe('uploading');
});

it('shows queued while the server is unreachable', () => {
  expect(getBathroomStatus({ photoId: 'new', entries: [{ id: 'new', refusalCount: 0 }], isQueueWaiting: true })).toBe(
    'queued',
  );
});

it('shows failed after three refusals', () => {
  expect(getBathroomStatus({ photoId: 'new', entries: [{ id: 'new', refusalCount: 3 }] })).toBe('failed');
});
