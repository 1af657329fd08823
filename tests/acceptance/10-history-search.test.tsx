import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';

const ROW_DETAIL = / · \d/;

let manager;
let joel;

async function createInspection(name, reporter, startedAt) {
  const listing = await runServerCommand('createListing', { manager, name, timezone: 'America/Los_Angeles' });
  return runServerCommand('createSubmittedInspection', { listing, reporter, startedAt });
}

async function waitForRows(...expectedRows) {
  await waitFor(() => expect(screen.queryAllByText(ROW_DETAIL).length).toBe(expectedRows.length));
  const rows = screen.getAllByRole('button', { name: ROW_DETAIL });
  expectedRows.forEach((texts, index) => expect(rows[index]).toHaveTextContent(texts.join('')));
}

async function selectFilter(filterName, optionName) {
  await pressButton(filterName);
  await fireEventAsync.press(await screen.findByRole('radio', { name: optionName }));
}

const HARBOR_ROW = ['Harbor Suite', 'Marta Ruiz · 9:15 AM', 'Approved'];
const LOFT_ROW = ['Sea View Loft', 'Marta Ruiz · 10:30 AM', 'Submitted'];
const COTTAGE_ROW = ['Dune Cottage', 'Joel Tan · 11:45 AM', 'Approved'];

beforeAll(async () => {
  const { orgId, reporter: marta, ...users } = await runServerCommand('createOrganization');
  manager = users.manager;
  joel = await runServerCommand('createUser', { orgId, role: 'reporter', displayName: 'Joel Tan' });

  await runServerCommand('approveInspection', {
    manager,
    inspection: await createInspection('Harbor Suite', marta, '2025-03-04T17:15:00Z'),
  });
  await createInspection('Sea View Loft', marta, '2025-03-04T18:30:00Z');
  await runServerCommand('approveInspection', {
    manager,
    inspection: await createInspection('Dune Cottage', joel, '2025-03-04T19:45:00Z'),
  });
});

it("filters by a Reporter's name and status approved, and shows the row's time and Reporter", async () => {
  await launchApp({ user: manager, url: '/history' });
  await waitForRows(COTTAGE_ROW, LOFT_ROW, HARBOR_ROW);

  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'marta');
  await selectFilter('Status', 'Approved');

  await waitForRows(HARBOR_ROW);
  expect(screen.getByRole('heading', { name: 'Mar 4, 2025' })).toBeOnTheScreen();
});

it('filters by a selected person', async () => {
  await launchApp({ user: manager, url: '/history' });

  await selectFilter('Person', 'Marta Ruiz');

  await waitForRows(LOFT_ROW, HARBOR_ROW);
});

it('shows a Reporter only their own inspections', async () => {
  await launchApp({ user: joel, url: '/history' });

  await waitForRows(COTTAGE_ROW);
});
