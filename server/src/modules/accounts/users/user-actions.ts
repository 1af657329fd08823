import type { AuthenticatedUser } from '../../../db/database.ts';
import { isLastAdministrator } from './administrators.ts';
import type { UserActions } from './schemas.ts';
import type { UserRow } from './user-rows.ts';

/** `caller` is a Manager or an administrator. */
function canChangeAccess(caller: AuthenticatedUser, target: AuthenticatedUser): boolean {
  return caller.scopeAll && target.id !== caller.id && target.role !== 'admin';
}

/** Row-level security limits a scoped Manager to the listings within their own scope. */
export function canAssignListings(caller: AuthenticatedUser, target: AuthenticatedUser): boolean {
  return canChangeAccess(caller, target) || (target.role === 'reporter' && !target.scopeAll);
}

export function getUserActions(
  caller: AuthenticatedUser,
  target: AuthenticatedUser,
  activeAdministrators: UserRow[],
): UserActions {
  const isCallerAdministrator = caller.role === 'admin';
  const isTargetReplaceable = !isLastAdministrator(target.id, activeAdministrators);
  return {
    canChangeAccess: canChangeAccess(caller, target),
    canAssignListings: canAssignListings(caller, target),
    canChangeAdminRole: isCallerAdministrator && isTargetReplaceable,
    canChangeActive: isCallerAdministrator && isTargetReplaceable,
    // Resetting one's own password would bypass the current password that changePassword requires.
    canResetPassword: isCallerAdministrator && target.id !== caller.id,
  };
}
