import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOrganization, createSession, createUser } from '../../../../tests/support/account-factories.ts';
import { issueTemporaryPassword, sendRefresh, sendSignIn } from '../../../../tests/support/account-requests.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';
import { withSystemTransaction } from '../../../db/database.ts';
import { passwordResetCodes } from '../../../db/schema/index.ts';
import { lockPasswordHash } from '../auth/credentials.ts';

async function sendUserUpdate(admin: { id: string }, target: { id: string }, update: object) {
  return (await createApiClient(server, admin)).patch(`/users/${target.id}`).send(update);
}

async function countBlockedQueries() {
  const statement = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await server.database.query(statement)).rowCount;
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

  it('revokes a reset code that is issued while the email changes', async () => {
    const { orgId, admin, reporter } = await createOrganization(server);
    const resetCode = { userId: reporter.id, orgId, codeHash: 'hash', attemptCount: 0, expiresAt: new Date() };
    let update;

    await withSystemTransaction(server.database, async (tx) => {
      await lockPasswordHash(tx, reporter.id);
      await tx.insert(passwordResetCodes).values(resetCode);
      update = sendUserUpdate(admin, reporter, { email: `${randomUUID()}@example.com` });
      await expect.poll(countBlockedQueries).toBe(1);
    });
    await update;

    const { rows } = await server.database.query('select from password_reset_codes where user_id = $1', [reporter.id]);
    expect(rows).toEqual([]);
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

  it('keeps one administrator when two demote themselves concurrently', async () => {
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
