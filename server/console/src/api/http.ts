import createClient from 'openapi-fetch';
import { ConnectionError, ProblemError } from './errors.ts';
import type { paths } from './schema.generated.ts';
import type { Schemas } from './types.ts';

export const API_BASE_URL = '/api/v1';

export async function sendRequest(request: Request): Promise<Response> {
  const response = await fetch(request).catch((cause: unknown) => {
    throw new ConnectionError(`request to url=${request.url} failed`, { cause });
  });
  if (!response.headers.has('Roomtrue-Api-Version')) {
    throw new ConnectionError(`response with status=${response.status} did not come from the API`);
  }
  return response;
}

/** For the operations that need no access token. */
export const publicApi = createClient<paths>({ baseUrl: API_BASE_URL, fetch: sendRequest });

/** Returns the body of a successful call, and throws a ProblemError for any other. */
export async function readBody<Result extends { data?: unknown; error?: Schemas['Problem'] }>(
  call: Promise<Result>,
): Promise<Required<Result>['data']> {
  const { data, error } = await call;
  if (error) throw new ProblemError(error);
  return data;
}
