import { and, eq, ne } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/query-helpers.ts';
import { organizations } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import type { Organization } from './schemas.ts';

export async function getOrganization({ tx, user }: RequestContext): Promise<Organization> {
  const organization = getOnlyRow(await tx.select().from(organizations).where(eq(organizations.id, user.orgId)));
  const isAdministrator = user.role === 'admin';
  return {
    ...organization,
    actions: {
      canCancelSubscription: isAdministrator && organization.subscriptionStatus !== 'canceled',
      canResumeSubscription: isAdministrator && organization.statusBeforeCancellation !== null,
    },
  };
}

export async function renameOrganization(context: RequestContext, name: string): Promise<Organization> {
  const renamedRows = await context.tx
    .update(organizations)
    .set({ name })
    .where(and(eq(organizations.id, context.user.orgId), ne(organizations.name, name)))
    .returning();
  if (renamedRows.length > 0) await recordAuditEvent(context, { action: 'organization_renamed' });
  return getOrganization(context);
}
