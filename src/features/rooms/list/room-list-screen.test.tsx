import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { ApiClient } from '@/lib/api';
import { createNetworkError } from '@dev/fakes/fake-api-client';
import { createListing, createRoom } from '@tests/support/fixtures/listings';
import { getPathname, renderApp } from '@tests/support/render-app';
import { suppressInteractionManagerWarning } from '@tests/support/interaction-manager-warning';
import { pressButton } from '@tests/support/press-button';

beforeAll(suppressInteractionManagerWarning);

const ROOMS = ['a', 'b', 'c'].map((id) => createRoom({ id, name: `Room ${id}` }));

async function renderRoomList(api: Partial<ApiClient> = {}) {
  const { services } = await renderApp({
    url: '/listings/listing-1/rooms',
    api: { getListing: async () => createListing({ rooms: ROOMS }), ...api },
  });
  await screen.findByText('Room a');
  return services.apiClient;
}

function getRoomNames() {
  return screen.getAllByText(/^Room [abc]$/).map((element) => element.children[0]);
}

async function sendAccessibilityAction(roomName: string, actionName: string) {
  await fireEventAsync(screen.getByText(roomName), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('saves the order after a drag', async () => {
  const apiClient = await renderRoomList();

  await fireEventAsync(screen.getByText('Room a'), 'dragEnd', { from: 0, to: 2 });

  expect(apiClient.reorderRooms).toHaveBeenCalledWith({
    path: { listingId: 'listing-1' },
    body: { roomIds: ['b', 'c', 'a'] },
  });
});

it.each([
  ['moveUp', ['Room b', 'Room a', 'Room c']],
  ['moveDown', ['Room a', 'Room c', 'Room b']],
])('applies the %s accessibility action before the server responds', async (actionName, expected) => {
  await renderRoomList();

  await sendAccessibilityAction('Room b', actionName);

  await waitFor(() => expect(getRoomNames()).toEqual(expected));
});

it('restores the order when saving it fails', async () => {
  await renderRoomList({ reorderRooms: () => Promise.reject(createNetworkError()) });

  await sendAccessibilityAction('Room b', 'moveUp');
  await screen.findByText(/Can't reach the server/);

  await waitFor(() => expect(getRoomNames()).toEqual(['Room a', 'Room b', 'Room c']));
});

it('offers no reordering while the subscription is canceled', async () => {
  const { services } = await renderApp({
    url: '/listings/listing-1/rooms',
    subscriptionStatus: 'canceled',
    api: { getListing: async () => createListing({ rooms: ROOMS }) },
  });
  await screen.findByText('Roomtrue is read-only.');

  await sendAccessibilityAction('Room b', 'moveUp');

  expect(services.apiClient.reorderRooms).not.toHaveBeenCalled();
});

it('names a new room after its type', async () => {
  await renderRoomList();

  await pressButton('Add room');
  await pressButton('Room type');
  await fireEventAsync.press(screen.getByText('Kitchen'));

  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Kitchen');
});

it('keeps an entered name when the type changes', async () => {
  await renderRoomList();
  await pressButton('Add room');
  await fireEventAsync.changeText(screen.getByLabelText('Room name'), 'Galley');

  await pressButton('Room type');
  await fireEventAsync.press(screen.getByText('Kitchen'));

  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Galley');
});

it('opens Room edit for a created room', async () => {
  await renderRoomList({ createRoom: async () => ROOMS[2] });

  await pressButton('Add room');
  await pressButton('Create room');

  await waitFor(() => expect(getPathname()).toBe('/listings/listing-1/rooms/c'));
});
