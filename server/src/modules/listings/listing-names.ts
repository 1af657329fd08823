import { sql } from 'drizzle-orm';
import type { RequestContext } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';

/** Returns those of `names` that a listing of the organization has, whether or not it is in the user's scope. */
export async function findTakenListingNames({ tx }: RequestContext, names: string[]): Promise<string[]> {
  const { rows } = await tx.execute<{ name: string }>(
    sql`select name from unnest(${sql.param(names)}::text[]) as name where is_listing_name_taken(name)`,
  );
  return rows.map(({ name }) => name);
}

export function createNameTakenError(names: string[]): ConflictError {
  return new ConflictError('listing_name_taken', `the organization has listings with names=${JSON.stringify(names)}`);
}
