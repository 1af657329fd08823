import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { z } from 'zod';
import { serializeError } from '../logger.ts';

const matchedRouteSchema = z.object({ path: z.string() });

function describeRequest(request: Request, response: Response): object {
  return { route: matchedRouteSchema.safeParse(request.route).data?.path, status: response.statusCode };
}

/** Logs the route's template in place of the URL, and no header or body: any of them can hold a token or a name. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.set('X-Request-Id', requestId);
      return requestId;
    },
    wrapSerializers: false,
    serializers: { req: ({ id, method }: Request) => ({ id, method }), err: serializeError },
    customSuccessObject: (request, response, { responseTime }: { responseTime: number }) => ({
      ...describeRequest(request, response),
      durationMs: responseTime,
    }),
    customErrorObject: describeRequest,
  });
}
