import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOrganization, createSession, createUser } from '../../../../tests/support/account-factories.ts';
import { issueTemporaryPassword, sendRefresh, sendSignIn } from '../../../../tests/support/account-requests.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function sendUserUpdate(admin: { id: string }, target: { id: string }, update: object) {
  return (await createApiClient(server, admin)).patch(`/users/${target.id}`).send(update);
}

describe('updateUser', () => {
  it('changes the name and the email', async () => {
    const { admin, reporter } = await createOrganization(server);
    const email = `${randomUUID()}@example.com`;

    await sendUserUpdate(admin, reporter, { displayName: 'Marta Vega', email });

    expect((await sendSignIn(server, { ...reporter, email })).body.user.displayName).toBe('Marta Vega');
  });

  it("rejects a colleague's email", async () => {
    const { admin, manager, reporter } = await createOrganization(server);

    const response = await sendUserUpdate(admin, reporter, { email: manager.email });

    expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it('lets a reactivated user sign in again', async () => {
    const { admin, reporter } = await createOrganization(server);
    await sendUserUpdate(admin, reporter, { active: false });

    await sendUserUpdate(admin, reporter, { active: true });

    expect((await sendSignIn(server, reporter)).status).toBe(200);
  });

  it.each([{ role: 'manager' }, { active: false }])('rejects %j for the last administrator', async (update) => {
    const { admin } = await createOrganization(server);

    expect((await sendUserUpdate(admin, admin, update)).body).toMatchObject({
      status: 409,
      code: 'last_administrator',
    });
  });

  it('does not count a deactivated administrator as a remaining one', async () => {
    const { orgId, admin } = await createOrganization(server);
    await sendUserUpdate(admin, await createUser(server, { orgId, role: 'admin' }), { active: false });

    expect((await sendUserUpdate(admin, admin, { role: 'manager' })).body.code).toBe('last_administrator');
  });

  it('keeps one administrator when two step down concurrently', async () => {
    const { orgId, admin } = await createOrganization(server);
    const administrators = [admin, await createUser(server, { orgId, role: 'admin' })];

    const responses = await Promise.all(administrators.map((user) => sendUserUpdate(user, user, { role: 'manager' })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('resetUserPassword', () => {
  it('revokes the previous password and its sessions', async () => {
    const { admin, reporter } = await createOrganization(server);
    const session = await createSession(server, reporter);

    await issueTemporaryPassword(server, { admin, user: reporter });

    expect((await sendSignIn(server, reporter)).status).toBe(401);
    expect((await sendRefresh(server, session)).status).toBe(401);
  });

  it("rejects the administrator's own account", async () => {
    const { admin } = await createOrganization(server);

    const response = await (await createApiClient(server, admin)).post(`/users/${admin.id}/password-reset`);

    expect(response.status).toBe(403);
  });
});
