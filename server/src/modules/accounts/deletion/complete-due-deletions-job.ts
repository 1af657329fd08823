import { subHours } from 'date-fns/subHours';
import { and, lte } from 'drizzle-orm';
import { withSystemTransaction } from '../../../db/database.ts';
import { users } from '../../../db/schema/index.ts';
import type { Job } from '../../../jobs/job.ts';
import { completeDeletionRequest } from './complete-deletion.ts';
import { isDeletionPending } from './deletion-requests.ts';
import { DELETION_PERIOD_HOURS } from './due-date.ts';

// pg-boss skips a scheduled run while no worker is up. Hourly runs with this margin tolerate an outage of a day.
const SAFETY_MARGIN_HOURS = 24;

export const completeDueDeletionsJob: Job = {
  name: 'complete-due-deletions',
  schedule: '10 * * * *',
  queueOptions: { retryLimit: 2, retryDelay: 60, expireInSeconds: 900 },
  async run({ database, clock }) {
    const latestRequestedAt = subHours(clock.now(), DELETION_PERIOD_HOURS - SAFETY_MARGIN_HOURS);
    const dueUsers = await withSystemTransaction(database, (tx) =>
      tx
        .select({ id: users.id, orgId: users.orgId })
        .from(users)
        .where(and(isDeletionPending, lte(users.deletionRequestedAt, latestRequestedAt))),
    );
    for (const { id, orgId } of dueUsers) {
      await withSystemTransaction(database, (tx) =>
        completeDeletionRequest({ tx, clock, user: { id: null, orgId } }, id),
      );
    }
  },
};
