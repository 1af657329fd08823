import type { AuthenticatedUser } from '../db/database.ts';
import type { SubscriptionStatus, UserRole } from '../db/schema/index.ts';
import { ForbiddenError } from './errors.ts';
import type { AccessRule, Route } from './route.ts';

export interface Principal {
  user: AuthenticatedUser;
  hasTemporaryPassword: boolean;
  subscriptionStatus: SubscriptionStatus;
}

const ROLE_RANKS: Record<UserRole, number> = { reporter: 0, manager: 1, admin: 2 };

export function hasMinimumRole(user: { role: UserRole }, minimumRole: UserRole): boolean {
  return ROLE_RANKS[user.role] >= ROLE_RANKS[minimumRole];
}

export function assertRouteAccess(route: Route & AccessRule, principal: Principal): void {
  const operation = `operationId=${route.operationId}`;
  if (principal.hasTemporaryPassword && !route.allowsTemporaryPassword) {
    throw new ForbiddenError('password_change_required', `${operation} is not available with a temporary password`);
  }
  if (!hasMinimumRole(principal.user, route.minimumRole)) {
    throw new ForbiddenError('forbidden', `${operation} is not available to role=${principal.user.role}`);
  }
  if (principal.subscriptionStatus === 'canceled' && route.method !== 'get' && !route.allowsCanceledSubscription) {
    throw new ForbiddenError('subscription_canceled', `${operation} is not available with subscriptionStatus=canceled`);
  }
}
