import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { ValidationError } from './errors.ts';
import { idSchema, nameSchema, timestampInputSchema } from './schemas.ts';

export const nameSortKeySchema = z.tuple([nameSchema, idSchema]);
export const timeSortKeySchema = z.tuple([timestampInputSchema, idSchema]);

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface SortOrder {
  columns: SQLWrapper[];
  /** One value per column. */
  sortKeySchema: z.ZodType<unknown[]>;
  isDescending?: boolean;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query limited to `limit + 1`; the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };

  return { items, nextCursor: encodeCursor(getSortKey(lastItem)) };
}

export function encodeCursor(sortKey: unknown[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError([{ path: 'query.cursor', message: 'Invalid cursor: pass the nextCursor of a page' }]);
  }
}

/** Matches the rows that follow `cursor`. The first page has no cursor, and so no condition. */
export function buildCursorCondition(
  cursor: string | undefined,
  { columns, sortKeySchema, isDescending }: SortOrder,
): SQL | undefined {
  if (!cursor) return undefined;

  const sortKey = decodeCursor(cursor, sortKeySchema);
  return isDescending ? sql`${columns} < ${sortKey}` : sql`${columns} > ${sortKey}`;
}
