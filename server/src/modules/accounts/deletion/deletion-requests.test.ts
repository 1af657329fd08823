import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function sendDeletionRequest(user: { id: string }, body: object = {}) {
  return (await createApiClient(server, user)).post('/me/deletion-request').send(body);
}

it('lists a request with a due date 30 days later', async () => {
  const { admin, reporter } = await createOrganization(server);
  server.clock.setTime(new Date('2027-03-01T10:00:00Z'));

  await sendDeletionRequest(reporter);

  const response = await (await createApiClient(server, admin)).get('/deletion-requests');
  expect(response.body.items).toMatchObject([
    { displayName: 'Marta Ruiz', dueAt: expect.stringMatching(/^2027-03-31T10:00/), cancelsSubscription: false },
  ]);
});

it('lists requests oldest first, across pages', async () => {
  const { admin, manager, reporter } = await createOrganization(server);
  await sendDeletionRequest(reporter);
  await sendDeletionRequest(manager);
  const client = await createApiClient(server, admin);

  const firstPage = await client.get('/deletion-requests').query({ limit: 1 });
  const secondPage = await client.get('/deletion-requests').query({ cursor: firstPage.body.nextCursor });

  expect(firstPage.body.items).toMatchObject([{ displayName: 'Marta Ruiz' }]);
  expect(secondPage.body.items).toMatchObject([{ displayName: 'Dana Okafor' }]);
});

it('mails each administrator the due date in their language', async () => {
  const { orgId, admin, reporter } = await createOrganization(server);
  const spanishAdmin = await createUser(server, { orgId, role: 'admin' });
  await (await createApiClient(server, spanishAdmin)).patch('/me').send({ locale: 'es' });
  server.clock.setTime(new Date('2027-03-01T10:00:00Z'));

  await sendDeletionRequest(reporter);
  await server.runJobs();

  expect(Object.fromEntries(server.mailer.sentMails.map(({ to, text }) => [to, text]))).toEqual({
    [admin.email]: expect.stringMatching(/^Marta Ruiz has asked.*March 31, 2027/s),
    [spanishAdmin.email]: expect.stringMatching(/^Marta Ruiz pidió.*31 de marzo de 2027/s),
  });
});

it('ignores a repeated request', async () => {
  const { reporter } = await createOrganization(server);
  const firstResponse = await sendDeletionRequest(reporter);
  server.clock.advanceTime(milliseconds({ days: 3 }));

  const secondResponse = await sendDeletionRequest(reporter);
  await server.runJobs();

  expect(secondResponse.body.deletionDueAt).toBe(firstResponse.body.deletionDueAt);
  expect(server.mailer.sentMails).toHaveLength(1);
});

describe('from the last administrator', () => {
  it('is marked as canceling the subscription without a successor', async () => {
    const { admin } = await createOrganization(server);

    await sendDeletionRequest(admin);

    const response = await (await createApiClient(server, admin)).get('/deletion-requests');
    expect(response.body.items).toMatchObject([{ displayName: 'Alex Morgan', cancelsSubscription: true }]);
  });

  it('makes the successor an administrator', async () => {
    const { admin, manager } = await createOrganization(server);

    await sendDeletionRequest(admin, { successorId: manager.id });

    const response = await (await createApiClient(server, manager)).get('/me');
    expect(response.body).toMatchObject({ role: 'admin', isLastAdministrator: true });
  });

  it('rejects a successor who has requested deletion', async () => {
    const { admin, manager } = await createOrganization(server);
    await sendDeletionRequest(manager);

    const response = await sendDeletionRequest(admin, { successorId: manager.id });

    expect(response.body).toMatchObject({ status: 422, code: 'successor_invalid' });
  });
});

it('does not let a Manager name a successor', async () => {
  const { manager, reporter } = await createOrganization(server);

  expect((await sendDeletionRequest(manager, { successorId: reporter.id })).status).toBe(403);
});
