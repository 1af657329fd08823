import { withSystemTransaction } from '../../../db/database.ts';
import type { SessionClient } from '../../../db/schema/index.ts';
import type { AppDependencies } from '../../../dependencies.ts';
import { UnauthorizedError } from '../../../http/errors.ts';
import { verifyPassword } from '../passwords.ts';
import { findAccountByEmail, lockPasswordHash } from './credentials.ts';
import { consumeRateLimit, refundRateLimit } from './rate-limits.ts';
import type { Credentials, Session } from './schemas.ts';
import { startSession } from './sessions.ts';

interface SignInAttempt extends Credentials {
  client: SessionClient;
  network: string;
}

function createCredentialsError(): UnauthorizedError {
  return new UnauthorizedError('credentials_invalid', 'email or password is incorrect');
}

export async function signIn(dependencies: AppDependencies, attempt: SignInAttempt): Promise<Session> {
  const { email, password, client, network } = attempt;
  await consumeRateLimit(dependencies, 'signInPerNetwork', [network]);
  const account = await withSystemTransaction(dependencies.database, (tx) => findAccountByEmail(tx, email));

  // The key includes the password hash, so that a password reset also ends a lockout.
  const accountKey = [email, account?.passwordHash];
  // An attempt is counted before it is verified, so that parallel requests cannot exceed the limit.
  await consumeRateLimit(dependencies, 'signInPerAccountAndNetwork', [...accountKey, network]);
  await consumeRateLimit(dependencies, 'signInPerAccount', accountKey);

  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) throw createCredentialsError();

  await refundRateLimit(dependencies, 'signInPerAccountAndNetwork', [...accountKey, network]);
  await refundRateLimit(dependencies, 'signInPerAccount', accountKey);

  return withSystemTransaction(dependencies.database, async (tx) => {
    // A password change that committed during the verification could not revoke this session.
    if ((await lockPasswordHash(tx, account.user.id)) !== account.passwordHash) throw createCredentialsError();
    return startSession({ ...dependencies, tx }, account.user, client);
  });
}
