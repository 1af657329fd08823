import type { Transaction } from '../../db/database.ts';
import { listingAccess } from '../../db/schema/index.ts';

export async function grantListingAccess(tx: Transaction, grant: typeof listingAccess.$inferInsert): Promise<void> {
  await tx.insert(listingAccess).values(grant).onConflictDoNothing();
}
