import type { KeyValueStorage, TokenStorage } from '@/services/core-services';

const KEY = 'dev.tokens';

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    read: () => storage.getItem(KEY),
    write: (value) => storage.setItem(KEY, value),
    clear: () => storage.removeItem(KEY),
  };
}
