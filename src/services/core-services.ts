import type { ApiClient } from '@/lib/api/api-client';

/** Holds the serialized session, tokens included, in the keychain or keystore. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** Unencrypted storage. Android holds 6 MB in all and about 2 MB per entry. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type HapticFeedback = 'impact' | 'success' | 'warning';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface CrashReporter {
  /** Never throws. */
  recordError(error: Error): void;
}

export interface DeviceLocale {
  /** Returns the BCP 47 tags of the user's languages, most preferred first. */
  getLanguageTags(): string[];
  /** Returns an IANA timezone name. */
  getTimezone(): string;
}

export type SubscriptionState = 'active' | 'past_due' | 'canceled';

export interface SubscriptionStatus {
  getStatus(): Promise<SubscriptionState>;
}

export interface CoreServices {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  apiClient: ApiClient;
  subscriptionStatus: SubscriptionStatus;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  haptics: Haptics;
  crashReporter: CrashReporter;
  deviceLocale: DeviceLocale;
  createUuid: () => string;
}
