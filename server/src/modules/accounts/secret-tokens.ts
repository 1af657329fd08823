import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Settings } from '../../dependencies.ts';

/** 256 random bits, URL-safe. */
export function generateSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecretToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For values that are few enough to enumerate, where an unkeyed hash in a database dump would reveal them. */
export function computeKeyedHash({ accessTokenSecret }: Settings, values: (string | undefined)[]): string {
  return createHmac('sha256', accessTokenSecret).update(JSON.stringify(values)).digest('base64url');
}
