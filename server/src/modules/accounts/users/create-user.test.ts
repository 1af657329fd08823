import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOrganization } from '../../../../tests/support/account-factories.ts';
import { sendSignIn } from '../../../../tests/support/account-requests.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { dumpDatabase } from '../../../../tests/support/dump-database.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function sendNewUser(admin: { id: string }, overrides: object = {}) {
  const newUser = { displayName: 'Joel Tan', email: `${randomUUID()}@example.com`, role: 'reporter', scopeAll: true };
  return (await createApiClient(server, admin)).post('/users').send({ ...newUser, ...overrides });
}

it('returns a temporary password with which the user signs in', async () => {
  const { admin } = await createOrganization(server);

  const { user, temporaryPassword } = (await sendNewUser(admin)).body;

  const response = await sendSignIn(server, { email: user.email, password: temporaryPassword });
  expect(response.body.user).toMatchObject({ displayName: 'Joel Tan', mustChangePassword: true });
});

it('neither stores nor mails the temporary password', async () => {
  const { admin } = await createOrganization(server);

  const { temporaryPassword } = (await sendNewUser(admin)).body;

  expect(await dumpDatabase(server)).not.toContain(temporaryPassword);
  await server.runJobs();
  expect(server.mailer.sentMails).toEqual([]);
});

it('restricts the user to the chosen listings', async () => {
  const { admin } = await createOrganization(server);
  const listing = await createListing(server, { manager: admin, rooms: [] });

  const response = await sendNewUser(admin, { scopeAll: false, listingIds: [listing.id] });

  expect(response.body.user).toMatchObject({ scopeAll: false, listingCount: 1 });
});

it('gives an administrator the whole portfolio', async () => {
  const { admin } = await createOrganization(server);

  const response = await sendNewUser(admin, { role: 'admin', scopeAll: false });

  expect(response.body.user.scopeAll).toBe(true);
});

it("rejects the email of another organization's user, in any case", async () => {
  const { admin } = await createOrganization(server);
  const { reporter: foreignUser } = await createOrganization(server);

  const response = await sendNewUser(admin, { email: ` ${foreignUser.email.toUpperCase()}` });

  expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
});

it('names each invalid field', async () => {
  const { admin } = await createOrganization(server);

  const response = await sendNewUser(admin, { displayName: '  ', email: 'joel' });

  expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'body.displayName' }, { path: 'body.email' }] });
});
