import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStorage } from '../core-services';

const KEY = 'session.tokens';

// The background upload task reads the tokens while the phone is locked. A backup must not copy them to a second
// phone, because two phones that rotate one refresh token revoke it.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (value) => setItemAsync(KEY, value, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
