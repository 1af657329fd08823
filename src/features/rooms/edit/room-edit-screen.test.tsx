import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createNetworkError } from '@dev/fakes/fake-api-client';
import { createListing, createRoom, createShot } from '@tests/support/fixtures/listings';
import { renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/press-button';

const ROOM_PATH = { listingId: 'listing-1', roomId: 'room-1' };
const SHOT_PATH = { ...ROOM_PATH, shotId: 'shot-1' };

async function renderRoomEdit(overrides?: Parameters<typeof createListing>[0]) {
  const { services } = await renderApp({
    url: '/listings/listing-1/rooms/room-1',
    api: {
      getListing: async () => createListing(overrides),
      updateRoom: async () => createRoom(),
      uploadReferenceShot: () => Promise.reject(createNetworkError()),
    },
  });
  await screen.findByLabelText('Room name');
  return services.apiClient;
}

async function selectShotAction(name: string | RegExp) {
  await pressButton('Actions for Bed from doorway');
  await pressButton(name);
}

it('saves a new name', async () => {
  const apiClient = await renderRoomEdit();

  await fireEventAsync.changeText(screen.getByLabelText('Room name'), 'Main bedroom');
  await pressButton('Save');
  await screen.findByText('Room saved');

  expect(apiClient.updateRoom).toHaveBeenCalledWith({
    path: ROOM_PATH,
    body: { name: 'Main bedroom', type: 'bedroom' },
  });
});

it('saves a new sort order', async () => {
  const apiClient = await renderRoomEdit({ rooms: [createRoom(), createRoom({ id: 'room-2' })] });

  await pressButton('Order');
  await fireEventAsync.press(screen.getByText('2 of 2'));
  await pressButton('Save');

  expect(apiClient.reorderRooms).toHaveBeenCalledWith({
    path: { listingId: 'listing-1' },
    body: { roomIds: ['room-2', 'room-1'] },
  });
});

it('deletes the room after confirmation', async () => {
  const apiClient = await renderRoomEdit();

  await pressButton('Delete room');
  await pressButton('Delete');

  expect(apiClient.deleteRoom).toHaveBeenCalledWith({ path: ROOM_PATH });
});

it('shows a shot captured without a connection as waiting to upload', async () => {
  await renderRoomEdit();

  await pressButton('Add reference photo');
  await pressButton('Reading corner');
  await pressButton('Open camera');
  await pressButton('Take photo');

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

it('shows a queued replacement in place of the replaced shot', async () => {
  await renderRoomEdit();

  await selectShotAction('Replace photo');
  await pressButton('Take photo');
  await screen.findByText('Waiting to upload');

  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
});

it('disables adding a seventh shot', async () => {
  const shots = [1, 2, 3, 4, 5, 6].map((number) => createShot({ id: `shot-${number}` }));
  await renderRoomEdit({ rooms: [createRoom({ shots })] });

  expect(screen.getByLabelText('Add reference photo')).toBeDisabled();
});

it('saves a new caption', async () => {
  const apiClient = await renderRoomEdit();

  await selectShotAction('Edit caption');
  await fireEventAsync.changeText(await screen.findByLabelText('Caption'), 'Bed and lamps');
  await pressButton('Save');

  expect(apiClient.updateReferenceShot).toHaveBeenCalledWith({ path: SHOT_PATH, body: { caption: 'Bed and lamps' } });
});

it('deletes a shot after confirmation', async () => {
  const apiClient = await renderRoomEdit();

  await selectShotAction('Delete photo');
  await pressButton('Delete');

  expect(apiClient.deleteReferenceShot).toHaveBeenCalledWith({ path: SHOT_PATH });
});

it('removes an additional reference after confirmation', async () => {
  const reference = {
    ...createShot({ id: 'reference-2' }),
    referenceShotId: 'shot-1',
    createdAt: '2025-03-04T16:00:00Z',
  };
  const apiClient = await renderRoomEdit({ additionalReferences: [reference] });

  await pressButton('Remove additional reference for Bed from doorway');
  await pressButton('Remove');

  expect(apiClient.deleteAdditionalReference).toHaveBeenCalledWith({
    path: { listingId: 'listing-1', additionalReferenceId: 'reference-2' },
  });
});

it('saves a drawn ignore region in 0–1 coordinates of the photo', async () => {
  const apiClient = await renderRoomEdit();
  await selectShotAction(/Ignored areas/);
  await fireEventAsync(await screen.findByLabelText('Bed from doorway'), 'layout', {
    nativeEvent: { layout: { width: 600, height: 400 } },
  });

  await act(async () =>
    fireGestureHandler(getByGestureTestId('region-drag'), [{ x: 225, y: 200, translationX: 150, translationY: 100 }]),
  );
  await pressButton('Save');

  expect(apiClient.updateReferenceShot).toHaveBeenCalledWith({
    path: SHOT_PATH,
    body: { ignoreRegions: [{ x: 0.25, y: 0.25, w: 0.5, h: 0.25 }] },
  });
});

it('saves the removal of an ignore region', async () => {
  const shot = createShot({ ignoreRegions: [{ x: 0, y: 0, w: 0.5, h: 0.5 }] });
  const apiClient = await renderRoomEdit({ rooms: [createRoom({ shots: [shot] })] });

  await selectShotAction(/Ignored areas/);
  await pressButton('Remove area 1');
  await pressButton('Save');

  expect(apiClient.updateReferenceShot).toHaveBeenCalledWith({ path: SHOT_PATH, body: { ignoreRegions: [] } });
});

it('states that replacing a photo clears its ignore regions', async () => {
  const shot = createShot({ ignoreRegions: [{ x: 0, y: 0, w: 0.5, h: 0.5 }] });
  await renderRoomEdit({ rooms: [createRoom({ shots: [shot] })] });

  await pressButton('Actions for Bed from doorway');

  expect(await screen.findByText('Clears its ignored areas')).toBeOnTheScreen();
});

it.each([
  ['moveRight', { x: 0.05, y: 0, w: 0.5, h: 0.5 }],
  ['moveUp', { x: 0, y: 0, w: 0.5, h: 0.5 }],
  ['increaseHeight', { x: 0, y: 0, w: 0.5, h: 0.55 }],
])('saves an ignore region after the %s accessibility action as %j', async (actionName, expectedRegion) => {
  const shot = createShot({ ignoreRegions: [{ x: 0, y: 0, w: 0.5, h: 0.5 }] });
  const apiClient = await renderRoomEdit({ rooms: [createRoom({ shots: [shot] })] });
  await selectShotAction(/Ignored areas/);

  await fireEventAsync(await screen.findByLabelText('Area 1'), 'accessibilityAction', { nativeEvent: { actionName } });
  await pressButton('Save');

  expect(apiClient.updateReferenceShot.mock.lastCall[0].body).toEqual({ ignoreRegions: [expectedRegion] });
});

it('gives screen readers the bounds of an added ignore region', async () => {
  await renderRoomEdit();
  await selectShotAction(/Ignored areas/);

  await pressButton('Add area');

  expect(screen.getByLabelText('Area 1')).toHaveAccessibilityValue({
    text: '35% from the left, 35% from the top, 30% wide, 30% tall',
  });
});
