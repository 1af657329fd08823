import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute, type Route } from '../../../http/route.ts';
import { inspectionSummarySchema } from '../schemas.ts';
import { exportInspections } from './export-inspections.ts';
import { getOverview } from './get-overview.ts';
import { listInspections } from './list-inspections.ts';
import { historyFilterSchema, historyQuerySchema, overviewQuerySchema, overviewSchema } from './schemas.ts';

export const historyRoutes: Route[] = [
  defineRoute({
    operationId: 'listInspections',
    tag: 'history',
    summary: 'Search the work history, newest first; a Reporter gets their own',
    method: 'get',
    path: '/inspections',
    minimumRole: 'reporter',
    query: historyQuerySchema,
    response: createPageSchema(inspectionSummarySchema),
    handler: (context, { query }) => listInspections(context, query),
  }),
  defineRoute({
    operationId: 'exportInspections',
    tag: 'history',
    summary: 'Download the work history as CSV',
    method: 'get',
    path: '/inspection-export',
    minimumRole: 'admin',
    query: historyFilterSchema,
    response: { mediaType: 'text/csv' },
    handler: (context, { query }) => exportInspections(context, query),
  }),
  defineRoute({
    operationId: 'getOverview',
    tag: 'history',
    summary: "Get the organization's inspection statistics for a date range",
    method: 'get',
    path: '/overview',
    minimumRole: 'admin',
    query: overviewQuerySchema,
    response: overviewSchema,
    handler: (context, { query }) => getOverview(context, query),
  }),
];
