import { readFile, writeFile } from 'node:fs/promises';
import { URL } from 'node:url';
import openapiTS, { astToString, type OpenAPITSOptions } from 'openapi-typescript';
import ts from 'typescript';
import { z } from 'zod';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const openApiDocument = JSON.parse(await readFile(new URL('../server/openapi.json', import.meta.url), 'utf8'));

const limitsSchema = z.object({ minLength: z.int(), maxLength: z.int(), maxItems: z.int() }).partial();
// A nullable field has its limits in the first member of `anyOf`.
const fieldSchema = limitsSchema
  .extend({ anyOf: z.array(limitsSchema).optional() })
  .transform(({ anyOf, ...limits }) => anyOf?.[0] ?? limits);
const objectSchema = z.object({ properties: z.record(z.string(), fieldSchema).default({}) });
const contentSchema = z.object({ content: z.record(z.string(), z.object({ schema: objectSchema })) });
const operationSchema = z.object({
  operationId: z.string(),
  security: z.array(z.unknown()),
  parameters: z.array(z.object({ name: z.string(), schema: fieldSchema })).default([]),
  requestBody: contentSchema.optional(),
  responses: z.object({ 200: contentSchema.optional() }),
});
const documentSchema = z.object({
  servers: z.tuple([z.object({ url: z.string() })]),
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
  components: z.object({ schemas: z.record(z.string(), objectSchema) }),
});
const { servers, paths, components } = documentSchema.parse(openApiDocument);

/** React Native sends a file part as `{ uri, name, type }`. */
const APP_OPTIONS: OpenAPITSOptions = {
  inject: 'export interface UploadFile { uri: string; name: string; type: string }',
  transform: (schema) => (schema.format === 'binary' ? ts.factory.createTypeReferenceNode('UploadFile') : undefined),
};

async function generateTypes(options: OpenAPITSOptions = {}): Promise<string> {
  return astToString(await openapiTS(openApiDocument, { defaultNonNullable: false, ...options }));
}

/** Returns the source of the table from which the app's client builds one method per operationId. */
function generateOperationTable(): string {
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

function omitEmptyValues(entries: (readonly [string, object])[]): object {
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

/** Returns the source of the length and item limits, by operationId or schema name, and then by field name. */
function generateLimitTable(): string {
  const operationEntries = Object.values(paths)
    .flatMap((operations) => Object.values(operations))
    .map(({ operationId, parameters, requestBody }) => {
      const parameterFields = parameters.map(({ name, schema }) => [name, schema] as const);
      const bodyFields = Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
        Object.entries(schema.properties),
      );
      return [operationId, omitEmptyValues([...parameterFields, ...bodyFields])] as const;
    });
  const schemaEntries = Object.entries(components.schemas).map(
    ([name, { properties }]) => [name, omitEmptyValues(Object.entries(properties))] as const,
  );
  return `export const LIMITS = ${JSON.stringify(omitEmptyValues([...operationEntries, ...schemaEntries]), null, 2)};\n`;
}

async function writeSource(repositoryPath: string, source: string): Promise<void> {
  await writeFile(new URL(`../${repositoryPath}`, import.meta.url), HEADER + source);
}

await writeSource('src/lib/api/limits.generated.ts', generateLimitTable());
await writeSource('src/lib/api/operations.generated.ts', generateOperationTable());
await writeSource('src/lib/api/schema.generated.ts', await generateTypes(APP_OPTIONS));
await writeSource('server/console/src/api/limits.generated.ts', generateLimitTable());
await writeSource('server/console/src/api/schema.generated.ts', await generateTypes());
