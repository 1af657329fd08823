import { create } from 'zustand';
import type { ApiResponse } from '@/lib/api';
import {
  createSession,
  deleteSession,
  readSession,
  writeSession,
  writeUser,
  type CurrentUser,
  type Session,
  type SessionStorage,
} from './session-storage';

/** Why the server ended the session. */
type SignOutReason = 'deactivated' | 'expired';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null, signOutReason: null }));

export function getSessionUser(): CurrentUser | undefined {
  return useSessionStore.getState().session?.user;
}

/** Loads the stored session without a request, so that it works offline. The app and the background task both call it. */
export async function restoreSession(storage: SessionStorage): Promise<void> {
  const session = await readSession(storage);
  if (!useSessionStore.getState().isRestored) {
    useSessionStore.setState({ isRestored: true, session });
  }
}

export async function saveSession(storage: SessionStorage, response: ApiResponse<'signIn'>): Promise<void> {
  const session = createSession(response);
  useSessionStore.setState({ isRestored: true, session, signOutReason: null });
  await writeSession(storage, session);
}

export async function saveSessionUser(storage: SessionStorage, user: CurrentUser): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) {
    useSessionStore.setState({ session: { ...session, user } });
    await writeUser(storage, user);
  }
}

export async function endSession(storage: SessionStorage, signOutReason: SignOutReason | null): Promise<void> {
  useSessionStore.setState({ session: null, signOutReason });
  await deleteSession(storage);
}
