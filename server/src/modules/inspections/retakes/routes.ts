import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.ts';
import { defineRoute, type Route } from '../../../http/route.ts';
import { idSchema, personSchema } from '../../../http/schemas.ts';
import { inspectionParamsSchema, roomCheckParamsSchema } from '../schemas.ts';
import { cancelRetake, reassignRetake, requestRetake } from './change-retakes.ts';
import { listRetakeAssignees } from './list-assignees.ts';
import { getRetakeRequest, listRetakeRequests } from './read-retakes.ts';
import { assigneeQuerySchema, requestRetakeSchema, retakeParamsSchema, retakeRequestSchema } from './schemas.ts';

export const retakeRoutes: Route[] = [
  defineRoute({
    operationId: 'requestRetake',
    tag: 'retakes',
    summary: 'Request new photos of a room',
    method: 'post',
    path: '/inspections/{inspectionId}/room-checks/{roomCheckId}/retake-requests',
    minimumRole: 'manager',
    params: roomCheckParamsSchema,
    body: requestRetakeSchema,
    response: z.object({ id: idSchema }),
    handler: (context, { params, body }) => requestRetake(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'listRetakeAssignees',
    tag: 'retakes',
    summary: 'List the users to whom a retake of this inspection can be assigned',
    method: 'get',
    path: '/inspections/{inspectionId}/assignees',
    minimumRole: 'manager',
    params: inspectionParamsSchema,
    query: assigneeQuerySchema,
    response: createPageSchema(personSchema),
    handler: (context, { params, query }) => listRetakeAssignees(context, params.inspectionId, query),
  }),
  defineRoute({
    operationId: 'listRetakeRequests',
    tag: 'retakes',
    summary: "List the caller's open retake requests, newest first",
    method: 'get',
    path: '/retake-requests',
    minimumRole: 'reporter',
    query: pageQuerySchema,
    response: createPageSchema(retakeRequestSchema),
    handler: (context, { query }) => listRetakeRequests(context, query),
  }),
  defineRoute({
    operationId: 'getRetakeRequest',
    tag: 'retakes',
    summary: 'Get a retake request in any status',
    method: 'get',
    path: '/retake-requests/{retakeRequestId}',
    minimumRole: 'reporter',
    params: retakeParamsSchema,
    response: retakeRequestSchema,
    handler: (context, { params }) => getRetakeRequest(context, params.retakeRequestId),
  }),
  defineRoute({
    operationId: 'cancelRetake',
    tag: 'retakes',
    summary: 'Cancel an open retake request',
    method: 'post',
    path: '/retake-requests/{retakeRequestId}/cancellation',
    minimumRole: 'manager',
    params: retakeParamsSchema,
    handler: (context, { params }) => cancelRetake(context, params.retakeRequestId),
  }),
  defineRoute({
    operationId: 'reassignRetake',
    tag: 'retakes',
    summary: 'Replace an open retake request with one for another user',
    method: 'post',
    path: '/retake-requests/{retakeRequestId}/reassignment',
    minimumRole: 'manager',
    params: retakeParamsSchema,
    body: z.object({ assigneeId: idSchema }),
    response: z.object({ id: idSchema }),
    handler: (context, { params, body }) => reassignRetake(context, params.retakeRequestId, body.assigneeId),
  }),
];
