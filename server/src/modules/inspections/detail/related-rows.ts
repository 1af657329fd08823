import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { buildIdCondition, getOnlyRow } from '../../../db/query-helpers.ts';
import {
  additionalReferences,
  organizations,
  problemReports,
  referenceShots,
  users,
} from '../../../db/schema/index.ts';
import type { Person } from '../../../http/schemas.ts';
import { loadFindings, type FindingRow } from '../findings.ts';
import type { InspectionRecord } from '../inspection-record.ts';

/** The rows that an inspection's detail shows, beyond those that its status depends on. */
export interface RelatedRows {
  findings: FindingRow[];
  problemReports: (typeof problemReports.$inferSelect)[];
  /** Includes deleted ones, which past photos may have matched. */
  additionalReferences: (typeof additionalReferences.$inferSelect)[];
  currentShotIds: string[];
  isSubscriptionCanceled: boolean;
  getPerson(userId: string): Person;
}

function collectUserIds(inspection: InspectionRecord): string[] {
  const roomUserIds = inspection.roomChecks.flatMap(({ acceptedBy, photos, retakeRequests }) => [
    acceptedBy,
    ...photos.map(({ capturedBy }) => capturedBy),
    ...retakeRequests.flatMap(({ requestedBy, assignedTo }) => [requestedBy, assignedTo]),
  ]);
  return [inspection.reporterId, inspection.approvedBy, ...roomUserIds].filter((userId) => userId !== null);
}

export async function loadRelatedRows(tx: Transaction, inspection: InspectionRecord): Promise<RelatedRows> {
  const reports = await tx
    .select()
    .from(problemReports)
    .where(eq(problemReports.inspectionId, inspection.id))
    .orderBy(problemReports.reportedAt);
  const people = await tx
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(buildIdCondition(users.id, [...collectUserIds(inspection), ...reports.map(({ reportedBy }) => reportedBy)]));
  const currentShots = await tx
    .select({ id: referenceShots.id })
    .from(referenceShots)
    .where(and(eq(referenceShots.listingId, inspection.listingId), isNull(referenceShots.deletedAt)));
  const organization = getOnlyRow(await tx.select().from(organizations).where(eq(organizations.id, inspection.orgId)));

  return {
    findings: await loadFindings(
      tx,
      inspection.roomChecks.flatMap(({ photos }) => photos),
    ),
    problemReports: reports,
    additionalReferences: await tx
      .select()
      .from(additionalReferences)
      .where(eq(additionalReferences.listingId, inspection.listingId)),
    currentShotIds: currentShots.map(({ id }) => id),
    isSubscriptionCanceled: organization.subscriptionStatus === 'canceled',
    getPerson: (userId) => getOnlyRow(people.filter(({ id }) => id === userId)),
  };
}
