import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';
import { accountJobs } from './accounts/jobs.ts';
import { accountRoutes } from './accounts/routes.ts';
import { auditRoutes } from './audit/routes.ts';
import { inspectionJobs } from './inspections/jobs.ts';
import { inspectionRoutes } from './inspections/routes.ts';
import { listingJobs } from './listings/jobs.ts';
import { listingRoutes } from './listings/routes.ts';
import { mediaJobs } from './media/jobs.ts';
import { mediaRoutes } from './media/routes.ts';
import { notificationJobs } from './notifications/jobs.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { reportRoutes } from './reports/routes.ts';

export const allRoutes: Route[] = [
  ...accountRoutes,
  ...listingRoutes,
  ...inspectionRoutes,
  ...reportRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...auditRoutes,
];

export const allJobs: Job[] = [...inspectionJobs, ...listingJobs, ...accountJobs, ...notificationJobs, ...mediaJobs];
