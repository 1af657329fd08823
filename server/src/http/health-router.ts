import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createHealthRouter({ database, logger }: AppDependencies): Router {
  return Router()
    .get('/health/live', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/health/ready', async (_request, response) => {
      try {
        await database.query('select');
        response.json({ status: 'ok' });
      } catch (error) {
        logger.warn({ err: error }, 'readiness check failed');
        response.status(503).json({ status: 'database_unavailable' });
      }
    });
}
