import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../../db/database.ts';
import { listings, problemReports, retakeRequests, roomChecks } from '../../../db/schema/index.ts';
import type { UserRow } from '../users/user-rows.ts';

function escapeRegExp(text: string): string {
  return text.replaceAll(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** A PostgreSQL regular expression that matches `text` as whole words. */
function buildMentionPattern(text: string): string {
  // A name of one word can also be an ordinary word, such as "Will" or "Rose", so it is matched with its case.
  const caseOption = /[ @]/.test(text) ? '(?i)' : '';
  return `${caseOption}(?<!\\w)${escapeRegExp(text)}(?!\\w)`;
}

async function replaceInNotes(tx: Transaction, orgId: string, pattern: string, replacement: string): Promise<void> {
  // The ICU collation gives accented letters their case and character class in any database locale.
  const buildMatch = (column: AnyPgColumn): SQL => sql`${column} collate "natural_order" ~ ${pattern}`;
  const buildReplacement = (column: AnyPgColumn): SQL =>
    sql`regexp_replace(${column} collate "natural_order", ${pattern}, ${replacement}, 'g')`;

  await tx
    .update(listings)
    .set({ addressNote: buildReplacement(listings.addressNote) })
    .where(and(eq(listings.orgId, orgId), buildMatch(listings.addressNote)));
  await tx
    .update(roomChecks)
    .set({ acceptanceNote: buildReplacement(roomChecks.acceptanceNote) })
    .where(and(eq(roomChecks.orgId, orgId), buildMatch(roomChecks.acceptanceNote)));
  await tx
    .update(retakeRequests)
    .set({ reason: buildReplacement(retakeRequests.reason) })
    .where(and(eq(retakeRequests.orgId, orgId), buildMatch(retakeRequests.reason)));
  await tx
    .update(problemReports)
    .set({ note: buildReplacement(problemReports.note) })
    .where(and(eq(problemReports.orgId, orgId), buildMatch(problemReports.note)));
}

/**
 * Replaces the user's email and name wherever staff typed them into a note or a retake reason. It writes tables of
 * other modules, because the values exist only until this transaction commits and must not enter a job payload.
 */
export async function redactNotes(tx: Transaction, user: UserRow, replacement: string): Promise<void> {
  for (const text of [user.email, user.displayName]) {
    if (text) await replaceInNotes(tx, user.orgId, buildMentionPattern(text), replacement);
  }
}
