import type { Route } from '../../http/route.ts';
import { passwordRoutes } from './auth/password-routes.ts';
import { sessionRoutes } from './auth/session-routes.ts';
import { deletionRoutes } from './deletion/routes.ts';
import { organizationRoutes } from './organizations/routes.ts';
import { userImportRoutes } from './user-import/routes.ts';
import { userRoutes } from './users/routes.ts';

export const accountRoutes: Route[] = [
  ...sessionRoutes,
  ...passwordRoutes,
  ...userRoutes,
  ...userImportRoutes,
  ...deletionRoutes,
  ...organizationRoutes,
];
