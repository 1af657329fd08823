import type { ErrorCode } from './error-codes.ts';

/** An error that the API reports as problem details. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, code: ErrorCode, detail: string) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}

interface FieldError {
  path: string;
  message: string;
}

export class ValidationError extends HttpError {
  readonly fieldErrors: FieldError[];

  constructor(fieldErrors: FieldError[]) {
    super(400, 'invalid_request', fieldErrors.map(({ path, message }) => `${path}: ${message}`).join('; '));
    this.fieldErrors = fieldErrors;
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: ErrorCode, detail: string) {
    super(401, code, detail);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: ErrorCode, detail: string) {
    super(403, code, detail);
  }
}

/** Also thrown for a record outside the caller's organization or scope. */
export class NotFoundError extends HttpError {
  constructor(parameterName: string, value: string) {
    super(404, 'not_found', `${parameterName}=${value} was not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: ErrorCode, detail: string) {
    super(409, code, detail);
  }
}

export class UnprocessableError extends HttpError {
  constructor(code: ErrorCode, detail: string) {
    super(422, code, detail);
  }
}

export class RateLimitError extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super(429, 'rate_limited', `rate limit exceeded; retryAfterSeconds=${retryAfterSeconds}`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
