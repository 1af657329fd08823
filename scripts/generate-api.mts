import { readFile, writeFile } from 'node:fs/promises';
import { URL } from 'node:url';
import openapiTS, { astToString, type OpenAPITSOptions } from 'openapi-typescript';
import ts from 'typescript';
import { z } from 'zod';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const openApiDocument = JSON.parse(await readFile(new URL('../server/openapi.json', import.meta.url), 'utf8'));

const contentSchema = z.object({ content: z.record(z.string(), z.unknown()) });
const operationSchema = z.object({
  operationId: z.string(),
  security: z.array(z.unknown()),
  requestBody: contentSchema.optional(),
  responses: z.object({ 200: contentSchema.optional() }),
});
const documentSchema = z.object({
  servers: z.tuple([z.object({ url: z.string() })]),
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
});

/** React Native sends a file part as `{ uri, name, type }`. */
const APP_OPTIONS: OpenAPITSOptions = {
  inject: 'export interface UploadFile { uri: string; name: string; type: string }',
  transform: (schema) => (schema.format === 'binary' ? ts.factory.createTypeReferenceNode('UploadFile') : undefined),
};

async function generateTypes(options: OpenAPITSOptions = {}): Promise<string> {
  return astToString(await openapiTS(openApiDocument, { defaultNonNullable: false, ...options }));
}

/** Returns the source of the table from which the app's client builds one method per operationId. */
async function generateOperationTable(): Promise<string> {
  const { servers, paths } = documentSchema.parse(openApiDocument);
  const entries = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId, security, requestBody, responses }]) => [
      operationId,
      {
        method,
        path: servers[0].url + path,
        isPublic: security.length === 0,
        isMultipart: requestBody !== undefined && 'multipart/form-data' in requestBody.content,
        isBinaryResponse: responses[200] !== undefined && !('application/json' in responses[200].content),
      },
    ]),
  );
  return `export const OPERATIONS = ${JSON.stringify(Object.fromEntries(entries), null, 2)};\n`;
}

async function writeSource(repositoryPath: string, source: string): Promise<void> {
  await writeFile(new URL(`../${repositoryPath}`, import.meta.url), HEADER + source);
}

await writeSource('src/lib/api/operations.generated.ts', await generateOperationTable());
await writeSource('src/lib/api/schema.generated.ts', await generateTypes(APP_OPTIONS));
await writeSource('server/console/src/api/schema.generated.ts', await generateTypes());
