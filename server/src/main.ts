import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { z } from 'zod';
import { createApp } from './app.ts';
import { commonConfigSchema, httpConfigSchema, parseConfig, readConfigFile } from './config.ts';
import { closeServer } from './http/close-server.ts';
import { formatError, runEntryPoint, waitForShutdownSignal } from './process-lifecycle.ts';
import { createProductionDependencies } from './production-dependencies.ts';

/** Longer than the 60 s of common proxies, which answer 502 if they reuse a connection while the server closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

function createServer(config: z.infer<typeof httpConfigSchema>): Server {
  if (!config.TLS_CERTIFICATE_FILE || !config.TLS_KEY_FILE) return createHttpServer();

  const cert = readConfigFile('TLS_CERTIFICATE_FILE', config.TLS_CERTIFICATE_FILE);
  const key = readConfigFile('TLS_KEY_FILE', config.TLS_KEY_FILE);
  try {
    return createHttpsServer({ cert, key });
  } catch (error) {
    throw new Error(`TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be a matching pair in PEM: ${formatError(error)}`);
  }
}

async function runApi(): Promise<void> {
  const config = parseConfig(commonConfigSchema.and(httpConfigSchema));
  const server = createServer(config);
  const dependencies = await createProductionDependencies(config, config.TRUSTED_PROXIES);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.on('request', createApp(dependencies));

  await once(server.listen(config.PORT, config.HOST), 'listening').catch((error: unknown) => {
    throw new Error(`HOST and PORT cannot be used: ${formatError(error)}`);
  });
  dependencies.logger.info({ address: server.address() }, 'API started');

  await waitForShutdownSignal();
  await closeServer(server);
  await dependencies.database.end();
  dependencies.logger.info('API stopped');
}

await runEntryPoint(runApi);
