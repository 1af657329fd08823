import { inArray } from 'drizzle-orm';
import { withSystemTransaction } from '../../../db/database.ts';
import { users } from '../../../db/schema/index.ts';
import type { Job } from '../../../jobs/job.ts';
import { getDeletionRequestsUrl } from '../console-urls.ts';
import { MAIL_TEXTS } from '../mail-texts.ts';
import { getDeletionDueAt } from './due-date.ts';

/** The payload holds only ids, so that a queued or archived job retains no personal data. */
export const sendDeletionNoticeJob: Job<{ administratorId: string; requesterId: string }> = {
  name: 'send-deletion-notice',
  queueOptions: { retryLimit: 12, retryDelay: 30, retryBackoff: true, expireInSeconds: 90 },
  async run({ database, mailer, settings }, { administratorId, requesterId }) {
    const rows = await withSystemTransaction(database, (tx) =>
      tx
        .select()
        .from(users)
        .where(inArray(users.id, [administratorId, requesterId])),
    );
    const administrator = rows.find(({ id }) => id === administratorId);
    const requester = rows.find(({ id }) => id === requesterId);
    if (!administrator?.email || !requester?.deletionRequestedAt || requester.deletedAt) return;

    const dateFormat = new Intl.DateTimeFormat(administrator.locale, { dateStyle: 'long', timeZone: 'UTC' });
    const content = MAIL_TEXTS[administrator.locale].formatDeletionNotice({
      displayName: requester.displayName,
      dueDate: dateFormat.format(getDeletionDueAt(requester.deletionRequestedAt)),
      consoleUrl: getDeletionRequestsUrl(settings.publicUrl),
    });
    await mailer.sendMail({ to: administrator.email, ...content });
  },
};
