import { createHash } from 'node:crypto';
import { fireEventAsync, screen } from '@testing-library/react-native';

import type { ApiClient, Schemas } from '@/lib/api';
import { createUserClient, launchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { getPathname } from '@tests/support/render-app';

const ROOMS = [
  { name: 'Bedroom', views: ['bed-doorway'] },
  { name: 'Bathroom', views: ['basin'] },
  { name: 'Kitchen', views: ['sink'] },
  { name: 'Living room', views: ['sofa'] },
  { name: 'Balcony', views: ['balcony-table'] },
];

function getPhotoHashes(apiClient: ApiClient, rooms: Schemas['SnapshotRoom'][]) {
  const hashes = rooms
    .flatMap((room) => room.shots)
    .map(async ({ mediaKey }) => {
      const bytes = await apiClient.getMedia({ path: { mediaKey }, query: { size: 'full' } });
      return createHash('sha256').update(new Uint8Array(bytes)).digest('hex');
    });
  return Promise.all(hashes);
}

it('copies five rooms with their captions and photos, and no inspections', async () => {
  const { manager, reporter } = await runServerCommand('createOrganization');
  const source = await runServerCommand('createListing', { manager, rooms: ROOMS });
  await runServerCommand('createSubmittedInspection', { listing: source, reporter });
  await launchApp({ user: manager, url: `/listings/${source.id}` });

  await pressButton('More actions');
  await pressButton('Copy listing');
  await fireEventAsync.changeText(await screen.findByLabelText('New name'), 'Unit 12');
  await pressButton('Create copy');
  await pressButton('Open listing');
  await screen.findByText('Not inspected yet');
  const listingId = getPathname().replace('/listings/', '');
  await screen.unmountAsync();

  const apiClient = await createUserClient(manager);
  const copy = await apiClient.getListing({ path: { listingId } });
  expect(copy).toMatchObject({ name: 'Unit 12', recentInspections: [], runningInspections: [] });
  expect(copy.snapshot.rooms).toMatchObject([
    { name: 'Bedroom', shots: [{ caption: 'Bed from doorway' }] },
    { name: 'Bathroom', shots: [{ caption: 'Basin and mirror' }] },
    { name: 'Kitchen', shots: [{ caption: 'Sink and counter' }] },
    { name: 'Living room', shots: [{ caption: 'Sofa and table' }] },
    { name: 'Balcony', shots: [{ caption: 'Balcony table' }] },
  ]);
  expect(await getPhotoHashes(apiClient, copy.snapshot.rooms)).toEqual(await getPhotoHashes(apiClient, source.rooms));
});
