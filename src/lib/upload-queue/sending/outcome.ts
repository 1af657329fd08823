import { ApiError } from '@/lib/api';

import type { RetryReason } from '../upload-queue';

export type Outcome =
  | { result: 'acknowledged' }
  | { result: 'refused'; code: string }
  /** `retry` delays the entry's group; `pause` delays the whole queue. Neither has a limit. */
  | { result: 'retry' | 'pause'; reason: RetryReason };

export function classifyError(error: unknown): Outcome {
  if (!(error instanceof ApiError) || !error.problem) {
    const isForeignResponse = error instanceof ApiError && error.kind === 'foreign_response';
    return { result: 'retry', reason: isForeignResponse ? 'captive_portal' : 'connection' };
  }

  const { status, code } = error.problem;
  if (code === 'subscription_canceled') return { result: 'pause', reason: 'subscription_canceled' };
  if (status === 401) return { result: 'pause', reason: 'unauthorized' };
  if (status === 408 || status === 429 || status >= 500) return { result: 'retry', reason: 'server' };
  return { result: 'refused', code };
}
