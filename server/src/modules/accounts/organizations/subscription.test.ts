import { expect, it } from 'vitest';
import { createOrganization } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';
import { setSubscription } from './set-subscription.ts';

async function sendSubscriptionAction(admin: { id: string }, action: 'cancel' | 'resume') {
  return (await createApiClient(server, admin)).post('/organization/subscription').send({ action });
}

it("shows an administrator's cancellation to the staff", async () => {
  const { admin, reporter } = await createOrganization(server);

  await sendSubscriptionAction(admin, 'cancel');

  const response = await (await createApiClient(server, reporter)).get('/me');
  expect(response.body.organization.subscriptionStatus).toBe('canceled');
});

it('offers to undo the cancellation', async () => {
  const { admin } = await createOrganization(server);

  const response = await sendSubscriptionAction(admin, 'cancel');

  expect(response.body.actions).toEqual({ canCancelSubscription: false, canResumeSubscription: true });
});

it('restores past_due after a repeated cancellation', async () => {
  const { orgId, admin } = await createOrganization(server);
  await setSubscription(server, orgId, 'past_due');
  await sendSubscriptionAction(admin, 'cancel');
  await sendSubscriptionAction(admin, 'cancel');

  const response = await sendSubscriptionAction(admin, 'resume');

  expect(response.body.subscriptionStatus).toBe('past_due');
});

it('does not let an administrator undo a cancellation that the system administrator confirmed', async () => {
  const { orgId, admin } = await createOrganization(server);
  await sendSubscriptionAction(admin, 'cancel');
  await setSubscription(server, orgId, 'canceled');

  const response = await sendSubscriptionAction(admin, 'resume');

  expect(response.body).toMatchObject({ status: 409, code: 'subscription_not_resumable' });
});
