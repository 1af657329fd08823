export { createAuthenticatedClient } from './authenticated-client';
export { CurrentUserProvider, useCurrentUser, useIsManager } from './current-user';
export type { CurrentUser } from './session-storage';
export { getSessionUser, restoreSession, saveSession, saveSessionUser, useSessionStore } from './session-store';
export { signOut, useSignOutTask } from './sign-out';
export { useProfileSync } from './use-profile-sync';
