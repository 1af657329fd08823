import { OPERATIONS } from './operations.generated';
import type { components, operations } from './schema.generated';

export type Schemas = components['schemas'];
export type OperationId = keyof operations;

type RequestBody<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content[keyof Content] }
  : { body?: never };

type ResponseBody<Responses> = Responses extends { 200: { content: infer Content } }
  ? Content extends { 'application/json': infer Json }
    ? Json
    : ArrayBuffer
  : void;

export type ApiRequest<Id extends OperationId> = Pick<operations[Id]['parameters'], 'path' | 'query'> &
  RequestBody<operations[Id]>;

export type ApiResponse<Id extends OperationId> = ResponseBody<operations[Id]['responses']>;

export interface RequestOptions {
  signal?: AbortSignal;
  /** 0 disables the timeout. On Android it covers the whole request, upload included. */
  timeoutMs?: number;
  onUploadProgress?: (fraction: number) => void;
}

/** One method per operationId in openapi.json. Every method rejects with an `ApiError`. */
export type ApiClient = {
  [Id in OperationId]: (request: ApiRequest<Id>, options?: RequestOptions) => Promise<ApiResponse<Id>>;
};

export interface TransportRequest extends RequestOptions {
  operationId: OperationId;
  path?: Record<string, string>;
  query?: object;
  body?: object;
  accessToken?: string;
}

/** Sends one request and resolves with the response body. */
export type Transport = (request: TransportRequest) => Promise<unknown>;

export function createApiClient(transport: Transport): ApiClient {
  // Object.keys and Object.fromEntries lose the key types. The bodies are not validated again here, because the
  // types and the server's responses come from the same schemas.
  const operationIds = Object.keys(OPERATIONS) as OperationId[];
  const methods = operationIds.map((operationId) => [
    operationId,
    (request: object, options?: RequestOptions) => transport({ operationId, ...request, ...options }),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}

export function getOperationPath(operationId: OperationId, parameters: Record<string, string> = {}): string {
  return Object.entries(parameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(value)),
    OPERATIONS[operationId].path,
  );
}
