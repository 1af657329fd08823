import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute, type Route } from '../../../http/route.ts';
import {
  inspectionParamsSchema,
  inspectionSummarySchema,
  revisionInputSchema,
  roomCheckParamsSchema,
} from '../schemas.ts';
import { acceptRoomCheck } from './accept-room-check.ts';
import { approveInspection, approveInspections } from './approve-inspections.ts';
import { promoteCheckPhotos } from './promote-check-photos.ts';
import { getReviewQueueCounts, listPassedInspections, listReviewQueue } from './review-queue.ts';
import {
  acceptRoomCheckSchema,
  approveInspectionsSchema,
  batchApprovalResultSchema,
  promoteCheckPhotosSchema,
  reviewQueueCountsSchema,
  reviewQueueQuerySchema,
} from './schemas.ts';

export const reviewRoutes: Route[] = [
  defineRoute({
    operationId: 'acceptRoomCheck',
    tag: 'review',
    summary: 'Accept a room that is flagged or whose comparison failed',
    method: 'post',
    path: '/inspections/{inspectionId}/room-checks/{roomCheckId}/acceptance',
    minimumRole: 'manager',
    params: roomCheckParamsSchema,
    body: acceptRoomCheckSchema,
    handler: (context, { params, body }) => acceptRoomCheck(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'approveInspection',
    tag: 'review',
    summary: 'Approve an inspection whose rooms are all passed or accepted',
    method: 'post',
    path: '/inspections/{inspectionId}/approval',
    minimumRole: 'manager',
    params: inspectionParamsSchema,
    body: revisionInputSchema,
    handler: (context, { params, body }) => approveInspection(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'promoteCheckPhotos',
    tag: 'review',
    summary: "Replace a listing's references with photos of an approved inspection",
    method: 'post',
    path: '/inspections/{inspectionId}/promotion',
    minimumRole: 'manager',
    params: inspectionParamsSchema,
    body: promoteCheckPhotosSchema,
    handler: (context, { params, body }) => promoteCheckPhotos(context, params.inspectionId, body.photoIds),
  }),
  defineRoute({
    operationId: 'listReviewQueue',
    tag: 'review',
    summary: 'List the inspections of one review category, oldest first',
    method: 'get',
    path: '/review-queue',
    minimumRole: 'manager',
    query: reviewQueueQuerySchema,
    response: createPageSchema(inspectionSummarySchema),
    handler: (context, { query }) => listReviewQueue(context, query),
  }),
  defineRoute({
    operationId: 'getReviewQueueCounts',
    tag: 'review',
    summary: 'Count the inspections in each review category',
    method: 'get',
    path: '/review-queue/counts',
    minimumRole: 'manager',
    response: reviewQueueCountsSchema,
    handler: getReviewQueueCounts,
  }),
  defineRoute({
    operationId: 'listPassedInspections',
    tag: 'review',
    summary: 'Get the approveInspections body for the oldest 1,000 inspections in all_passed',
    method: 'get',
    path: '/review-queue/passed',
    minimumRole: 'manager',
    response: approveInspectionsSchema,
    handler: listPassedInspections,
  }),
  defineRoute({
    operationId: 'approveInspections',
    tag: 'review',
    summary: 'Approve several passed inspections, and report those that changed',
    method: 'post',
    path: '/review-queue/approvals',
    minimumRole: 'manager',
    body: approveInspectionsSchema,
    response: batchApprovalResultSchema,
    handler: (context, { body }) => approveInspections(context, body.approvals),
  }),
];
