import { and, ne } from 'drizzle-orm';
import { withSystemTransaction } from '../../db/database.ts';
import { users } from '../../db/schema/index.ts';
import type { Job } from '../../jobs/job.ts';
import { enqueuePush } from '../notifications/enqueue-push.ts';
import { loadInspection } from './inspection-record.ts';
import { buildUserInScopeCondition } from './users-in-scope.ts';

/** A job, because the submitting Reporter's transaction cannot read the Managers' access grants. */
export const notifyManagersJob: Job<{ inspectionId: string }> = {
  name: 'notify-managers',
  queueOptions: { retryLimit: 5, retryDelay: 2, retryBackoff: true, expireInSeconds: 30 },
  run: (dependencies, { inspectionId }) =>
    withSystemTransaction(dependencies.database, async (tx) => {
      const inspection = await loadInspection(tx, inspectionId);
      const managers = await tx
        .select({ id: users.id })
        .from(users)
        .where(and(ne(users.role, 'reporter'), buildUserInScopeCondition(inspection)));

      await enqueuePush(
        { ...dependencies, tx },
        { userIds: managers.map(({ id }) => id), data: { type: 'inspection_flagged', inspectionId } },
      );
    }),
};
