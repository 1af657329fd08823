import type { Page, Route } from 'playwright-core';
import type { ApiResponse, OperationId } from '@/lib/api/api-client';
import { OPERATIONS } from '@/lib/api/operations.generated';

const API_HEADERS = {
  'Roomtrue-Api-Version': '1',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'Roomtrue-Api-Version',
};

/** Each applies to every later request of the page for that operation. */
export interface ApiStubs {
  /** Responds without reaching the server, so that a write changes no data. */
  stubResponse<Id extends OperationId>(operationId: Id, body: ApiResponse<Id>): Promise<void>;
  /** Changes the server's real response. */
  editResponse<Id extends OperationId>(
    operationId: Id,
    editBody: (body: ApiResponse<Id>) => ApiResponse<Id>,
  ): Promise<void>;
  failOperation(operationId: OperationId, status?: number, code?: string): Promise<void>;
  /** Never responds. */
  delayOperation(operationId: OperationId): Promise<void>;
  /** Fails every API request as a network error. */
  disconnectApi(): Promise<void>;
}

export function createApiStubs(page: Page, holdRoute: (route: Route) => void): ApiStubs {
  async function interceptOperation(operationId: OperationId, handleRoute: (route: Route) => unknown): Promise<void> {
    const { method, path } = OPERATIONS[operationId];
    const pathPattern = new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
    await page.route(
      (url) => pathPattern.test(url.pathname),
      (route, request) => (request.method().toLowerCase() === method ? handleRoute(route) : route.fallback()),
    );
  }

  return {
    stubResponse: (operationId, json) =>
      interceptOperation(operationId, (route) => route.fulfill({ headers: API_HEADERS, json })),
    editResponse: (operationId, editBody) =>
      interceptOperation(operationId, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: editBody(await response.json()) });
      }),
    failOperation: (operationId, status = 500, code = 'internal_error') =>
      interceptOperation(operationId, (route) =>
        route.fulfill({ status, headers: API_HEADERS, json: { status, code } }),
      ),
    delayOperation: (operationId) => interceptOperation(operationId, holdRoute),
    async disconnectApi() {
      await page.route('**/api/v1/**', (route) => route.abort('internetdisconnected'));
    },
  };
}
