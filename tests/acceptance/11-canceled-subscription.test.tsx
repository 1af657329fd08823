import { screen } from '@testing-library/react-native';
import { createOrganizationWithListing } from '@tests/support/acceptance/organization';
import { launchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { getPathname } from '@tests/support/render-app';
import { selectTab } from '@tests/support/session-actions';

async function createCanceledOrganization() {
  const { orgId, reporter, listing } = await createOrganizationWithListing();
  await runServerCommand('createSubmittedInspection', { listing, reporter });
  await runServerCommand('setSubscriptionStatus', { orgId, subscriptionStatus: 'canceled' });
  return { reporter, listing };
}

it('blocks Start inspection with "Contact your administrator"', async () => {
  const { reporter, listing } = await createCanceledOrganization();
  await launchApp({ user: reporter, url: `/listings/${listing.id}` });

  await pressButton('Start inspection');

  expect(
    await screen.findByText("Inspections can't be run while the subscription is canceled. Contact your administrator."),
  ).toBeOnTheScreen();
  expect(getPathname()).toBe(`/listings/${listing.id}`);
});

it('returns 403 for a start that reaches the server', async () => {
  const { reporter, listing } = await createCanceledOrganization();

  await expect(runServerCommand('startInspection', { listing, reporter })).rejects.toThrow('403');
});

it('still opens an inspection from the history', async () => {
  const { reporter } = await createCanceledOrganization();
  await launchApp({ user: reporter });
  await screen.findByText('Roomtrue is read-only.');

  await selectTab('History');
  await pressButton(/Harbor Suite/);

  expect(await screen.findByText('Bedroom')).toBeOnTheScreen();
  expect(screen.getByText('Passed')).toBeOnTheScreen();
});
