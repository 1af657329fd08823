import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../../../db/schema/index.ts';
import type { AppDependencies } from '../../../dependencies.ts';
import { RateLimitError } from '../../../http/errors.ts';
import { computeKeyedHash } from '../secret-tokens.ts';

// The limits per network are high because a hotel's whole staff signs in from one network at the start of a shift.
const RATE_LIMITS = {
  signInPerNetwork: { requestCount: 1000, windowMinutes: 15 },
  signInPerAccountAndNetwork: { requestCount: 10, windowMinutes: 15 },
  signInPerAccount: { requestCount: 50, windowMinutes: 60 },
  passwordResetPerNetwork: { requestCount: 300, windowMinutes: 60 },
  resetCodePerEmail: { requestCount: 5, windowMinutes: 60 },
  passwordChangePerUser: { requestCount: 10, windowMinutes: 15 },
};

type RateLimitName = keyof typeof RATE_LIMITS;

function createRateLimiter({ database }: AppDependencies, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: RATE_LIMITS[name].requestCount,
    duration: RATE_LIMITS[name].windowMinutes * 60,
  });
}

/**
 * Counts one request, outside any transaction so that a failed request counts too.
 * @throws RateLimitError if the count for `keyParts` exceeds the limit.
 */
export async function consumeRateLimit(
  dependencies: AppDependencies,
  name: RateLimitName,
  keyParts: (string | undefined)[],
): Promise<void> {
  try {
    await createRateLimiter(dependencies, name).consume(computeKeyedHash(dependencies.settings, keyParts));
  } catch (error) {
    throw error instanceof RateLimiterRes ? new RateLimitError(Math.ceil(error.msBeforeNext / 1000)) : error;
  }
}

/** Reverts one `consumeRateLimit` call. */
export async function refundRateLimit(
  dependencies: AppDependencies,
  name: RateLimitName,
  keyParts: (string | undefined)[],
): Promise<void> {
  await createRateLimiter(dependencies, name).reward(computeKeyedHash(dependencies.settings, keyParts));
}
