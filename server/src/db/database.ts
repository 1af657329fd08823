import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { UserRole } from './schema/index.ts';
import { applicationRole } from './schema/policies.ts';

export type Database = pg.Pool;
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

/** The attributes that row-level security policies read. */
export interface AuthenticatedUser {
  id: string;
  orgId: string;
  role: UserRole;
  scopeAll: boolean;
}

export function createDatabase(connectionString: string, logger: Logger): Database {
  // JIT compilation and parallel workers both take longer to start than these short queries take to run.
  // The default random_page_cost assumes a spinning disk, and reads every listing to join one page of inspections.
  const options = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';
  const pool = new pg.Pool({ connectionString, options, connectionTimeoutMillis: 10_000 });
  // A dropped connection emits 'error' on its client and, when idle, on the pool; unhandled, either ends the process.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ err: error }, 'connection dropped')));
  pool.on('error', (error) => logger.debug({ err: error }, 'idle connection removed from the pool'));
  return pool;
}

/** Runs as the table owner without a transaction, which saves a single statement two round trips. */
export async function withSystemConnection<Result>(
  database: Database,
  operation: (connection: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    return await operation(drizzle({ client, casing: 'snake_case' }));
  } finally {
    client.release();
  }
}

/** Runs as the table owner, which bypasses row-level security. */
export function withSystemTransaction<Result>(
  database: Database,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  // Drizzle's own transaction object hides the client, which pg-boss needs to enqueue in the same transaction.
  return withSystemConnection(database, (connection) => connection.transaction(() => operation(connection)));
}

/** Runs as the application role, restricted to the organization and scope of `user`. */
export function withUserTransaction<Result>(
  database: Database,
  user: AuthenticatedUser,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return withSystemTransaction(database, async (tx) => {
    await tx.$client.query(
      `select set_config('role', $1, true), set_config('app.user_id', $2, true), set_config('app.org_id', $3, true),
              set_config('app.role', $4, true), set_config('app.scope_all', $5, true)`,
      [applicationRole.name, user.id, user.orgId, user.role, String(user.scopeAll)],
    );
    return operation(tx);
  });
}
