import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { withUserTransaction } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { assertRouteAccess, type Principal } from './authorization.ts';
import { NotFoundError } from './errors.ts';
import { readRouteInput } from './request-input.ts';
import type { Route } from './route.ts';

export const API_BASE_PATH = '/api/v1';

type Authenticator = (dependencies: AppDependencies, authorizationHeader: string | undefined) => Promise<Principal>;

export function createApiRouter(
  dependencies: AppDependencies,
  routes: Route[],
  authenticateRequest: Authenticator,
): Router {
  async function runHandler(route: Route, request: Request, response: Response): Promise<unknown> {
    if (route.isPublic) {
      return route.handler(dependencies, await readRouteInput(route, request, response));
    }
    // Authentication precedes reading the body, so an anonymous caller cannot make the server buffer an upload.
    const principal = await authenticateRequest(dependencies, request.get('Authorization'));
    assertRouteAccess(route, principal);
    await route.consumeRateLimit?.(dependencies, principal.user.id);
    const input = await readRouteInput(route, request, response);

    const { user } = principal;
    return withUserTransaction(dependencies.database, user, (tx) =>
      route.handler({ ...dependencies, tx, user }, input),
    );
  }

  async function sendResult(route: Route, result: unknown, response: Response): Promise<void> {
    if (route.response instanceof z.ZodType) {
      // Parsing removes every property that the schema does not declare.
      response.json(route.response.parse(result));
    } else if (typeof result === 'function') {
      await result(response, dependencies);
    } else {
      response.status(204).end();
    }
  }

  const router = Router();
  router.use((_request, response, next) => {
    // Clients use the version header to tell the API's responses from a captive portal's or a proxy's.
    response.set({ 'Roomtrue-Api-Version': '1', 'Cache-Control': 'no-store' });
    next();
  });
  for (const route of routes) {
    router[route.method](route.path.replaceAll(/\{(\w+)\}/g, ':$1'), async (request, response) => {
      await sendResult(route, await runHandler(route, request, response), response);
    });
  }
  router.use((request) => {
    throw new NotFoundError('route', `${request.method} ${request.path}`);
  });
  return router;
}
