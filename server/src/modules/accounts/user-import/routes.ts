import { defineRoute, type Route } from '../../../http/route.ts';
import { importUsers, previewUserImport } from './import-users.ts';
import { importBodySchema, importPreviewSchema, importResultSchema } from './schemas.ts';

export const userImportRoutes: Route[] = [
  defineRoute({
    operationId: 'previewUserImport',
    tag: 'users',
    summary: 'Parse a CSV of people and report the errors of each row, without creating anyone',
    method: 'post',
    path: '/user-import/preview',
    minimumRole: 'admin',
    allowsCanceledSubscription: true,
    body: importBodySchema,
    response: importPreviewSchema,
    handler: (context, { body }) => previewUserImport(context, body.csv),
  }),
  defineRoute({
    operationId: 'importUsers',
    tag: 'users',
    summary: 'Create every person of a CSV with a temporary password, or nobody if a row has an error',
    method: 'post',
    path: '/user-import',
    minimumRole: 'admin',
    allowsCanceledSubscription: true,
    body: importBodySchema,
    response: importResultSchema,
    handler: (context, { body }) => importUsers(context, body.csv),
  }),
];
