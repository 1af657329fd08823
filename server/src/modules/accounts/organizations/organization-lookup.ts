import { and, eq, getTableColumns } from 'drizzle-orm';
import { withSystemTransaction, type Database, type Transaction } from '../../../db/database.ts';
import { organizations, users } from '../../../db/schema/index.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { idSchema } from '../../../http/schemas.ts';
import { findAccountByEmail } from '../auth/credentials.ts';

export type OrganizationRow = typeof organizations.$inferSelect;

/** `idOrEmail` is the organization's id or the email of one of its users. */
export async function getOrganizationRow(tx: Transaction, idOrEmail: string): Promise<OrganizationRow> {
  const orgId =
    idSchema.safeParse(idOrEmail).data ?? (await findAccountByEmail(tx, idOrEmail.toLowerCase()))?.user.orgId;
  const [organization] = orgId ? await tx.select().from(organizations).where(eq(organizations.id, orgId)) : [];
  if (!organization) throw new NotFoundError('organization', idOrEmail);
  return organization;
}

export function listOrganizations(database: Database): Promise<(OrganizationRow & { administratorCount: number })[]> {
  const isAdministrator = and(eq(users.orgId, organizations.id), eq(users.role, 'admin'), eq(users.active, true));
  return withSystemTransaction(database, (tx) =>
    tx
      .select({ ...getTableColumns(organizations), administratorCount: tx.$count(users, isAdministrator) })
      .from(organizations)
      .orderBy(organizations.name),
  );
}
