import axios, { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { getOperationPath, type Transport } from './api-client';
import { ApiError } from './api-error';
import { OPERATIONS } from './operations.generated';

const DEFAULT_TIMEOUT_MS = 15_000;
const API_VERSION_HEADER = 'roomtrue-api-version';

function createFormData(fields: object = {}): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) {
      formData.append(name, value);
    }
  }
  return formData;
}

function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout');
  }
  return new ApiError(isCancel(error) ? 'aborted' : 'network');
}

function readResponseBody({ status, headers, data }: AxiosResponse, isBinaryResponse: boolean): unknown {
  // Hotel Wi-Fi answers every request with its login page, often with status 200.
  if (headers[API_VERSION_HEADER] === undefined) {
    throw new ApiError('foreign_response');
  }
  if (status >= 400) {
    throw new ApiError(isBinaryResponse ? JSON.parse(new TextDecoder().decode(data)) : data);
  }
  return status === 204 ? undefined : data;
}

export function createHttpTransport(apiUrl: string): Transport {
  const http = axios.create({
    baseURL: apiUrl,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return async ({ operationId, path, query, body, accessToken, signal, timeoutMs, onUploadProgress }) => {
    const { method, isMultipart, isBinaryResponse } = OPERATIONS[operationId];
    const response = await http
      .request({
        method,
        url: getOperationPath(operationId, path),
        params: query,
        data: isMultipart ? createFormData(body) : body,
        headers: accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` },
        responseType: isBinaryResponse ? 'arraybuffer' : undefined,
        timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      })
      .catch((error: unknown) => {
        throw convertAxiosError(error);
      });
    return readResponseBody(response, isBinaryResponse);
  };
}
