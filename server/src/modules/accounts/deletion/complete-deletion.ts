import { and, eq, isNotNull } from 'drizzle-orm';
import { listingAccess, users } from '../../../db/schema/index.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { recordAuditEvent, type AuditContext } from '../../audit/record-audit-event.ts';
import { deleteUserDevices } from '../../notifications/devices.ts';
import { deleteCredentials } from '../auth/credentials.ts';
import { setSubscriptionStatus } from '../organizations/subscription.ts';
import { isOnlyAdministrator, listActiveAdministrators, lockAccounts } from '../users/administrators.ts';
import { redactNotes } from './redact-notes.ts';

/** The app and the report recognize this exact text, and translate it. */
export const DELETED_USER_NAME = 'Former staff';

/** Removes the user's personal data. Their row stays, anonymized, because evidence refers to it. Idempotent. */
export async function completeDeletionRequest(context: AuditContext, userId: string): Promise<void> {
  const { tx, clock } = context;
  await lockAccounts(tx, context.user.orgId);
  const [target] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.deletionRequestedAt)));
  if (!target) throw new NotFoundError('userId', userId);
  if (target.deletedAt) return;

  if (isOnlyAdministrator(userId, await listActiveAdministrators(tx, target.orgId))) {
    await setSubscriptionStatus(context, 'canceled');
  }
  await redactNotes(tx, target, DELETED_USER_NAME);
  await deleteCredentials(tx, userId);
  await deleteUserDevices(tx, userId);
  await tx.delete(listingAccess).where(eq(listingAccess.userId, userId));
  await tx
    .update(users)
    .set({ displayName: DELETED_USER_NAME, email: null, locale: 'en', active: false, deletedAt: clock.now() })
    .where(eq(users.id, userId));
  await recordAuditEvent(context, { action: 'deletion_completed', targetUserId: userId });
}
