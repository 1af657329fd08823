import { definePublicRoute, defineRoute, type Route } from '../../../http/route.ts';
import { moveRefreshTokenToCookie } from '../auth/console-cookie.ts';
import { consoleSessionSchema } from '../auth/schemas.ts';
import { getOrganization, renameOrganization } from './organization.ts';
import {
  newOrganizationSchema,
  organizationSchema,
  organizationUpdateSchema,
  setupTokenBodySchema,
  subscriptionUpdateSchema,
} from './schemas.ts';
import { createOrganization, verifySetupLink } from './setup.ts';
import { updateSubscription } from './subscription.ts';

export const organizationRoutes: Route[] = [
  definePublicRoute({
    operationId: 'verifySetupLink',
    tag: 'organizations',
    summary: 'Check that a set-up link is valid, without using it',
    method: 'post',
    path: '/setup-link/verification',
    body: setupTokenBodySchema,
    handler: (dependencies, { body }) => verifySetupLink(dependencies, body.setupToken),
  }),
  definePublicRoute({
    operationId: 'createOrganization',
    tag: 'organizations',
    summary: 'Use a set-up link to create an organization and its administrator, and start a console session',
    method: 'post',
    path: '/organization',
    body: newOrganizationSchema,
    response: consoleSessionSchema,
    async handler(dependencies, { body, response }) {
      const session = await createOrganization(dependencies, body);
      return moveRefreshTokenToCookie(dependencies.settings, response, session);
    },
  }),
  defineRoute({
    operationId: 'getOrganization',
    tag: 'organizations',
    summary: "Get the caller's organization and its subscription status",
    method: 'get',
    path: '/organization',
    minimumRole: 'reporter',
    response: organizationSchema,
    handler: (context) => getOrganization(context),
  }),
  defineRoute({
    operationId: 'updateOrganization',
    tag: 'organizations',
    summary: 'Rename the organization',
    method: 'patch',
    path: '/organization',
    minimumRole: 'admin',
    allowsCanceledSubscription: true,
    body: organizationUpdateSchema,
    response: organizationSchema,
    handler: (context, { body }) => renameOrganization(context, body.name),
  }),
  defineRoute({
    operationId: 'updateSubscription',
    tag: 'organizations',
    summary: "Cancel the subscription, or undo an administrator's cancellation",
    method: 'post',
    path: '/organization/subscription',
    minimumRole: 'admin',
    allowsCanceledSubscription: true,
    body: subscriptionUpdateSchema,
    response: organizationSchema,
    handler: (context, { body }) => updateSubscription(context, body),
  }),
];
