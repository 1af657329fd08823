import { Piscina } from 'piscina';
import type { ImageComparer } from './types.ts';

const DEFAULT_TIMEOUT_MS = 15_000;
/** V8 would otherwise enlarge it to 48 MB over a thread's first thousand comparisons. */
const MAX_YOUNG_GENERATION_MB = 12;
const THREAD_ENTRY = import.meta.filename.endsWith('.ts') ? './source-thread.js' : './thread.js';

interface ComparisonPoolOptions {
  threadCount: number;
  /** Covers the wait for a free thread and the comparison, but not the start of the pool. */
  timeoutMs?: number;
}

/** Starts threadCount threads, each of which loads the engine at once. A thread that times out is replaced. */
export function createComparisonPool({
  threadCount,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ComparisonPoolOptions): ImageComparer & { close(): Promise<void> } {
  const pool = new Piscina({
    filename: new URL(THREAD_ENTRY, import.meta.url).href,
    minThreads: threadCount,
    maxThreads: threadCount,
    resourceLimits: { maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MB },
  });
  const warmUp = Promise.all(Array.from({ length: threadCount }, () => pool.run(null, { name: 'warmUpThread' })));

  return {
    async compareImages(input) {
      await warmUp;
      return pool.run(input, { name: 'compareImages', signal: AbortSignal.timeout(timeoutMs) });
    },
    close: () => pool.close(),
  };
}
