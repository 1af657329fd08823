import { defineRoute, type Route } from '../../http/route.ts';
import { listingParamsSchema } from '../listings/schemas.ts';
import { captureRoutes } from './capture/routes.ts';
import { deleteListing } from './delete-listing.ts';
import { getInspection } from './detail/get-inspection.ts';
import { inspectionSchema } from './detail/schemas.ts';
import { historyRoutes } from './history/routes.ts';
import { retakeRoutes } from './retakes/routes.ts';
import { reviewRoutes } from './review/routes.ts';
import { inspectionParamsSchema } from './schemas.ts';

export const inspectionRoutes: Route[] = [
  defineRoute({
    operationId: 'deleteListing',
    tag: 'listings',
    summary: 'Delete a listing and cancel its open retakes; its history stays',
    method: 'delete',
    path: '/listings/{listingId}',
    minimumRole: 'manager',
    params: listingParamsSchema,
    handler: (context, { params }) => deleteListing(context, params.listingId),
  }),
  defineRoute({
    operationId: 'getInspection',
    tag: 'inspections',
    summary: 'Get an inspection with its photos, findings and the actions that the caller may take',
    method: 'get',
    path: '/inspections/{inspectionId}',
    minimumRole: 'reporter',
    params: inspectionParamsSchema,
    response: inspectionSchema,
    handler: (context, { params }) => getInspection(context, params.inspectionId),
  }),
  ...captureRoutes,
  ...reviewRoutes,
  ...retakeRoutes,
  ...historyRoutes,
];
