import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { CookieOptions, Request, Response } from 'express';
import type { Settings } from '../../../dependencies.ts';
import { API_BASE_PATH } from '../../../http/api-router.ts';
import { secretTokenSchema } from '../fields.ts';
import type { ConsoleSession, Session } from './schemas.ts';
import { REFRESH_TOKEN_LIFETIME_HOURS } from './sessions.ts';

export const CONSOLE_AUTH_PATH = '/auth/console';

const COOKIE_NAME = 'roomtrue_refresh_token';

function getCookieOptions({ requiresHttps }: Settings): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: requiresHttps, path: `${API_BASE_PATH}${CONSOLE_AUTH_PATH}` };
}

/** Returns `session` without its refresh token, which scripts in the page must not be able to read. */
export function moveRefreshTokenToCookie(settings: Settings, response: Response, session: Session): ConsoleSession {
  const { refreshToken, ...consoleSession } = session;
  const maxAge = hoursToMilliseconds(REFRESH_TOKEN_LIFETIME_HOURS.console);
  response.cookie(COOKIE_NAME, refreshToken, { ...getCookieOptions(settings), maxAge });
  return consoleSession;
}

/** Returns an empty string, which matches no token, if the cookie is missing or malformed. */
export function readRefreshTokenCookie(request: Request): string {
  return secretTokenSchema.catch('').parse(request.cookies[COOKIE_NAME]);
}

export function clearRefreshTokenCookie(settings: Settings, response: Response): void {
  response.clearCookie(COOKIE_NAME, getCookieOptions(settings));
}
