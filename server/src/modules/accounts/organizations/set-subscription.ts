import { withSystemTransaction } from '../../../db/database.ts';
import type { SubscriptionStatus } from '../../../db/schema/index.ts';
import type { AppDependencies } from '../../../dependencies.ts';
import { getOrganizationRow, type OrganizationRow } from './organization-lookup.ts';
import { setSubscriptionStatus } from './subscription.ts';

/** Returns the organization's row from before the change. */
export function setSubscription(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  idOrEmail: string,
  subscriptionStatus: SubscriptionStatus,
): Promise<OrganizationRow> {
  return withSystemTransaction(database, async (tx) => {
    const organization = await getOrganizationRow(tx, idOrEmail);
    await setSubscriptionStatus({ tx, clock, user: { id: null, orgId: organization.id } }, subscriptionStatus);
    return organization;
  });
}
