import { sql, type SQL } from 'drizzle-orm';
import { listingAccess, users } from '../../db/schema/index.ts';
import type { ListingScope } from '../media/photo-storage.ts';

/** Matches the active users whose scope includes the listing. */
export function buildUserInScopeCondition({ orgId, listingId }: ListingScope): SQL {
  const grantedUserIds = sql`select ${listingAccess.userId} from ${listingAccess} where ${listingAccess.listingId} = ${listingId}`;
  return sql`${users.orgId} = ${orgId} and ${users.active} and (${users.scopeAll} or ${users.id} in (${grantedUserIds}))`;
}
