import { useSyncExternalStore } from 'react';
import { ProblemError } from './errors.ts';
import { publicApi, readBody } from './http.ts';
import type { Schemas } from './types.ts';

interface SessionState {
  /** Held in memory only. After a reload, the HttpOnly cookie restores it. */
  session?: Schemas['ConsoleSession'];
  /** The rejection with which the server ended the previous session. */
  rejection?: ProblemError;
}

const listeners = new Set<() => void>();
let state: SessionState = {};
let pendingRefresh: Promise<void> | undefined;

function setSessionState(nextState: SessionState): void {
  state = nextState;
  listeners.forEach((listener) => listener());
}

function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getSessionState(): SessionState {
  return state;
}

export function useSessionState(): SessionState {
  return useSyncExternalStore(subscribeToSession, getSessionState);
}

export function startSession(session: Schemas['ConsoleSession']): void {
  setSessionState({ session });
}

async function exchangeRefreshCookie(): Promise<void> {
  try {
    startSession(await readBody(publicApi.POST('/auth/console/refresh')));
  } catch (error) {
    const isRejection = error instanceof ProblemError && (error.status === 401 || error.status === 403);
    if (!isRejection) throw error;
    if (state.session) setSessionState({ rejection: error });
  }
}

/** Concurrent callers share one request. A rejection ends the session; any other failure throws and keeps it. */
export function refreshSession(): Promise<void> {
  pendingRefresh ??= exchangeRefreshCookie().finally(() => (pendingRefresh = undefined));
  return pendingRefresh;
}

/** Throws if the server is unreachable, because the cookie would sign the user in again on the next load. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([pendingRefresh]);
  await readBody(publicApi.POST('/auth/console/sign-out'));
  setSessionState({});
}
