import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { Express } from 'express';
import type { z } from 'zod';
import { createApp } from './app.ts';
import { httpConfigSchema, parseConfig } from './config.ts';
import { assertDatabaseIsMigrated } from './migrate.ts';
import { runEntryPoint, waitForShutdownSignal } from './process-lifecycle.ts';
import { createProductionDependencies, readConfigFile } from './production-dependencies.ts';

function createServer(config: z.infer<typeof httpConfigSchema>, app: Express): Server {
  if (!config.TLS_CERTIFICATE_FILE || !config.TLS_KEY_FILE) return createHttpServer(app);

  const cert = readConfigFile('TLS_CERTIFICATE_FILE', config.TLS_CERTIFICATE_FILE);
  const key = readConfigFile('TLS_KEY_FILE', config.TLS_KEY_FILE);
  return createHttpsServer({ cert, key }, app);
}

async function runApi(): Promise<void> {
  const config = parseConfig(httpConfigSchema);
  const dependencies = createProductionDependencies(config.TRUSTED_PROXIES);
  const server = createServer(config, createApp(dependencies));
  await assertDatabaseIsMigrated(dependencies.database);

  await once(server.listen(config.PORT, config.HOST), 'listening');
  dependencies.logger.info({ address: server.address() }, 'API started');

  await waitForShutdownSignal();
  // close() ends idle connections, and waits for the requests in progress.
  await once(server.close(), 'close');
  await dependencies.database.end();
  dependencies.logger.info('API stopped');
}

await runEntryPoint(runApi);
