import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createNetworkError } from '@dev/fakes/fake-api-client';
import { DANA } from '@tests/support/fixtures/people';
import { createApprovedInspection, createProblemReport } from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderWithProviders } from '@tests/support/render-with-providers';

import { ShareReportButton } from './share-report-button';

const SHARE = {
  id: 'share-1',
  createdAt: '2025-03-04T18:00:00Z',
  expiresAt: '2025-03-11T18:00:00Z',
  createdBy: DANA,
  includeProblemReports: false,
};

async function openShareSheet(options = {}) {
  const inspection = createApprovedInspection({ problemReports: [createProblemReport()] });
  const { services } = await renderWithProviders(<ShareReportButton inspection={inspection} />, {
    ...options,
    api: {
      getReport: async () => ({ html: '<h1>Harbor Suite</h1>' }),
      createReportShare: async () => ({ ...SHARE, url: 'https://roomtrue.test/r/token' }),
      listReportShares: async () => ({ items: [SHARE] }),
      revokeReportShare: async () => undefined,
    },
  });
  await pressButton('Share report');
  await screen.findByText('Active links');
  return {
    apiClient: services.apiClient,
    sharePdf: jest.spyOn(services.sharing, 'sharePdf'),
    shareText: jest.spyOn(services.sharing, 'shareText'),
  };
}

it("shares the server's HTML as a named PDF", async () => {
  const { sharePdf } = await openShareSheet();

  await pressButton('Send as PDF');

  await waitFor(() =>
    expect(sharePdf).toHaveBeenCalledWith({
      html: '<h1>Harbor Suite</h1>',
      fileName: 'Roomtrue-Harbor-Suite-2025-03-04.pdf',
    }),
  );
});

it('shares a new link as text', async () => {
  const { shareText } = await openShareSheet();

  await pressButton('Send a link');

  expect(await screen.findByText('https://roomtrue.test/r/token')).toBeOnTheScreen();
  expect(shareText).toHaveBeenCalledWith('https://roomtrue.test/r/token');
});

it('excludes problem reports by default', async () => {
  const { apiClient } = await openShareSheet();

  await pressButton('Send a link');

  await waitFor(() =>
    expect(apiClient.createReportShare.mock.lastCall[0].body).toEqual({ includeProblemReports: false }),
  );
});

it('includes problem reports when the switch is on', async () => {
  const { apiClient } = await openShareSheet();

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Include notes and problems' }));
  await pressButton('Send a link');

  await waitFor(() =>
    expect(apiClient.createReportShare.mock.lastCall[0].body).toEqual({ includeProblemReports: true }),
  );
});

it('lists each active link with its expiry', async () => {
  await openShareSheet();

  expect(screen.getByText('Expires on Mar 11, 2025, 2:00 PM')).toBeOnTheScreen();
});

it('revokes a link after a confirmation', async () => {
  const { apiClient } = await openShareSheet();

  await pressButton(/^Revoke link:/);
  await pressButton('Revoke link');

  await screen.findByText('Link revoked');
  expect(apiClient.revokeReportShare).toHaveBeenCalledWith({ path: { reportShareId: 'share-1' } });
});

it('shows an error when the report cannot be loaded', async () => {
  const { apiClient } = await openShareSheet();
  apiClient.getReport.mockRejectedValue(createNetworkError());

  await pressButton('Send as PDF');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});

it('offers revoking but no new link while the subscription is canceled', async () => {
  await openShareSheet({ subscriptionStatus: 'canceled' });

  expect(screen.getByRole('button', { name: /^Revoke link:/ })).toBeEnabled();
  expect(screen.queryByText('Send a link')).toBeNull();
});
