import type { Job } from '../../jobs/job.ts';
import { notifyUsersJob } from './notify-users-job.ts';
import { sendPushJob } from './send-push-job.ts';

export const notificationJobs: Job[] = [notifyUsersJob, sendPushJob];
