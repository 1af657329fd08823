import { useEffect } from 'react';
import type { Services } from '@/services';
import { endSession, useSessionStore } from './session-store';

const REVOCATION_TIMEOUT_MS = 5_000;

type SignOutTask = () => Promise<unknown>;

const signOutTasks = new Set<SignOutTask>();

/** Runs `task` when the user signs out, while the tokens are still valid. A failed task does not stop the sign-out. */
export function useSignOutTask(task: SignOutTask): void {
  useEffect(() => {
    signOutTasks.add(task);
    return () => void signOutTasks.delete(task);
  }, [task]);
}

/** Also works offline: the phone deletes its tokens whether or not the server could revoke them. */
export async function signOut(services: Services): Promise<void> {
  await Promise.allSettled([...signOutTasks].map((runTask) => runTask()));

  const { session } = useSessionStore.getState();
  if (session) {
    const body = { refreshToken: session.tokens.refreshToken };
    await Promise.allSettled([services.apiClient.signOut({ body }, { timeoutMs: REVOCATION_TIMEOUT_MS })]);
    await endSession(services, null);
  }
}
