import { clickButton } from '../capture-steps';
import { listSampleAccounts, openConsole, openSignedOut, previewImport, stubLongNames } from '../console-steps';
import { DEVICES } from '../options';
import type { Scenario, ScenarioContext } from '../scenario';

const PATH_BY_PAGE = {
  overview: '/',
  users: '/people',
  import: '/import',
  export: '/export',
  subscription: '/subscription',
  'deletion-requests': '/deletion-requests',
  organization: '/organization',
  'audit-log': '/audit-log',
};

const VALID_CSV_LINES = [
  'Name,Email,Role,Listings,Language,Phone',
  'Lucía Gómez,lucia.gomez@harborstay.example,Reporter,Room 204;Room 205,Spanish,555-0101',
  'Sam Whitlock,sam.whitlock@harborstay.example,Manager,All,English,555-0102',
  'Inés Duarte,ines.duarte@harborstay.example,Reporter,All,Spanish,555-0103',
];

const INVALID_CSV_LINES = [
  'Omar Haddad,omar.harborstay.example,Cleaner,All',
  'Marta Ruiz,marta@harborstay.example,,Room 999',
];

function defineScenario(state: string, run: Scenario['run']): Scenario {
  return { name: `console.${state}`, login: 'admin', isServerPage: true, run };
}

async function selectUserAction(context: ScenarioContext, action: string): Promise<void> {
  await openConsole(context, '/people');
  await clickButton(context, 'Actions for Joel Tan');
  await context.page.getByRole('menuitem', { name: action }).click();
}

export const scenarios: Scenario[] = [
  ...Object.entries(PATH_BY_PAGE).flatMap(([pageName, path]) => [
    defineScenario(pageName, (context) => openConsole(context, path)),
    defineScenario(`${pageName}-phone`, async (context) => {
      await context.page.setViewportSize(DEVICES.phone.viewport);
      await openConsole(context, path);
    }),
  ]),
  ...(['overview', 'users', 'export', 'deletion-requests'] as const).map((pageName) =>
    defineScenario(`${pageName}-long-names`, async (context) => {
      await stubLongNames(context);
      await openConsole(context, PATH_BY_PAGE[pageName]);
    }),
  ),
  defineScenario('drawer', async (context) => {
    await context.page.setViewportSize(DEVICES.phone.viewport);
    await openConsole(context, '/');
    await clickButton(context, 'Open navigation');
  }),
  defineScenario('sign-in', (context) => openSignedOut(context, '/')),
  defineScenario('setup', async (context) => {
    await context.stubResponse('verifySetupLink', undefined);
    await openSignedOut(context, '/setup#token=sample');
  }),
  defineScenario('setup-expired', (context) => openSignedOut(context, '/setup#token=sample')),
  defineScenario('reset-password', async (context) => {
    await context.stubResponse('requestPasswordReset', undefined);
    await openSignedOut(context, '/reset-password');
    await context.page.getByLabel('Email').fill('alex@harborstay.example');
    await clickButton(context, 'Send code');
  }),
  defineScenario('overview-empty', async (context) => {
    await context.editResponse('getOverview', ({ days }) => ({
      days: days.map(({ date }) => ({ date, inspectionCount: 0, firstTimePassCount: 0 })),
      openRetakeCount: 0,
      mostFlaggedRooms: [],
    }));
    await openConsole(context, '/');
  }),
  defineScenario('overview-loading', async (context) => {
    await context.delayOperation('getOverview');
    await openConsole(context, '/');
  }),
  defineScenario('users-error', async (context) => {
    await context.failOperation('listUsers');
    await openConsole(context, '/people');
  }),
  defineScenario('users-edit', (context) => selectUserAction(context, 'Edit')),
  defineScenario('users-deactivate', (context) => selectUserAction(context, 'Deactivate')),
  defineScenario('users-temporary-password', async (context) => {
    const [account] = await listSampleAccounts(context);
    if (!account) throw new Error('The seed data has no user with role=reporter');
    await context.stubResponse('resetUserPassword', account);
    await selectUserAction(context, 'Reset password');
    await clickButton(context, 'Reset password');
  }),
  defineScenario('import-errors', (context) => previewImport(context, [...VALID_CSV_LINES, ...INVALID_CSV_LINES])),
  defineScenario('import-done', async (context) => {
    await context.stubResponse('importUsers', { items: await listSampleAccounts(context) });
    await previewImport(context, VALID_CSV_LINES);
    await clickButton(context, 'Import 3 people');
  }),
];
