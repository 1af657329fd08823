import { ApiError, type ApiRequest, type ProblemCode } from '@/lib/api';
import type { Transport, TransportRequest } from '@/lib/api/api-client';
import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';

import { createSessionResponse } from '../fixtures/accounts';
import { acknowledgeRequest, ignoreRequest } from './queue-harness';

export const FAULTS = [
  'none',
  'lost_request',
  'lost_reply',
  'server_error',
  'captive_portal',
  'hang',
  'late_arrival',
] as const;
type Fault = (typeof FAULTS)[number];

interface UnreliableServer {
  transport: Transport;
  expireAccessToken(): void;
  /** In order of arrival. */
  photosById: Map<string, { inspectionId: string; shotId: string; uri: string }>;
  submittedIds: Set<string>;
  /** The code of each request that arrived out of order. */
  refusalCodes: string[];
}

const LATE_ARRIVAL_DELAY_MS = 90_000;

/** A model of the API's ordering and idempotency rules. Each request consumes the next of `faults`. */
export function createUnreliableServer(faults: Fault[], shotCount: number): UnreliableServer {
  const remainingFaults = [...faults];
  const startedIds = new Set<string>();
  const photosById: UnreliableServer['photosById'] = new Map();
  const submittedIds = new Set<string>();
  const refusalCodes: string[] = [];
  let tokenNumber = 0;

  function refuseRequest(status: number, code: ProblemCode): never {
    refusalCodes.push(code);
    throw createProblemError(status, code);
  }

  async function handleRequest(request: TransportRequest): Promise<unknown> {
    const { operationId, accessToken, path: { inspectionId = '', photoId = '' } = {} } = request;
    if (operationId === 'refreshSession') return createSessionResponse({ accessToken: `token-${tokenNumber}` });
    if (accessToken !== `token-${tokenNumber}`) throw createProblemError(401, 'access_token_invalid');

    if (operationId === 'startInspection') startedIds.add(inspectionId);
    if (!startedIds.has(inspectionId)) refuseRequest(404, 'not_found');

    if (operationId === 'uploadCheckPhoto' && !photosById.has(photoId)) {
      // A transport sees every operation's body as a plain object.
      const { referenceShotId, photo } = request.body as ApiRequest<'uploadCheckPhoto'>['body'];
      photosById.set(photoId, { inspectionId, shotId: referenceShotId, uri: photo.uri });
    }
    if (operationId === 'submitInspection') {
      const photos = [...photosById.values()].filter((photo) => photo.inspectionId === inspectionId);
      if (new Set(photos.map(({ shotId }) => shotId)).size < shotCount) refuseRequest(409, 'rooms_incomplete');
      submittedIds.add(inspectionId);
    }
    return acknowledgeRequest(request);
  }

  async function transport(request: TransportRequest): Promise<unknown> {
    if (request.operationId === 'getMedia') throw createNetworkError();

    switch (remainingFaults.shift() ?? 'none') {
      case 'none':
        return handleRequest(request);
      case 'lost_request':
        throw createNetworkError();
      case 'lost_reply':
        await handleRequest(request).catch(() => undefined);
        throw createNetworkError();
      case 'server_error':
        throw createProblemError(500, 'internal_error');
      case 'captive_portal':
        throw new ApiError('foreign_response');
      case 'hang':
        return request.signal ? ignoreRequest(request) : Promise.reject(new ApiError('timeout'));
      case 'late_arrival':
        setTimeout(() => void handleRequest(request).catch(() => undefined), LATE_ARRIVAL_DELAY_MS);
        throw new ApiError('timeout');
    }
  }

  function expireAccessToken(): void {
    tokenNumber += 1;
  }

  return { transport, expireAccessToken, photosById, submittedIds, refusalCodes };
}
