import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { organizations, users, type Locale } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { getDeletionDueAt } from '../deletion/due-date.ts';
import { isLastAdministrator, listActiveAdministrators } from './administrators.ts';
import type { CurrentUser } from './schemas.ts';
import { buildUserCondition, userProfileColumns } from './user-rows.ts';

export async function getCurrentUser(tx: Transaction, userId: string): Promise<CurrentUser> {
  const [user] = await tx
    .select({ ...userProfileColumns, organization: organizations })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(buildUserCondition(userId));
  if (!user) throw new NotFoundError('userId', userId);

  return {
    ...user,
    mustChangePassword: user.temporaryPasswordExpiresAt !== null,
    deletionDueAt: user.deletionRequestedAt && getDeletionDueAt(user.deletionRequestedAt),
    isLastAdministrator: isLastAdministrator(user.id, await listActiveAdministrators(tx, user.orgId)),
  };
}

export async function updateCurrentUser({ tx, user }: RequestContext, locale: Locale): Promise<CurrentUser> {
  await tx.update(users).set({ locale }).where(eq(users.id, user.id));
  return getCurrentUser(tx, user.id);
}
