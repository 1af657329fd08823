import type { Job } from '../../jobs/job.ts';
import { deleteUnreferencedMediaJob } from './delete-unreferenced-media-job.ts';

export const mediaJobs: Job[] = [deleteUnreferencedMediaJob];
