import { definePublicRoute, type Route } from '../../../http/route.ts';
import { getClientNetwork } from './client-network.ts';
import {
  clearRefreshTokenCookie,
  CONSOLE_AUTH_PATH,
  moveRefreshTokenToCookie,
  readRefreshTokenCookie,
} from './console-cookie.ts';
import { consoleSessionSchema, credentialsSchema, refreshTokenBodySchema, sessionSchema } from './schemas.ts';
import { refreshSession, signOut } from './sessions.ts';
import { signIn } from './sign-in.ts';

export const sessionRoutes: Route[] = [
  definePublicRoute({
    operationId: 'signIn',
    tag: 'auth',
    summary: 'Start an app session',
    method: 'post',
    path: '/auth/sign-in',
    body: credentialsSchema,
    response: sessionSchema,
    handler: (dependencies, { body, request }) =>
      signIn(dependencies, { ...body, client: 'app', network: getClientNetwork(request) }),
  }),
  definePublicRoute({
    operationId: 'refreshSession',
    tag: 'auth',
    summary: 'Exchange a refresh token for new tokens',
    method: 'post',
    path: '/auth/refresh',
    body: refreshTokenBodySchema,
    response: sessionSchema,
    handler: (dependencies, { body }) => refreshSession(dependencies, body.refreshToken, 'app'),
  }),
  definePublicRoute({
    operationId: 'signOut',
    tag: 'auth',
    summary: 'Revoke the session of a refresh token',
    method: 'post',
    path: '/auth/sign-out',
    body: refreshTokenBodySchema,
    handler: (dependencies, { body }) => signOut(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'signInToConsole',
    tag: 'auth',
    summary: "Start an administrator's console session, with its refresh token in an HttpOnly cookie",
    method: 'post',
    path: `${CONSOLE_AUTH_PATH}/sign-in`,
    body: credentialsSchema,
    response: consoleSessionSchema,
    async handler(dependencies, { body, request, response }) {
      const session = await signIn(dependencies, { ...body, client: 'console', network: getClientNetwork(request) });
      return moveRefreshTokenToCookie(dependencies.settings, response, session);
    },
  }),
  definePublicRoute({
    operationId: 'refreshConsoleSession',
    tag: 'auth',
    summary: 'Exchange the refresh token cookie for a new cookie and an access token',
    method: 'post',
    path: `${CONSOLE_AUTH_PATH}/refresh`,
    response: consoleSessionSchema,
    async handler(dependencies, { request, response }) {
      const session = await refreshSession(dependencies, readRefreshTokenCookie(request), 'console');
      return moveRefreshTokenToCookie(dependencies.settings, response, session);
    },
  }),
  definePublicRoute({
    operationId: 'signOutOfConsole',
    tag: 'auth',
    summary: 'Revoke the session of the refresh token cookie',
    method: 'post',
    path: `${CONSOLE_AUTH_PATH}/sign-out`,
    async handler(dependencies, { request, response }) {
      await signOut(dependencies, readRefreshTokenCookie(request));
      clearRefreshTokenCookie(dependencies.settings, response);
    },
  }),
];
