import { definePublicRoute, defineRoute, type Route } from '../../../http/route.ts';
import { verifyAuthorizationHeader } from '../access-tokens.ts';
import { currentUserSchema } from '../users/schemas.ts';
import { changePassword } from './change-password.ts';
import { getClientNetwork } from './client-network.ts';
import { consumeRateLimit } from './rate-limits.ts';
import { requestPasswordReset, resetPassword } from './reset-password.ts';
import { passwordChangeSchema, passwordResetRequestSchema, passwordResetSchema } from './schemas.ts';

export const passwordRoutes: Route[] = [
  defineRoute({
    operationId: 'changePassword',
    tag: 'auth',
    summary: "Change the caller's password and revoke their other sessions",
    method: 'post',
    path: '/auth/password-change',
    minimumRole: 'reporter',
    allowsTemporaryPassword: true,
    allowsCanceledSubscription: true,
    consumeRateLimit: (dependencies, userId) => consumeRateLimit(dependencies, 'passwordChangePerUser', [userId]),
    body: passwordChangeSchema,
    response: currentUserSchema,
    async handler(context, { body, request }) {
      const claims = await verifyAuthorizationHeader(context, request.get('Authorization'));
      return changePassword(context, claims.sid, body);
    },
  }),
  definePublicRoute({
    operationId: 'requestPasswordReset',
    tag: 'auth',
    summary: 'Mail a reset code. The response is the same for an unknown email',
    method: 'post',
    path: '/auth/password-reset-request',
    body: passwordResetRequestSchema,
    handler: (dependencies, { body, request }) =>
      requestPasswordReset(dependencies, body.email, getClientNetwork(request)),
  }),
  definePublicRoute({
    operationId: 'resetPassword',
    tag: 'auth',
    summary: "Set a password with a reset code and revoke the user's sessions",
    method: 'post',
    path: '/auth/password-reset',
    body: passwordResetSchema,
    handler: (dependencies, { body, request }) => resetPassword(dependencies, body, getClientNetwork(request)),
  }),
];
