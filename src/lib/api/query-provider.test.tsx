import { setTimeout as sleep } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { emitAppState } from '@tests/support/app-state';
import { pressButton } from '@tests/support/press-button';
import { renderWithProviders } from '@tests/support/render-with-providers';
import { useApiMutation, useApiPages, useApiQuery } from './query-hooks';

function PolledListing() {
  useApiQuery('getListing', { path: { listingId: '1' } }, { refetchInterval: 10 });
  return null;
}

function ListingNames() {
  const listings = useApiPages('listListings', {});
  const creation = useApiMutation('createListing');
  return (
    <>
      <Text>{listings.items.map(({ name }) => name).join()}</Text>
      <Button title="MORE" onPress={listings.loadMore} />
      <Button title="CREATE" onPress={() => creation.mutate({})} />
    </>
  );
}

it('stops polling while the app is in the background', async () => {
  const getListing = jest.fn().mockResolvedValue({});
  await renderWithProviders(<PolledListing />, { api: { getListing } });
  await waitFor(() => expect(getListing.mock.calls.length).toBeGreaterThan(1));

  emitAppState('background');
  getListing.mockClear();
  await sleep(100);

  expect(getListing).not.toHaveBeenCalled();
});

it('reloads a list after a mutation', async () => {
  const items = [{ name: 'A' }];
  const api = {
    listListings: async () => ({ items: [...items], nextCursor: null }),
    createListing: async () => items.push({ name: 'B' }),
  };
  await renderWithProviders(<ListingNames />, { api });
  await screen.findByText('A');

  await pressButton('CREATE');

  expect(await screen.findByText('A,B')).toBeOnTheScreen();
});

it('appends the page that follows the cursor', async () => {
  const listListings = async ({ query }) =>
    query.cursor === 'next'
      ? { items: [{ name: 'B' }], nextCursor: null }
      : { items: [{ name: 'A' }], nextCursor: 'next' };
  await renderWithProviders(<ListingNames />, { api: { listListings } });
  await screen.findByText('A');

  await pressButton('MORE');

  expect(await screen.findByText('A,B')).toBeOnTheScreen();
});
