import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { API_BASE_PATH } from './api-router.ts';
import { problemSchema } from './error-handler.ts';
import type { Route } from './route.ts';

function describeSuccess({ response }: Route): ZodOpenApiResponsesObject {
  if (!response) {
    return { 204: { description: 'No content' } };
  }
  if (response instanceof z.ZodType) {
    return { 200: { description: 'OK', content: { 'application/json': { schema: response } } } };
  }
  return { 200: { description: 'OK', content: { [response.mediaType]: { schema: { type: 'string' } } } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const bodyMediaType = route.isMultipart ? 'multipart/form-data' : 'application/json';
  return {
    operationId: route.operationId,
    tags: [route.tag],
    summary: route.summary,
    description: route.isPublic ? undefined : `Minimum role: ${route.minimumRole}.`,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    requestParams: { ...(route.params && { path: route.params }), ...(route.query && { query: route.query }) },
    requestBody: route.body && { required: true, content: { [bodyMediaType]: { schema: route.body } } },
    responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Problem' } },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Roomtrue API', version: '1' },
    servers: [{ url: API_BASE_PATH }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: {
        Problem: { description: 'Error', content: { 'application/problem+json': { schema: problemSchema } } },
      },
    },
  });
}
