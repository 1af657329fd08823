import { eq } from 'drizzle-orm';
import { withSystemTransaction, type Transaction } from '../../../db/database.ts';
import { organizations, type SubscriptionStatus } from '../../../db/schema/index.ts';
import type { AppDependencies } from '../../../dependencies.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { idSchema } from '../../../http/schemas.ts';
import { findAccountByEmail } from '../auth/credentials.ts';
import { setSubscriptionStatus } from './subscription.ts';

type OrganizationRow = typeof organizations.$inferSelect;

async function findOrganization(tx: Transaction, idOrEmail: string): Promise<OrganizationRow | undefined> {
  const orgId =
    idSchema.safeParse(idOrEmail).data ?? (await findAccountByEmail(tx, idOrEmail.toLowerCase()))?.user.orgId;
  if (!orgId) return undefined;

  const [organization] = await tx.select().from(organizations).where(eq(organizations.id, orgId));
  return organization;
}

/** `idOrEmail` is the organization's id or the email of one of its users. Returns its row from before the change. */
export function setSubscription(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  idOrEmail: string,
  subscriptionStatus: SubscriptionStatus,
): Promise<OrganizationRow> {
  return withSystemTransaction(database, async (tx) => {
    const organization = await findOrganization(tx, idOrEmail);
    if (!organization) throw new NotFoundError('organization', idOrEmail);

    await setSubscriptionStatus({ tx, clock, user: { id: null, orgId: organization.id } }, subscriptionStatus);
    return organization;
  });
}
