import { ApiError, type ApiClient, type ProblemCode } from '@/lib/api';
import { createApiClient } from '@/lib/api/api-client';

/** Answers from `handlers`. An operation without a handler stays pending, so its screen stays in the loading state. */
export function createFakeApiClient(handlers: Partial<ApiClient>): ApiClient {
  return { ...createApiClient(() => new Promise(() => undefined)), ...handlers };
}

export function createProblemError(status: number, code: ProblemCode): ApiError {
  return new ApiError({ status, code, title: 'Problem', detail: `fake problem with code=${code}` });
}

export function createNetworkError(): ApiError {
  return new ApiError('network');
}
