import { ApiError } from '@/lib/api';

import type { QueueServices } from './upload-queue';

/** An `ApiError` is expected and retried. Any other error is a storage fault or a bug. */
export function reportUnexpectedError({ crashReporter }: QueueServices, cause: unknown): void {
  if (!(cause instanceof ApiError)) {
    crashReporter.recordError(new Error(`Upload queue failed: ${String(cause)}`, { cause }));
  }
}
