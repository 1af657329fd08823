import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { createOrganization } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { server } from '../../../tests/support/test-server.ts';
import type { PushData } from '../../adapters/push-sender/push-sender.ts';
import { withSystemTransaction } from '../../db/database.ts';
import { enqueuePush } from './enqueue-push.ts';
import { notifyUsersJob } from './notify-users-job.ts';

const data: PushData = { type: 'retake_requested', retakeRequestId: 'retake-1', inspectionId: 'inspection-1' };

async function registerDevice(user: { id: string }, token: string = randomUUID()) {
  const client = await createApiClient(server, user);
  await client.post('/devices/registration').send({ platform: 'android', token }).expect(204);
  return token;
}

async function unregisterDevice(user: { id: string }, token: string) {
  await (await createApiClient(server, user)).post('/devices/unregistration').send({ token }).expect(204);
}

function enqueueUserPush(user: { id: string }) {
  return withSystemTransaction(server.database, (tx) => enqueuePush({ ...server, tx }, { userIds: [user.id], data }));
}

/** Returns the device tokens that have received a message. */
async function notifyUser(user: { id: string }) {
  await enqueueUserPush(user);
  await server.runJobs();
  return server.pushSender.sentMessages.map(({ deviceToken }) => deviceToken).sort();
}

it("sends the message in the user's language", async () => {
  const { reporter } = await createOrganization(server);
  await (await createApiClient(server, reporter)).patch('/me').send({ locale: 'es' });
  const deviceToken = await registerDevice(reporter);

  await notifyUser(reporter);

  expect(server.pushSender.sentMessages).toEqual([
    {
      platform: 'android',
      deviceToken,
      title: 'Repetición solicitada',
      body: 'Una habitación necesita fotos nuevas. Toca para ver el motivo.',
      data: { type: 'retake_requested', retakeRequestId: 'retake-1', inspectionId: 'inspection-1' },
    },
  ]);
});

it('sends one message to a device that was registered twice', async () => {
  const { reporter } = await createOrganization(server);
  const token = await registerDevice(reporter);
  await registerDevice(reporter, token);

  expect(await notifyUser(reporter)).toEqual([token]);
});

it('retries a failed delivery without repeating a successful one', async () => {
  const { reporter } = await createOrganization(server);
  const tokens = [await registerDevice(reporter), await registerDevice(reporter)];
  const { sendPush } = server.pushSender;
  vi.spyOn(server.pushSender, 'sendPush')
    .mockImplementationOnce(sendPush)
    .mockRejectedValueOnce(new Error('UNAVAILABLE'));

  expect(await notifyUser(reporter)).toEqual(tokens.sort());
});

it('moves a token to the user who registered it last, across organizations', async () => {
  const { reporter: firstUser } = await createOrganization(server);
  const { reporter: secondUser } = await createOrganization(server);
  const token = await registerDevice(firstUser);

  await registerDevice(secondUser, token);

  expect(await notifyUser(firstUser)).toEqual([]);
  expect(await notifyUser(secondUser)).toEqual([token]);
});

it('drops a queued message when another user registers the device', async () => {
  const { manager, reporter } = await createOrganization(server);
  const token = await registerDevice(reporter);
  await enqueueUserPush(reporter);
  await server.runNextJob(notifyUsersJob);

  await registerDevice(manager, token);
  await server.runJobs();

  expect(server.pushSender.sentMessages).toEqual([]);
});

it('sends nothing to an unregistered device', async () => {
  const { reporter } = await createOrganization(server);

  await unregisterDevice(reporter, await registerDevice(reporter));

  expect(await notifyUser(reporter)).toEqual([]);
});

it("does not let one user unregister another's device", async () => {
  const { admin, reporter } = await createOrganization(server);
  const token = await registerDevice(reporter);

  await unregisterDevice(admin, token);

  expect(await notifyUser(reporter)).toEqual([token]);
});

it('sends nothing to a deactivated user', async () => {
  const { admin, reporter } = await createOrganization(server);
  await registerDevice(reporter);

  await (await createApiClient(server, admin)).patch(`/users/${reporter.id}`).send({ active: false });

  expect(await notifyUser(reporter)).toEqual([]);
});

it('stops sending to a token that the service reports as invalid', async () => {
  const { reporter } = await createOrganization(server);
  await registerDevice(reporter);
  vi.spyOn(server.pushSender, 'sendPush').mockResolvedValueOnce('invalid_token');
  await notifyUser(reporter);

  expect(await notifyUser(reporter)).toEqual([]);
});
