import type { Job } from '../../jobs/job.ts';
import { removeExpiredTokensJob } from './auth/remove-expired-tokens-job.ts';
import { sendResetCodeJob } from './auth/send-reset-code-job.ts';
import { completeDueDeletionsJob } from './deletion/complete-due-deletions-job.ts';
import { sendDeletionNoticeJob } from './deletion/send-deletion-notice-job.ts';

export const accountJobs: Job[] = [
  sendResetCodeJob,
  sendDeletionNoticeJob,
  completeDueDeletionsJob,
  removeExpiredTokensJob,
];
