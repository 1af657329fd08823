import { randomUUID } from 'node:crypto';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInWeek } from 'date-fns/constants';
import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { inspections, reportShares, users } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { generateSecretToken, hashSecretToken } from '../accounts/secret-tokens.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { loadReport } from './report-content.ts';
import type { CreatedReportShare, ReportInput, ReportShare } from './schemas.ts';

function selectReportShares(tx: Transaction, condition: SQL | undefined): Promise<ReportShare[]> {
  return tx
    .select({
      id: reportShares.id,
      includeProblemReports: reportShares.includesProblemReports,
      createdBy: { id: users.id, displayName: users.displayName },
      createdAt: reportShares.createdAt,
      expiresAt: reportShares.expiresAt,
    })
    .from(reportShares)
    .innerJoin(users, eq(users.id, reportShares.createdBy))
    .where(condition)
    .orderBy(desc(reportShares.createdAt));
}

export async function createReportShare(context: RequestContext, input: ReportInput): Promise<CreatedReportShare> {
  const { tx, user, clock, settings } = context;
  const { listing } = await loadReport(tx, input);
  const subject = { listingId: listing.id, inspectionId: input.inspectionId };

  const id = randomUUID();
  const token = generateSecretToken();
  const createdAt = clock.now();
  await tx.insert(reportShares).values({
    ...subject,
    id,
    orgId: user.orgId,
    tokenHash: hashSecretToken(token),
    includesProblemReports: input.includeProblemReports,
    createdBy: user.id,
    createdAt,
    expiresAt: addMilliseconds(createdAt, millisecondsInWeek),
  });
  await recordAuditEvent(context, { action: 'report_shared', ...subject });

  const share = getOnlyRow(await selectReportShares(tx, eq(reportShares.id, id)));
  return { ...share, url: `${settings.publicUrl}/r/${token}` };
}

/** Lists the links that are neither expired nor revoked, newest first. */
export async function listReportShares({ tx, clock }: RequestContext, inspectionId: string): Promise<ReportShare[]> {
  const visibleRowCount = await tx.$count(inspections, eq(inspections.id, inspectionId));
  if (visibleRowCount === 0) throw new NotFoundError('inspectionId', inspectionId);

  return selectReportShares(
    tx,
    and(
      eq(reportShares.inspectionId, inspectionId),
      isNull(reportShares.revokedAt),
      gt(reportShares.expiresAt, clock.now()),
    ),
  );
}

/** Idempotent. */
export async function revokeReportShare(context: RequestContext, reportShareId: string): Promise<void> {
  const { tx, clock } = context;
  const [share] = await tx.select().from(reportShares).where(eq(reportShares.id, reportShareId)).for('update');
  if (!share) throw new NotFoundError('reportShareId', reportShareId);
  if (share.revokedAt) return;

  const { listingId, inspectionId } = share;
  await tx.update(reportShares).set({ revokedAt: clock.now() }).where(eq(reportShares.id, reportShareId));
  await recordAuditEvent(context, { action: 'report_share_revoked', listingId, inspectionId });
}
