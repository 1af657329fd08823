import { ApiError, hasProblemCode, type ApiClient } from '@/lib/api';
import { createApiClient, type Transport, type TransportRequest } from '@/lib/api/api-client';
import { OPERATIONS } from '@/lib/api/operations.generated';
import type { SessionStorage, Tokens } from './session-storage';
import { endSession, getSessionUser, saveSession, useSessionStore } from './session-store';

// Refreshing early keeps the token valid for a slow upload, and for photos, which the image view requests by itself.
const REFRESH_MARGIN_MS = 3 * 60_000;

/** Rejects as the server would if `userId` has signed out, so that no request is sent with another user's token. */
function getTokens(userId: string | undefined): Tokens {
  const tokens = useSessionStore.getState().session?.tokens;
  if (tokens === undefined || tokens.userId !== userId) {
    const detail = `userId=${userId} is not signed in`;
    throw new ApiError({ status: 401, code: 'access_token_invalid', title: 'Unauthorized', detail });
  }
  return tokens;
}

function areCurrentTokens(tokens: Tokens): boolean {
  return useSessionStore.getState().session?.tokens === tokens;
}

/** Returns a client that sends the session's access token, and refreshes it once for all concurrent requests. */
export function createAuthenticatedClient(transport: Transport, storage: SessionStorage): ApiClient {
  const anonymousClient = createApiClient(transport);
  const pendingRefreshes = new Map<Tokens, Promise<void>>();

  async function rotateTokens(tokens: Tokens): Promise<void> {
    try {
      const response = await anonymousClient.refreshSession({ body: { refreshToken: tokens.refreshToken } });
      if (areCurrentTokens(tokens)) {
        await saveSession(storage, response);
      }
    } catch (error) {
      // Only the API's own rejection ends the session. After any other failure the same refresh token is still valid.
      if (!(error instanceof ApiError && error.status === 401)) {
        throw error;
      }
      if (areCurrentTokens(tokens)) {
        await endSession(storage, error.code === 'account_deactivated' ? 'deactivated' : 'expired');
      }
    }
  }

  async function refreshTokens(tokens: Tokens): Promise<Tokens> {
    if (areCurrentTokens(tokens) && !pendingRefreshes.has(tokens)) {
      pendingRefreshes.set(
        tokens,
        rotateTokens(tokens).finally(() => pendingRefreshes.delete(tokens)),
      );
    }
    await pendingRefreshes.get(tokens);
    return getTokens(tokens.userId);
  }

  async function sendAuthenticatedRequest(request: TransportRequest): Promise<unknown> {
    let tokens = getTokens(getSessionUser()?.id);
    if (Date.now() > tokens.expiresAt - REFRESH_MARGIN_MS) {
      tokens = await refreshTokens(tokens);
    }

    try {
      return await transport({ ...request, accessToken: tokens.accessToken });
    } catch (error) {
      if (!hasProblemCode(error, 'access_token_invalid', 'access_token_stale')) {
        throw error;
      }
      const { accessToken } = await refreshTokens(tokens);
      return transport({ ...request, accessToken });
    }
  }

  return createApiClient((request) =>
    OPERATIONS[request.operationId].isPublic ? transport(request) : sendAuthenticatedRequest(request),
  );
}
