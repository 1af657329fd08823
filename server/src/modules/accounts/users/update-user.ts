import { eq } from 'drizzle-orm';
import { users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { deleteUserDevices } from '../../notifications/devices.ts';
import { deleteResetCode, lockPasswordHash, replacePassword } from '../auth/credentials.ts';
import { revokeSessions } from '../auth/sessions.ts';
import { generateTemporaryPassword } from '../passwords.ts';
import { lockAccounts } from './administrators.ts';
import { assertUserAction, updateUserAccess } from './change-access.ts';
import { getUser } from './read-users.ts';
import type { User, UserUpdate, UserWithPassword } from './schemas.ts';
import { rethrowEmailConflict } from './user-rows.ts';

async function changeProfile(context: RequestContext, target: User, update: UserUpdate): Promise<void> {
  const { tx } = context;
  const { displayName = target.displayName, email = target.email, locale = target.locale } = update;
  // Without the lock, a reset code that is being issued would reach the previous email and stay valid.
  await lockPasswordHash(tx, target.id);
  await tx.update(users).set({ displayName, email, locale }).where(eq(users.id, target.id)).catch(rethrowEmailConflict);

  if (displayName !== target.displayName) {
    await recordAuditEvent(context, { action: 'user_renamed', targetUserId: target.id });
  }
  if (email !== target.email) {
    await deleteResetCode(tx, target.id);
    await recordAuditEvent(context, { action: 'email_changed', targetUserId: target.id });
  }
}

async function changeActive(context: RequestContext, target: User, active: boolean): Promise<void> {
  if (active === target.active) return;

  const { tx } = context;
  assertUserAction(context, target, 'canChangeActive');
  await tx.update(users).set({ active }).where(eq(users.id, target.id));
  if (active) {
    // Sessions outlive a deactivation only so that their refresh can report it. They must not work again.
    await revokeSessions(tx, target.id);
  } else {
    await deleteUserDevices(tx, target.id);
  }
  await recordAuditEvent(context, {
    action: active ? 'user_reactivated' : 'user_deactivated',
    targetUserId: target.id,
  });
}

export async function updateUser(context: RequestContext, userId: string, update: UserUpdate): Promise<User> {
  await lockAccounts(context.tx, context.user.orgId);
  const target = await getUser(context, userId);

  await changeProfile(context, target, update);
  await changeActive(context, target, update.active ?? target.active);
  return updateUserAccess(context, userId, update);
}

export async function resetUserPassword(context: RequestContext, userId: string): Promise<UserWithPassword> {
  const { tx, clock, user } = context;
  await lockAccounts(tx, user.orgId);
  assertUserAction(context, await getUser(context, userId), 'canResetPassword');

  const { password, passwordHash, expiresAt } = await generateTemporaryPassword(clock.now());
  await replacePassword(tx, { userId, passwordHash, expiresAt });
  await deleteUserDevices(tx, userId);
  await recordAuditEvent(context, { action: 'temporary_password_issued', targetUserId: userId });

  return { user: await getUser(context, userId), temporaryPassword: password };
}
