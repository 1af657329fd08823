import { screen } from '@testing-library/react-native';
import { createNetworkError } from '@dev/fakes/fake-api-client';
import { renderWithProviders } from '@tests/support/render-with-providers';
import { createTestServices } from '@tests/support/test-services';
import { SubscriptionBanner } from './subscription-banner';

it('shows nothing for an active subscription', async () => {
  await renderWithProviders(<SubscriptionBanner />, { subscriptionStatus: 'active' });

  expect(screen.queryByText(/administrator/)).toBeNull();
});

it('warns about a past-due subscription', async () => {
  await renderWithProviders(<SubscriptionBanner />, { subscriptionStatus: 'past_due' });

  expect(await screen.findByText('Payment is past due.')).toBeOnTheScreen();
});

it('names whom to contact about a canceled subscription', async () => {
  await renderWithProviders(<SubscriptionBanner />, { subscriptionStatus: 'canceled' });

  expect(await screen.findByText(/Contact your administrator/)).toBeOnTheScreen();
});

it('uses the status stored with the session while offline', async () => {
  const services = {
    ...createTestServices(),
    subscriptionStatus: { getStatus: () => Promise.reject(createNetworkError()) },
  };

  await renderWithProviders(<SubscriptionBanner />, {
    services,
    user: { organization: { subscriptionStatus: 'canceled' } },
  });

  expect(await screen.findByText('Roomtrue is read-only.')).toBeOnTheScreen();
});
