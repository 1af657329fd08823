import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/design';
import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import { renderWithProviders } from '@tests/support/render-with-providers';

import { QueryView } from './query-view';

async function renderQueryView({ data, error }: { data?: string; error?: Error }) {
  const refetch = jest.fn();
  await renderWithProviders(<QueryView query={{ data, error, refetch }}>{(name) => <Text>{name}</Text>}</QueryView>);
  return { refetch };
}

it('shows a skeleton before the first response', async () => {
  await renderQueryView({});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the offline state after a network error', async () => {
  await renderQueryView({ error: createNetworkError() });

  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
});

it('refetches when retrying after a 500', async () => {
  const { refetch } = await renderQueryView({ error: createProblemError(500, 'internal_error') });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps the data when a refetch fails with a network error', async () => {
  await renderQueryView({ data: 'Harbor Suite', error: createNetworkError() });

  expect(screen.getByText('Harbor Suite')).toBeOnTheScreen();
});

it('replaces the data with "No access" when a refetch returns 403', async () => {
  await renderQueryView({ data: 'Harbor Suite', error: createProblemError(403, 'forbidden') });

  expect(screen.getByText('No access')).toBeOnTheScreen();
});
