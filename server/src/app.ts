import cookieParser from 'cookie-parser';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppDependencies } from './dependencies.ts';
import { API_BASE_PATH, createApiRouter } from './http/api-router.ts';
import { createConsoleRouter } from './http/console-router.ts';
import { handleError } from './http/error-handler.ts';
import { createHealthRouter } from './http/health-router.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { requireHttps } from './http/require-https.ts';
import { authenticateRequest } from './modules/accounts/authentication.ts';
import { allRoutes } from './modules/index.ts';
import { createPublicReportRouter } from './modules/reports/public-router.ts';

export function createApp(dependencies: AppDependencies): Express {
  const { logger, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', false);

  // Probes come straight from an orchestrator, over plain HTTP and too often to log.
  app.use(createHealthRouter(dependencies));
  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      strictTransportSecurity: settings.requiresHttps,
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: settings.requiresHttps ? [] : null } },
    }),
  );
  if (settings.requiresHttps) app.use(requireHttps);

  app.use(API_BASE_PATH, cookieParser(), createApiRouter(dependencies, allRoutes, authenticateRequest));
  app.use(createPublicReportRouter(dependencies));
  app.use(createConsoleRouter());
  app.use(handleError);
  return app;
}
