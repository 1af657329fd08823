// Chooses how to read a page of the history. PostgreSQL cannot estimate how many inspections a scope or a name
// matches, and would read the whole history to find that few do.
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../../db/database.ts';
import { buildIdCondition, buildSearchCondition } from '../../../db/query-helpers.ts';
import { inspections, listingAccess, listings, users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import type { InspectionRow } from '../inspection-record.ts';

/** A name counts as common if at least one in this many recent inspections matches it. */
const COMMON_NAME_RATIO = 100;
const MAX_SMALL_SCOPE_LISTING_COUNT = 500;

const sortKeyColumns = { localDate: inspections.localDate, startedAt: inspections.startedAt, id: inspections.id };
const newestFirst = Object.values(sortKeyColumns).map(desc);
const sortKey = sql`(${inspections.localDate}, ${inspections.startedAt}, ${inspections.id})`;

type SortKey = Pick<InspectionRow, 'localDate' | 'startedAt' | 'id'>;

interface Selection {
  condition: SQL | undefined;
  limit: number;
}

/** Matches the inspections whose `column` is among the results of `idQuery`. */
interface IdFilter {
  column: AnyPgColumn;
  idQuery: SQL;
}

function buildNameFilters(search: string): IdFilter[] {
  return [
    { column: inspections.listingId, table: listings },
    { column: inspections.reporterId, table: users },
  ].map(({ column, table }) => ({
    column,
    idQuery: sql`select id from ${table} where ${buildSearchCondition(table.searchText, search)}`,
  }));
}

function buildAnyFilterCondition(filters: IdFilter[]): SQL | undefined {
  return or(...filters.map(({ column, idQuery }) => sql`${column} in (${idQuery})`));
}

function selectNewest(tx: Transaction, { condition, limit }: Selection, offset = 0): Promise<SortKey[]> {
  return tx
    .select(sortKeyColumns)
    .from(inspections)
    .where(condition)
    .orderBy(...newestFirst)
    .limit(limit)
    .offset(offset);
}

/** Reads at most one page per id from the index of `column`, and merges the pages. */
function mergeNewestPerId(tx: Transaction, { condition, limit }: Selection, filter: IdFilter): Promise<SortKey[]> {
  const page = tx
    .select(sortKeyColumns)
    .from(inspections)
    .where(and(sql`${filter.column} = matches.id`, condition))
    .orderBy(...newestFirst)
    .limit(limit)
    .as('page');
  return tx
    .select({ localDate: page.localDate, startedAt: page.startedAt, id: page.id })
    .from(sql`(${filter.idQuery}) as matches (id)`)
    .crossJoinLateral(page)
    .orderBy(desc(page.localDate), desc(page.startedAt), desc(page.id))
    .limit(limit);
}

/** A common name fills the page from the recent inspections. A rare one has few ids with inspections to merge. */
async function searchByName(tx: Transaction, selection: Selection, nameFilters: IdFilter[]): Promise<SortKey[]> {
  const { condition, limit } = selection;
  const [cutoff] = await selectNewest(tx, { condition, limit: 1 }, limit * COMMON_NAME_RATIO);
  const isRecent = cutoff && sql`${sortKey} > (${cutoff.localDate}, ${cutoff.startedAt}, ${cutoff.id})`;
  const recentKeys = await selectNewest(tx, {
    condition: and(condition, isRecent, buildAnyFilterCondition(nameFilters)),
    limit,
  });
  if (!cutoff || recentKeys.length === limit) return recentKeys;

  const inspectionIds: string[] = [];
  for (const filter of nameFilters) {
    inspectionIds.push(...(await mergeNewestPerId(tx, selection, filter)).map(({ id }) => id));
  }
  return selectNewest(tx, { condition: buildIdCondition(inspections.id, inspectionIds), limit });
}

/** `isSingleIdFilter` states that `condition` names one listing or one Reporter, whose history is short enough to scan. */
export async function selectSortKeys(
  { tx, user }: Pick<RequestContext, 'tx' | 'user'>,
  { condition, limit, search, isSingleIdFilter }: Selection & { search?: string; isSingleIdFilter: boolean },
): Promise<SortKey[]> {
  const nameFilters = search ? buildNameFilters(search) : [];
  const selection = { condition: and(condition, buildAnyFilterCondition(nameFilters)), limit };
  if (isSingleIdFilter) return selectNewest(tx, selection);

  const isOwnAccess = eq(listingAccess.userId, user.id);
  if (!user.scopeAll && (await tx.$count(listingAccess, isOwnAccess)) <= MAX_SMALL_SCOPE_LISTING_COUNT) {
    const idQuery = sql`select listing_id from ${listingAccess} where ${isOwnAccess}`;
    return mergeNewestPerId(tx, selection, { column: inspections.listingId, idQuery });
  }
  return search ? searchByName(tx, { condition, limit }, nameFilters) : selectNewest(tx, selection);
}
