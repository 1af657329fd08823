// Steps of the console's scenarios. None of them changes the server's data.
import type { Schemas } from '@/lib/api/api-client';
import testLogins from '../../server/dev/test-logins.json';
import { SERVER_URL } from './addresses';
import type { ScenarioContext } from './scenario';
import { applyLongNames, LONG_PERSON_NAME } from './seed-inspections';
import { MAX_LENGTH_NAME } from './seed-listings';

const LONG_PROFILE = {
  displayName: LONG_PERSON_NAME,
  email: 'maria.fernandez-villaverde@housekeeping.harborstay.example',
};

export async function openSignedOut({ page }: ScenarioContext, consolePath: string): Promise<void> {
  await page.goto(`${SERVER_URL}/console${consolePath}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
}

export async function openConsole(context: ScenarioContext, consolePath: string): Promise<void> {
  const { email, password } = testLogins.admin;
  await context.page.request.post(`${SERVER_URL}/api/v1/auth/console/sign-in`, { data: { email, password } });
  await openSignedOut(context, consolePath);
}

export async function previewImport(context: ScenarioContext, csvLines: string[]): Promise<void> {
  await openConsole(context, '/import');
  const file = { name: 'summer-staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csvLines.join('\n')) };
  await context.page.locator('input[type=file]').setInputFiles(file);
}

/** Returns the seed's Reporters as if they had just been created. */
export async function listSampleAccounts({ api }: ScenarioContext): Promise<Schemas['UserWithPassword'][]> {
  const { items } = await api.listUsers({ query: { role: 'reporter' } });
  return items.map((user) => ({ user, temporaryPassword: `k7mq-x4tp-${user.id.slice(0, 4)}` }));
}

function editFirstItem<Page extends { items: unknown[] }>(
  page: Page,
  editItem: (item: Page['items'][number]) => Page['items'][number],
): Page {
  return { ...page, items: page.items.map((item, index) => (index === 0 ? editItem(item) : item)) };
}

export async function stubLongNames({ editResponse }: ScenarioContext): Promise<void> {
  await editResponse('refreshConsoleSession', ({ user, ...session }) => ({
    ...session,
    user: { ...user, ...LONG_PROFILE, organization: { ...user.organization, name: MAX_LENGTH_NAME } },
  }));
  await editResponse('getOverview', (overview) => ({
    ...overview,
    mostFlaggedRooms: overview.mostFlaggedRooms.map((room) => ({ ...room, listingName: MAX_LENGTH_NAME })),
  }));
  await editResponse('listUsers', (page) => editFirstItem(page, (user) => ({ ...user, ...LONG_PROFILE })));
  await editResponse('listDeletionRequests', (page) =>
    editFirstItem(page, (request) => ({ ...request, ...LONG_PROFILE })),
  );
  await editResponse('listInspections', (page) => editFirstItem(page, applyLongNames));
}
