import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { inspectionParamsSchema } from '../inspections/schemas.ts';
import { getReport } from './get-report.ts';
import { createReportShare, listReportShares, revokeReportShare } from './report-shares.ts';
import { createdReportShareSchema, reportQuerySchema, reportShareInputSchema, reportShareSchema } from './schemas.ts';

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: 'getReport',
    tag: 'reports',
    summary: 'Get the report of a submitted inspection as printable HTML with inlined photos',
    method: 'get',
    path: '/inspections/{inspectionId}/report',
    minimumRole: 'manager',
    params: inspectionParamsSchema,
    query: reportQuerySchema,
    response: z.object({ html: z.string() }),
    handler: (context, { params, query }) => getReport(context, { ...params, ...query }),
  }),
  defineRoute({
    operationId: 'createReportShare',
    tag: 'reports',
    summary: 'Create a public link to the report, valid for 7 days',
    method: 'post',
    path: '/inspections/{inspectionId}/report-shares',
    minimumRole: 'manager',
    params: inspectionParamsSchema,
    body: reportShareInputSchema,
    response: createdReportShareSchema,
    handler: (context, { params, body }) => createReportShare(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'listReportShares',
    tag: 'reports',
    summary: "List the report's links that are neither expired nor revoked",
    method: 'get',
    path: '/inspections/{inspectionId}/report-shares',
    minimumRole: 'manager',
    params: inspectionParamsSchema,
    response: z.object({ items: z.array(reportShareSchema) }),
    handler: async (context, { params }) => ({ items: await listReportShares(context, params.inspectionId) }),
  }),
  defineRoute({
    operationId: 'revokeReportShare',
    tag: 'reports',
    summary: 'Revoke a link',
    method: 'delete',
    path: '/report-shares/{reportShareId}',
    minimumRole: 'manager',
    allowsCanceledSubscription: true,
    params: z.object({ reportShareId: idSchema }),
    handler: (context, { params }) => revokeReportShare(context, params.reportShareId),
  }),
];
