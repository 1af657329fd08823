import { once } from 'node:events';
import { DrizzleQueryError } from 'drizzle-orm';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export function formatError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return formatError(error.cause);
  // A failed connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return error.errors.map(formatError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command. A failure prints its message without a stack trace, and exits with status 1. */
export async function runEntryPoint(entryPoint: () => Promise<void>): Promise<void> {
  try {
    await entryPoint();
  } catch (error) {
    console.error(formatError(error));
    process.exit(1);
  }
}

/** Resolves on SIGTERM or SIGINT. Requests and jobs are safe to repeat, so a slow shutdown times out. */
export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}
