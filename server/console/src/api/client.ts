import createClient from 'openapi-fetch';
import { API_BASE_URL, sendRequest } from './http.ts';
import type { paths } from './schema.generated.ts';
import { getSessionState, refreshSession } from './session.ts';

function sendWithToken(request: Request, accessToken: string | undefined): Promise<Response> {
  const authorizedRequest = request.clone();
  if (accessToken) authorizedRequest.headers.set('Authorization', `Bearer ${accessToken}`);
  return sendRequest(authorizedRequest);
}

async function sendAuthorizedRequest(request: Request): Promise<Response> {
  const { session } = getSessionState();
  const response = await sendWithToken(request, session?.accessToken);
  if (response.status !== 401 || !session) return response;

  await refreshSession();
  const refreshedSession = getSessionState().session;
  // Tabs share the cookie, so it can belong to another user by now. The request must not run as that user.
  return refreshedSession?.user.id === session.user.id
    ? sendWithToken(request, refreshedSession.accessToken)
    : response;
}

export const api = createClient<paths>({ baseUrl: API_BASE_URL, fetch: sendAuthorizedRequest });
