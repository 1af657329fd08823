import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { listAuditEvents } from './list-audit-events.ts';
import { auditEventQuerySchema, auditEventSchema } from './schemas.ts';

export const auditRoutes: Route[] = [
  defineRoute({
    operationId: 'listAuditEvents',
    tag: 'audit',
    summary: 'List account, access and sharing changes, newest first',
    method: 'get',
    path: '/audit-events',
    minimumRole: 'admin',
    query: auditEventQuerySchema,
    response: createPageSchema(auditEventSchema),
    handler: (context, { query }) => listAuditEvents(context, query),
  }),
];
