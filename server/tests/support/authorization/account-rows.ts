import { randomUUID } from 'node:crypto';
import { createSession, createUser, type TestUser } from '../account-factories.ts';
import { createSetupToken, requestResetCode } from '../account-requests.ts';
import { createApiClient } from '../api-client.ts';
import { prepareListing } from './records.ts';
import {
  ACCESS_TOKEN,
  ADMIN_ROLE,
  ANY_ROLE,
  CALLER_KINDS,
  LISTING_IN_SCOPE,
  MANAGER_ROLE,
  SAME_ORGANIZATION,
  SUBSCRIPTION,
  type AuthorizationRows,
  type RequestInput,
  type Team,
} from './table.ts';

const newPassword = 'towels and linen';

function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

function createColleague({ server, orgId }: Team): Promise<TestUser> {
  return createUser(server, { orgId, role: 'reporter', listingIds: [] });
}

async function prepareUserInput(team: Team): Promise<RequestInput> {
  return { params: { userId: (await createColleague(team)).id } };
}

async function prepareSessionInput({ server, manager }: Team): Promise<RequestInput> {
  return { body: await createSession(server, manager) };
}

function prepareImportInput(): RequestInput {
  return { body: { csv: `Name,Email\nAna Silva,${generateEmail()}` } };
}

function prepareDeviceInput(): RequestInput {
  return { body: { platform: 'ios', token: randomUUID() } };
}

export const accountRows: AuthorizationRows = {
  signIn: { requires: [], prepareInput: ({ reporter }) => ({ body: reporter }) },
  refreshSession: { requires: [], prepareInput: prepareSessionInput },
  signOut: { requires: [], prepareInput: prepareSessionInput },
  signInToConsole: { requires: [], prepareInput: ({ admin }) => ({ body: admin }) },
  // No access token substitutes for the cookie.
  refreshConsoleSession: {
    requires: [Object.fromEntries(CALLER_KINDS.map((kind) => [kind, 'refresh_token_invalid']))],
  },
  signOutOfConsole: { requires: [] },
  changePassword: {
    requires: [ACCESS_TOKEN],
    // Every user that the factory creates has the same password.
    prepareInput: ({ admin }) => ({ body: { currentPassword: admin.password, newPassword } }),
  },
  requestPasswordReset: { requires: [], prepareInput: () => ({ body: { email: generateEmail() } }) },
  resetPassword: {
    requires: [],
    async prepareInput(team) {
      const { email } = await createColleague(team);
      return { body: { email, code: await requestResetCode(team.server, { email }), newPassword } };
    },
  },

  getCurrentUser: { requires: [ACCESS_TOKEN] },
  updateCurrentUser: { requires: [ANY_ROLE], prepareInput: () => ({ body: { locale: 'es' } }) },
  listUsers: { requires: [MANAGER_ROLE] },
  getUser: { requires: [MANAGER_ROLE, SAME_ORGANIZATION], prepareInput: prepareUserInput },
  createUser: {
    requires: [ADMIN_ROLE],
    prepareInput: () => ({
      body: { displayName: 'Ana Silva', email: generateEmail(), role: 'reporter', scopeAll: true },
    }),
  },
  updateUser: { requires: [ADMIN_ROLE, SAME_ORGANIZATION], prepareInput: prepareUserInput },
  resetUserPassword: { requires: [ADMIN_ROLE, SAME_ORGANIZATION], prepareInput: prepareUserInput },
  updateUserAccess: {
    requires: [MANAGER_ROLE, LISTING_IN_SCOPE, SUBSCRIPTION],
    async prepareInput(team) {
      const { params } = await prepareListing(team);
      return { ...(await prepareUserInput(team)), body: { addListingIds: [params.listingId] } };
    },
  },
  listUserListings: {
    requires: [MANAGER_ROLE, SAME_ORGANIZATION],
    prepareInput: async (team) => ({ params: { ...(await prepareListing(team)).params, userId: team.reporter.id } }),
  },
  listListingUsers: { requires: [MANAGER_ROLE, LISTING_IN_SCOPE], prepareInput: prepareListing },
  previewUserImport: { requires: [ADMIN_ROLE], prepareInput: prepareImportInput },
  importUsers: { requires: [ADMIN_ROLE], prepareInput: prepareImportInput },

  requestDataDeletion: { requires: [ANY_ROLE] },
  listDeletionRequests: { requires: [ADMIN_ROLE] },
  completeDeletionRequest: {
    requires: [ADMIN_ROLE, SAME_ORGANIZATION],
    async prepareInput(team) {
      const colleague = await createColleague(team);
      await (await createApiClient(team.server, colleague)).post('/me/deletion-request').expect(200);
      return { params: { userId: colleague.id } };
    },
  },

  verifySetupLink: {
    requires: [],
    prepareInput: async ({ server }) => ({ body: { setupToken: await createSetupToken(server) } }),
  },
  createOrganization: {
    requires: [],
    async prepareInput({ server }) {
      const administrator = { displayName: 'Sam Reed', email: generateEmail(), password: newPassword };
      return { body: { ...administrator, organizationName: 'Pine Lodge', setupToken: await createSetupToken(server) } };
    },
  },
  getOrganization: { requires: [ANY_ROLE] },
  updateOrganization: { requires: [ADMIN_ROLE], prepareInput: () => ({ body: { name: 'Pine Lodge' } }) },
  updateSubscription: { requires: [ADMIN_ROLE], prepareInput: () => ({ body: { action: 'cancel' } }) },

  registerDevice: { requires: [ANY_ROLE], prepareInput: prepareDeviceInput },
  unregisterDevice: { requires: [ANY_ROLE], prepareInput: prepareDeviceInput },
  listAuditEvents: { requires: [ADMIN_ROLE] },
};
