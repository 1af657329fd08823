import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi.ts';
import { allRoutes } from '../src/modules/index.ts';

const document = createOpenApiDocument(allRoutes);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
