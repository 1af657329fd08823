import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it, vi } from 'vitest';
import { createOrganization, createSession, createUser } from '../../../../tests/support/account-factories.ts';
import { sendRefresh, sendSignIn } from '../../../../tests/support/account-requests.ts';
import { createAnonymousClient, createApiClient } from '../../../../tests/support/api-client.ts';
import { dumpDatabase } from '../../../../tests/support/dump-database.ts';
import {
  createSubmittedInspection,
  readInspection,
  requestRetake,
  startInspection,
} from '../../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { createDamageReport } from '../../../../tests/support/report-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';
import { completeDueDeletionsJob } from './complete-due-deletions-job.ts';

async function requestDeletion(user: { id: string }) {
  await (await createApiClient(server, user)).post('/me/deletion-request').expect(200);
}

async function sendCompletion(admin: { id: string }, user: { id: string }) {
  return (await createApiClient(server, admin)).post(`/deletion-requests/${user.id}/completion`);
}

async function deleteUser(admin: { id: string }, user: { id: string }) {
  await requestDeletion(user);
  expect((await sendCompletion(admin, user)).status).toBe(204);
}

async function getSubscriptionStatus(user: { id: string }) {
  return (await (await createApiClient(server, user)).get('/organization')).body.subscriptionStatus;
}

it('leaves no name, email or device token in any table', async () => {
  const { orgId, admin, manager } = await createOrganization(server);
  const user = await createUser(server, { orgId, role: 'reporter', displayName: 'Ximena Quiroga' });
  const listing = await createListing(server, { manager });
  const inspection = await createSubmittedInspection(server, { listing, reporter: user });
  await requestRetake(server, { manager, inspection, reason: `Ask XIMENA QUIROGA (${user.email}).` });
  const client = await createApiClient(server, user);
  await client.post('/devices/registration').send({ platform: 'ios', token: 'deleted-device-token' });
  await sendSignIn(server, { ...user, password: 'wrong password' });
  await createAnonymousClient(server).post('/auth/password-reset-request').send({ email: user.email });
  // Failed mail jobs stay in the queue's tables with their payloads.
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error(`550 No mailbox for ${user.email}`));
  await requestDeletion(user);
  await server.runJobs();

  await sendCompletion(admin, user);

  const dump = (await dumpDatabase(server)).toLowerCase();
  expect(dump).toContain('send-deletion-notice');
  expect(['ximena', 'quiroga', user.email, 'deleted-device-token'].filter((text) => dump.includes(text))).toEqual([]);
});

it('shows "Former staff" in the history', async () => {
  const { admin, manager, reporter } = await createOrganization(server);
  await createSubmittedInspection(server, { listing: await createListing(server, { manager }), reporter });

  await deleteUser(admin, reporter);

  const response = await (await createApiClient(server, manager)).get('/inspections');
  expect(response.body.items).toMatchObject([{ reporter: { displayName: 'Former staff' } }]);
});

it.each([
  ['José Núñez', 'JOSÉ NÚÑEZ, redo the bed.', 'Former staff, redo the bed.'],
  ['Will', 'Will: guests will arrive at Willow.', 'Former staff: guests will arrive at Willow.'],
  ['J. (Jay) Lee', 'Ask J. (Jay) Lee, not Jo Jay Lee.', 'Ask Former staff, not Jo Jay Lee.'],
])('replaces only the name %s in a retake reason', async (displayName, reason, expectedReason) => {
  const { orgId, admin, manager } = await createOrganization(server);
  const reporter = await createUser(server, { orgId, role: 'reporter', displayName });
  const inspection = await createSubmittedInspection(server, {
    listing: await createListing(server, { manager }),
    reporter,
  });
  await requestRetake(server, { manager, inspection, reason });

  await deleteUser(admin, reporter);

  expect((await readInspection(server, inspection)).roomChecks[0].retakeRequests[0].reason).toBe(expectedReason);
});

it('replaces the name in an acceptance note', async () => {
  const { admin, reporter, managerClient, inspection, roomCheckPath } = await createReviewScenario(server, 'flagged');
  await managerClient
    .post(`${roomCheckPath}/acceptance`)
    .send({ expectedRevision: inspection.revision, note: 'Marta Ruiz fixed it.' });

  await deleteUser(admin, reporter);

  expect(JSON.stringify(await readInspection(server, inspection))).toContain('"Former staff fixed it."');
});

it('replaces the name in a problem report', async () => {
  const { admin, reporter, listing } = await createListingScenario(server);
  const inspection = await startInspection(server, { listing, reporter });
  await createDamageReport(server, { reporter, inspection, note: 'Cracked mirror. Marta Ruiz' });

  await deleteUser(admin, reporter);

  expect(JSON.stringify(await readInspection(server, inspection))).toContain('"Cracked mirror. Former staff"');
});

it("replaces the name in a listing's address note", async () => {
  const { admin, reporter, managerClient, listing } = await createListingScenario(server);
  const path = `/listings/${listing.id}`;
  await managerClient.put(path).send({ name: 'Loft', addressNote: 'Marta Ruiz has the key', timezone: 'UTC' });

  await deleteUser(admin, reporter);

  expect((await managerClient.get(path)).body.addressNote).toBe('Former staff has the key');
});

it('revokes the password and the sessions', async () => {
  const { admin, reporter } = await createOrganization(server);
  const session = await createSession(server, reporter);

  await deleteUser(admin, reporter);

  expect((await sendSignIn(server, reporter)).body.code).toBe('credentials_invalid');
  expect((await sendRefresh(server, session)).body.code).toBe('refresh_token_invalid');
});

it('prevents reactivating the account', async () => {
  const { admin, reporter } = await createOrganization(server);
  await deleteUser(admin, reporter);

  const response = await (await createApiClient(server, admin)).patch(`/users/${reporter.id}`).send({ active: true });

  expect(response.status).toBe(404);
});

it('returns 404 for a user who made no request', async () => {
  const { admin, reporter } = await createOrganization(server);

  expect((await sendCompletion(admin, reporter)).status).toBe(404);
});

it('cancels the subscription with the only administrator', async () => {
  const { admin, manager } = await createOrganization(server);

  await deleteUser(admin, admin);

  expect(await getSubscriptionStatus(manager)).toBe('canceled');
});

it('keeps the subscription while another administrator remains', async () => {
  const { orgId, admin, manager } = await createOrganization(server);
  await createUser(server, { orgId, role: 'admin' });

  await deleteUser(admin, admin);

  expect(await getSubscriptionStatus(manager)).toBe('active');
});

describe('scheduled job', () => {
  it.each([
    { days: 28, expectedNames: ['Alex Morgan', 'Dana Okafor', 'Marta Ruiz'] },
    { days: 29, expectedNames: ['Alex Morgan', 'Dana Okafor'] },
  ])('leaves $expectedNames.length of 3 users $days days after a request', async ({ days, expectedNames }) => {
    const { admin, reporter } = await createOrganization(server);
    await requestDeletion(reporter);
    server.clock.advanceTime(milliseconds({ days }));

    await completeDueDeletionsJob.run(server, {}, 0);

    const response = await (await createApiClient(server, admin)).get('/users');
    expect(response.body.items.map(({ displayName }) => displayName)).toEqual(expectedNames);
  });
});
