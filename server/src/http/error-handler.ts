import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { ERROR_CODES } from './error-codes.ts';
import { HttpError, RateLimitError, ValidationError } from './errors.ts';

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(ERROR_CODES).meta({ id: 'ErrorCode' }),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details. `code` is stable.' });

/** Express and its middleware attach a 4xx `status` to errors that the request caused. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function convertToHttpError(error: unknown, request: Request): HttpError {
  if (error instanceof HttpError) return error;

  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError) {
    const code = clientError.status === 413 ? 'request_too_large' : 'invalid_request';
    return new HttpError(clientError.status, code, clientError.message);
  }

  request.log.error({ err: error }, 'request failed');
  return new HttpError(500, 'internal_error', 'the server log has the cause under the X-Request-Id of this response');
}

export function handleError(error: unknown, request: Request, response: Response, _next: NextFunction): void {
  const httpError = convertToHttpError(error, request);
  if (response.headersSent) {
    response.destroy();
    return;
  }

  const problem: z.infer<typeof problemSchema> = {
    title: STATUS_CODES[httpError.status] ?? 'Error',
    status: httpError.status,
    code: httpError.code,
    detail: httpError.message,
    errors: httpError instanceof ValidationError ? httpError.fieldErrors : undefined,
  };
  if (httpError instanceof RateLimitError) {
    response.set('Retry-After', String(httpError.retryAfterSeconds));
  }
  response.status(httpError.status).type('application/problem+json').json(problem);
}
