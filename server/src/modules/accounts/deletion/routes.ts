import { createPageSchema, pageQuerySchema } from '../../../http/pagination.ts';
import { defineRoute, type Route } from '../../../http/route.ts';
import { currentUserSchema, userParamsSchema } from '../users/schemas.ts';
import { completeDeletionRequest } from './complete-deletion.ts';
import { listDeletionRequests, requestDataDeletion } from './deletion-requests.ts';
import { deletionRequestSchema, newDeletionRequestSchema } from './schemas.ts';

export const deletionRoutes: Route[] = [
  defineRoute({
    operationId: 'requestDataDeletion',
    tag: 'users',
    summary: "Request the deletion of the caller's personal data",
    method: 'post',
    path: '/me/deletion-request',
    minimumRole: 'reporter',
    allowsCanceledSubscription: true,
    body: newDeletionRequestSchema,
    response: currentUserSchema,
    handler: (context, { body }) => requestDataDeletion(context, body.successorId),
  }),
  defineRoute({
    operationId: 'listDeletionRequests',
    tag: 'users',
    summary: 'List pending deletion requests, oldest first',
    method: 'get',
    path: '/deletion-requests',
    minimumRole: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(deletionRequestSchema),
    handler: (context, { query }) => listDeletionRequests(context, query),
  }),
  defineRoute({
    operationId: 'completeDeletionRequest',
    tag: 'users',
    summary: "Delete a requester's personal data now",
    method: 'post',
    path: '/deletion-requests/{userId}/completion',
    minimumRole: 'admin',
    allowsCanceledSubscription: true,
    params: userParamsSchema,
    handler: (context, { params }) => completeDeletionRequest(context, params.userId),
  }),
];
