import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, relaunchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { getPathname } from '@tests/support/render-app';

describe('with one listing in each turnover status', () => {
  let organization;

  async function createSubmittedInspection(name: string, defectViews: string[] = []) {
    const listing = await runServerCommand('createListing', { manager: organization.manager, name });
    return runServerCommand('createSubmittedInspection', { listing, reporter: organization.reporter, defectViews });
  }

  beforeAll(async () => {
    organization = await runServerCommand('createOrganization');
    const { manager, reporter } = organization;
    const listing = await runServerCommand('createListing', { manager, name: 'Room 1' });
    await runServerCommand('startInspection', { listing, reporter });
    await createSubmittedInspection('Room 2');
    await createSubmittedInspection('Room 3', ['bed-doorway']);
    await runServerCommand('requestRetake', { manager, inspection: await createSubmittedInspection('Room 4') });
    await runServerCommand('approveInspection', { manager, inspection: await createSubmittedInspection('Room 5') });
  });

  it.each([
    [/Room 1/, /In progress/],
    [/Room 2/, /Needs review/],
    [/Room 3/, /1 flagged/],
    [/Room 4/, /Retake/],
    [/Room 5/, /Ready/],
  ])('labels the row %s as %s', async (name, expected) => {
    await launchApp({ user: organization.manager });

    expect(await screen.findByRole('button', { name })).toHaveTextContent(expected);
  });

  it('counts the listings that need review in the headline', async () => {
    await launchApp({ user: organization.manager });

    expect(await screen.findByText('2 listings need review')).toBeOnTheScreen();
  });

  it('filters the listings with a counted chip', async () => {
    await launchApp({ user: organization.manager });

    await pressButton('Ready 1');

    await waitFor(() => expect(screen.getByText(/^Room \d$/)).toHaveTextContent('Room 5'));
  });
});

it('lets a Reporter resume their inspection from Listings after a relaunch', async () => {
  const { manager, reporter } = await runServerCommand('createOrganization');
  const listing = await runServerCommand('createListing', { manager, name: 'Room 1' });
  const phone = await launchApp({ user: reporter, url: `/listings/${listing.id}` });
  await pressButton('Start inspection');
  await waitFor(() => expect(getPathname()).toMatch(/\/run$/));
  const runPathname = getPathname();
  await relaunchApp(phone);

  await pressButton(/Resume Room 1/);

  expect(getPathname()).toBe(runPathname);
});
