export type { ApiClient, ApiRequest, ApiResponse, OperationId, RequestOptions, Schemas } from './api-client';
export { ApiError, hasProblemCode, isAccessError, isConnectionError, type ProblemCode } from './api-error';
export { getErrorMessage, getProblemMessage } from './error-message';
export { LIMITS } from './limits.generated';
export { useApiMutation, useApiPages, useApiQuery } from './query-hooks';
export { QueryProvider } from './query-provider';
