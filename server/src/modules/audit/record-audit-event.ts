import { auditEvents } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';

/** A RequestContext, or a system transaction whose `user.id` is null. */
export interface AuditContext extends Pick<TransactionContext, 'tx' | 'clock'> {
  user: { id: string | null; orgId: string };
}

type AuditEvent = Omit<typeof auditEvents.$inferInsert, 'orgId' | 'actorId' | 'createdAt'>;

export async function recordAuditEvents({ tx, clock, user }: AuditContext, events: AuditEvent[]): Promise<void> {
  if (events.length === 0) return;

  const createdAt = clock.now();
  await tx
    .insert(auditEvents)
    .values(events.map((event) => ({ ...event, orgId: user.orgId, actorId: user.id, createdAt })));
}

export function recordAuditEvent(context: AuditContext, event: AuditEvent): Promise<void> {
  return recordAuditEvents(context, [event]);
}
