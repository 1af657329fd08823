import type { NextFunction, Request, Response } from 'express';
import { ForbiddenError } from './errors.ts';

/** Rejects instead of redirecting, so that a misconfigured client fails visibly and stops sending tokens in clear text. */
export function requireHttps(request: Request, _response: Response, next: NextFunction): void {
  if (!request.secure) {
    throw new ForbiddenError('https_required', `protocol=${request.protocol} is not accepted; use https`);
  }
  next();
}
