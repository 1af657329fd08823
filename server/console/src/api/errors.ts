import type { Schemas } from './types.ts';

/** The API answered with a problem document. */
export class ProblemError extends Error {
  readonly code: Schemas['ErrorCode'];
  readonly status: number;

  constructor({ code, status, detail }: Schemas['Problem']) {
    super(detail);
    this.code = code;
    this.status = status;
  }
}

/** The request failed, or something other than the API answered it, such as a proxy. */
export class ConnectionError extends Error {}

export function getErrorCode(error: unknown): Schemas['ErrorCode'] | undefined {
  return error instanceof ProblemError ? error.code : undefined;
}
