import type { Job } from '../../jobs/job.ts';
import { copyListingJob } from './copy-listing-job.ts';

export const listingJobs: Job[] = [copyListingJob];
