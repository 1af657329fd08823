import type { Schemas } from './api-client';

/** `foreign_response` is an answer from something other than the API, such as a captive portal or a proxy. */
type ConnectionFailure = 'network' | 'timeout' | 'foreign_response';

export type ProblemCode = Schemas['Problem']['code'];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ConnectionFailure | 'aborted' | 'problem';
  /** Set, with `status` and `code`, only if the API itself refused the request. */
  readonly problem: Schemas['Problem'] | undefined;
  readonly status: number | undefined;
  readonly code: ProblemCode | undefined;

  constructor(cause: ConnectionFailure | 'aborted' | Schemas['Problem']) {
    const isProblem = typeof cause === 'object';
    // The message omits `detail`, which can quote user input, because messages reach crash reports.
    super(`API request failed: ${isProblem ? `status=${cause.status} code=${cause.code}` : cause}`);
    this.kind = isProblem ? 'problem' : cause;
    this.problem = isProblem ? cause : undefined;
    this.status = this.problem?.status;
    this.code = this.problem?.code;
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'problem' && error.kind !== 'aborted';
}

/** The API answers 403 for a wrong role, and 404 for a record outside the user's organization or scope. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function hasProblemCode(error: unknown, ...codes: ProblemCode[]): boolean {
  return error instanceof ApiError && error.code !== undefined && codes.includes(error.code);
}
