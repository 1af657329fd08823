import { eq } from 'drizzle-orm';
import { organizations, type SubscriptionStatus } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';
import { recordAuditEvent, type AuditContext } from '../../audit/record-audit-event.ts';
import { getOrganization } from './organization.ts';
import type { Organization, SubscriptionUpdate } from './schemas.ts';

type Subscription = Pick<typeof organizations.$inferSelect, 'subscriptionStatus' | 'statusBeforeCancellation'>;

function cancelSubscription(subscription: Subscription): Subscription {
  if (subscription.subscriptionStatus === 'canceled') return subscription;
  return { subscriptionStatus: 'canceled', statusBeforeCancellation: subscription.subscriptionStatus };
}

function resumeSubscription(subscription: Subscription): Subscription {
  if (subscription.subscriptionStatus !== 'canceled') return subscription;
  if (subscription.statusBeforeCancellation === null) {
    throw new ConflictError(
      'subscription_not_resumable',
      'subscriptionStatus=canceled was not set by an administrator',
    );
  }
  return { subscriptionStatus: subscription.statusBeforeCancellation, statusBeforeCancellation: null };
}

async function applyTransition(
  context: AuditContext,
  transition: (subscription: Subscription) => Subscription,
): Promise<void> {
  const { tx, user } = context;
  const [previous] = await tx
    .select({
      subscriptionStatus: organizations.subscriptionStatus,
      statusBeforeCancellation: organizations.statusBeforeCancellation,
    })
    .from(organizations)
    .where(eq(organizations.id, user.orgId))
    .for('no key update');
  if (!previous) throw new NotFoundError('orgId', user.orgId);

  const next = transition(previous);
  await tx.update(organizations).set(next).where(eq(organizations.id, user.orgId));
  if (next.subscriptionStatus !== previous.subscriptionStatus) {
    await recordAuditEvent(context, {
      action: 'subscription_changed',
      previousValue: previous.subscriptionStatus,
      newValue: next.subscriptionStatus,
    });
  }
}

export async function updateSubscription(
  context: RequestContext,
  { action }: SubscriptionUpdate,
): Promise<Organization> {
  await applyTransition(context, action === 'cancel' ? cancelSubscription : resumeSubscription);
  return getOrganization(context);
}

/** Sets a status that the organization's administrators cannot undo. */
export function setSubscriptionStatus(context: AuditContext, subscriptionStatus: SubscriptionStatus): Promise<void> {
  return applyTransition(context, () => ({ subscriptionStatus, statusBeforeCancellation: null }));
}
