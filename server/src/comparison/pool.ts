import { Piscina } from 'piscina';
import type { ComparisonInput, ComparisonResult, ImageComparer } from './types.ts';

const DEFAULT_TIMEOUT_MS = 15_000;
const THREAD_ENTRY = import.meta.filename.endsWith('.ts') ? './source-thread.js' : './index.js';

interface ComparisonPoolOptions {
  threadCount: number;
  /** Covers the wait for a free thread as well as the comparison. */
  timeoutMs?: number;
}

/** Starts threadCount threads, each of which loads the engine at once. A thread that times out is replaced. */
export function createComparisonPool({
  threadCount,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ComparisonPoolOptions): ImageComparer & { close(): Promise<void> } {
  const pool = new Piscina<ComparisonInput, ComparisonResult>({
    filename: new URL(THREAD_ENTRY, import.meta.url).href,
    name: 'compareImages',
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  return {
    compareImages: (input) => pool.run(input, { signal: AbortSignal.timeout(timeoutMs) }),
    close: () => pool.close(),
  };
}
