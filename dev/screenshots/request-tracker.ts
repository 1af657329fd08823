import { setTimeout as sleep } from 'node:timers/promises';
import type { Page, Request } from 'playwright-core';

// Longer than a search field's debounce and a sheet's animation.
const IDLE_PERIOD_MS = 500;
const TIMEOUT_MS = 15_000;

interface RequestTracker {
  ignoreRequest(request: Request): void;
  waitForIdle(): Promise<void>;
}

export function trackRequests(page: Page): RequestTracker {
  const runningRequests = new Set<Request>();
  let lastActivityAt = 0;

  function ignoreRequest(request: Request): void {
    runningRequests.delete(request);
    lastActivityAt = Date.now();
  }

  page.on('request', (request) => {
    if (request.isNavigationRequest()) runningRequests.clear();
    runningRequests.add(request);
  });
  page.on('requestfinished', ignoreRequest);
  page.on('requestfailed', ignoreRequest);

  async function waitForIdle(): Promise<void> {
    lastActivityAt = Date.now();
    const deadline = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadline && (runningRequests.size > 0 || Date.now() - lastActivityAt < IDLE_PERIOD_MS)) {
      await sleep(100);
      // A page that is still rendering has not sent its next request yet.
      await page.evaluate('new Promise(requestAnimationFrame)');
    }
  }

  return { ignoreRequest, waitForIdle };
}
