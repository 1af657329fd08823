import { addHours } from 'date-fns/addHours';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { withSystemTransaction } from '../../../db/database.ts';
import { getOnlyRow } from '../../../db/query-helpers.ts';
import { organizations, setupLinks } from '../../../db/schema/index.ts';
import type { AppDependencies } from '../../../dependencies.ts';
import { UnprocessableError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import type { Session } from '../auth/schemas.ts';
import { startSession } from '../auth/sessions.ts';
import { getSetupUrl } from '../console-urls.ts';
import { hashPassword } from '../passwords.ts';
import { generateSecretToken, hashSecretToken } from '../secret-tokens.ts';
import { insertAccount } from '../users/create-user.ts';
import type { NewOrganization } from './schemas.ts';

const SETUP_LINK_LIFETIME_HOURS = 7 * 24;

function buildSetupLinkCondition(setupToken: string, now: Date): SQL | undefined {
  return and(eq(setupLinks.tokenHash, hashSecretToken(setupToken)), gt(setupLinks.expiresAt, now));
}

function createSetupLinkError(): UnprocessableError {
  return new UnprocessableError('setup_link_invalid', 'setupToken is unknown, expired or already used');
}

/** Returns a single-use URL at which an administrator creates an organization. */
export async function createSetupLink(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  publicUrl: string,
): Promise<string> {
  const setupToken = generateSecretToken();
  const setupLink = {
    tokenHash: hashSecretToken(setupToken),
    expiresAt: addHours(clock.now(), SETUP_LINK_LIFETIME_HOURS),
  };
  await withSystemTransaction(database, (tx) => tx.insert(setupLinks).values(setupLink));
  return getSetupUrl(publicUrl, setupToken);
}

export async function verifySetupLink({ database, clock }: AppDependencies, setupToken: string): Promise<void> {
  const linkCount = await withSystemTransaction(database, (tx) =>
    tx.$count(setupLinks, buildSetupLinkCondition(setupToken, clock.now())),
  );
  if (linkCount === 0) throw createSetupLinkError();
}

/** Creates the organization and its first administrator, and starts their console session. */
export function createOrganization(dependencies: AppDependencies, input: NewOrganization): Promise<Session> {
  const { setupToken, organizationName, displayName, email, password } = input;

  return withSystemTransaction(dependencies.database, async (tx) => {
    const usedLinks = await tx
      .delete(setupLinks)
      .where(buildSetupLinkCondition(setupToken, dependencies.clock.now()))
      .returning();
    if (usedLinks.length === 0) throw createSetupLinkError();

    const { id: orgId } = getOnlyRow(await tx.insert(organizations).values({ name: organizationName }).returning());
    const passwordHash = await hashPassword(password);
    const user = await insertAccount(tx, { orgId, displayName, email, role: 'admin', scopeAll: true }, passwordHash);

    const context = { ...dependencies, tx, user };
    await recordAuditEvent(context, { action: 'organization_created' });
    return startSession(context, user, 'console');
  });
}
