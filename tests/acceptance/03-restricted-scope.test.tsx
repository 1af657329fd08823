import { fireEventAsync, screen } from '@testing-library/react-native';

import { launchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';

async function createScopedReporter() {
  const { orgId, manager } = await runServerCommand('createOrganization');
  const listingA = await runServerCommand('createListing', { manager, name: 'Unit A', rooms: [] });
  const listingB = await runServerCommand('createListing', { manager, name: 'Unit B', rooms: [] });
  const reporter = await runServerCommand('createUser', { orgId, role: 'reporter', listingIds: [listingA.id] });
  return { reporter, listingB };
}

it("lists only the listings in a Reporter's scope", async () => {
  const { reporter } = await createScopedReporter();

  await launchApp({ user: reporter });

  expect(await screen.findByText('Unit A')).toBeOnTheScreen();
  expect(screen.queryByText('Unit B')).not.toBeOnTheScreen();
});

it('finds nothing when searching for a listing outside the scope', async () => {
  const { reporter } = await createScopedReporter();
  await launchApp({ user: reporter });
  await screen.findByText('Unit A');

  await fireEventAsync.changeText(screen.getByLabelText('Search listings'), 'Unit B');

  expect(await screen.findByText('No matching listings')).toBeOnTheScreen();
});

it('shows "No access" for a link to a listing outside the scope', async () => {
  const { reporter, listingB } = await createScopedReporter();

  await launchApp({ user: reporter, url: `/listings/${listingB.id}` });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});
