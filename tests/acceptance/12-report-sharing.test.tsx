import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { screen, waitFor } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';

import { launchApp } from '@tests/support/acceptance/phone';
import { createReviewScenario } from '@tests/support/acceptance/review-steps';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';

const REPORT_PAGE = { status: 200, html: expect.stringContaining('Harbor Suite') };
const EXPIRED_PAGE = { status: 410, html: expect.stringContaining('This link has expired') };

async function fetchPage(url) {
  const [response] = await once(get(url), 'response');
  return { status: response.statusCode, html: await text(response) };
}

async function openShareSheet() {
  const { manager, inspection } = await createReviewScenario('passed');
  await runServerCommand('approveInspection', { manager, inspection });
  const { sharing } = await launchApp({ user: manager, url: `/inspections/${inspection.id}` });
  await pressButton('Share report');
  return sharing;
}

async function shareLink() {
  const shareText = jest.spyOn(await openShareSheet(), 'shareText');
  await pressButton('Send a link');
  await screen.findByText('Active links');
  return shareText.mock.lastCall[0];
}

it('shares a link that returns the expired page after 7 days', async () => {
  const url = await shareLink();

  await runServerCommand('advanceTime', { durationMs: milliseconds({ days: 6, hours: 23 }) });
  expect(await fetchPage(url)).toEqual(REPORT_PAGE);

  await runServerCommand('advanceTime', { durationMs: milliseconds({ hours: 1 }) });
  expect(await fetchPage(url)).toEqual(EXPIRED_PAGE);
});

it('returns the expired page once the link is revoked', async () => {
  const url = await shareLink();

  await pressButton(/^Revoke link:/);
  await pressButton('Revoke link');
  await screen.findByText('Link revoked');

  expect(await fetchPage(url)).toEqual(EXPIRED_PAGE);
});

it('prints the report with inlined photos', async () => {
  const sharePdf = jest.spyOn(await openShareSheet(), 'sharePdf');

  await pressButton('Send as PDF');

  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  expect(sharePdf.mock.lastCall[0].html).toContain('data:image/jpeg;base64,');
});
