import type { ApiResponse } from '@/lib/api';
import type { Services } from '@/services';

const USER_KEY = 'session.user';
const FORMAT_VERSION = 1;

export type CurrentUser = ApiResponse<'getCurrentUser'>;
export type SessionStorage = Pick<Services, 'tokenStorage' | 'keyValueStorage'>;

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** When `accessToken` expires, in milliseconds on the phone's clock, which can differ from the server's. */
  expiresAt: number;
}

export interface Session {
  user: CurrentUser;
  tokens: Tokens;
}

export function createSession({ user, accessToken, refreshToken, expiresIn }: ApiResponse<'signIn'>): Session {
  return { user, tokens: { userId: user.id, accessToken, refreshToken, expiresAt: Date.now() + expiresIn * 1000 } };
}

function serializeRecord(value: Tokens | CurrentUser): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

function parseRecord<Value>(text: string | null): Value | null {
  return text === null ? null : JSON.parse(text).value;
}

export async function readSession({ tokenStorage, keyValueStorage }: SessionStorage): Promise<Session | null> {
  const tokens = parseRecord<Tokens>(await tokenStorage.read());
  const user = parseRecord<CurrentUser>(await keyValueStorage.getItem(USER_KEY));
  // iOS keeps keychain entries after an uninstall, so tokens without their user record are not a session.
  return tokens && user?.id === tokens.userId ? { user, tokens } : null;
}

export async function writeSession(storage: SessionStorage, { tokens, user }: Session): Promise<void> {
  await Promise.all([storage.tokenStorage.write(serializeRecord(tokens)), writeUser(storage, user)]);
}

export function writeUser({ keyValueStorage }: SessionStorage, user: CurrentUser): Promise<void> {
  return keyValueStorage.setItem(USER_KEY, serializeRecord(user));
}

export async function deleteSession({ tokenStorage, keyValueStorage }: SessionStorage): Promise<void> {
  await Promise.all([tokenStorage.clear(), keyValueStorage.removeItem(USER_KEY)]);
}
