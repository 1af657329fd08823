import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'tests/**/*.test.ts', 'console/src/**/*.test.ts'],
    globalSetup: 'tests/support/global-setup.ts',
    setupFiles: 'tests/support/reset-test-server.ts',
    // Loading the server costs more than most test files do, so each worker loads it once.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), 4),
    // The S3 client is pinned to a release that supports Node 20, so its notice about later releases does not apply.
    env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
