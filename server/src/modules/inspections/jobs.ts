import type { Job } from '../../jobs/job.ts';
import { comparePhotoJob } from './compare-photo-job.ts';
import { notifyManagersJob } from './notify-managers-job.ts';

export const inspectionJobs: Job[] = [comparePhotoJob, notifyManagersJob];
