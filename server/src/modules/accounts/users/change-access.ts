import { eq } from 'drizzle-orm';
import { users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { ConflictError, ForbiddenError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { lockAccounts } from './administrators.ts';
import { addChosenListings, removeChosenListings } from './chosen-listings.ts';
import { getUser } from './read-users.ts';
import type { AccessChange, User, UserActions } from './schemas.ts';

export function assertUserAction(context: RequestContext, target: User, action: keyof UserActions): void {
  if (target.actions[action]) return;

  // An administrator is denied these two actions for one reason only.
  if (context.user.role === 'admin' && (action === 'canChangeAdminRole' || action === 'canChangeActive')) {
    throw new ConflictError('last_administrator', `userId=${target.id} is the last active administrator`);
  }
  throw new ForbiddenError('forbidden', `actions.${action} is false for userId=${target.id}`);
}

async function changeRole(context: RequestContext, target: User, role: User['role']): Promise<void> {
  if (role === target.role) return;

  assertUserAction(
    context,
    target,
    role === 'admin' || target.role === 'admin' ? 'canChangeAdminRole' : 'canChangeAccess',
  );
  // An administrator's scope is always the whole portfolio.
  const scopeAll = role === 'admin' || target.scopeAll;
  await context.tx.update(users).set({ role, scopeAll }).where(eq(users.id, target.id));
  await recordAuditEvent(context, {
    action: 'role_changed',
    targetUserId: target.id,
    previousValue: target.role,
    newValue: role,
  });
}

async function changeScope(context: RequestContext, target: User, change: AccessChange): Promise<void> {
  const { scopeAll = target.scopeAll, addListingIds = [], removeListingIds = [] } = change;

  if (scopeAll !== target.scopeAll) {
    assertUserAction(context, target, 'canChangeAccess');
    await context.tx.update(users).set({ scopeAll }).where(eq(users.id, target.id));
    await recordAuditEvent(context, {
      action: 'scope_changed',
      targetUserId: target.id,
      previousValue: scopeAll ? 'chosen_listings' : 'all_listings',
      newValue: scopeAll ? 'all_listings' : 'chosen_listings',
    });
  }
  if (addListingIds.length > 0 || removeListingIds.length > 0) {
    assertUserAction(context, target, 'canAssignListings');
    await addChosenListings(context, target.id, addListingIds);
    await removeChosenListings(context, target.id, removeListingIds);
  }
}

export async function updateUserAccess(context: RequestContext, userId: string, change: AccessChange): Promise<User> {
  await lockAccounts(context.tx, context.user.orgId);
  if (change.role) await changeRole(context, await getUser(context, userId), change.role);
  // The user is read again because the new role decides which scope changes are permitted.
  await changeScope(context, await getUser(context, userId), change);
  return getUser(context, userId);
}
