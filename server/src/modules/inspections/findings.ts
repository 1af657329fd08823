import { desc, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { buildIdCondition } from '../../db/query-helpers.ts';
import { findings } from '../../db/schema/index.ts';

export type FindingRow = typeof findings.$inferSelect;

/** In the order in which the app and the report number them: major before minor, then the largest first. */
export function loadFindings(tx: Transaction, photos: { id: string }[]): Promise<FindingRow[]> {
  return tx
    .select()
    .from(findings)
    .where(
      buildIdCondition(
        findings.checkPhotoId,
        photos.map(({ id }) => id),
      ),
    )
    .orderBy(findings.severity, desc(sql`${findings.w} * ${findings.h}`), findings.id);
}
