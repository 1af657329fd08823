import { execSync } from 'node:child_process';
import { chromium, type Browser, type Page } from 'playwright-core';
import { expect, it as baseIt } from 'vitest';

// Chromium logs nothing for a violation that a script catches, but it still dispatches this event.
const REPORT_CSP_VIOLATIONS = `document.addEventListener('securitypolicyviolation', (event) => {
  throw new Error('CSP violation: directive=' + event.violatedDirective + ' blockedURI=' + event.blockedURI);
});`;

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium || command -v chromium-browser').toString().trim();
}

/** Gives each test a page with no cookies. An uncaught error or a CSP violation in that page fails the test. */
export const it = baseIt.extend<{ executablePath: string; browser: Browser; page: Page }>({
  executablePath: [findChromium(), { scope: 'file' }],
  browser: [
    async ({ executablePath }, use) => {
      const browser = await chromium.launch({ executablePath });
      await use(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  async page({ browser }, use) {
    const context = await browser.newContext({ ignoreHTTPSErrors: true, reducedMotion: 'reduce', timezoneId: 'UTC' });
    const page = await context.newPage();
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    await page.addInitScript(REPORT_CSP_VIOLATIONS);

    await use(page);

    await context.close();
    expect(errorMessages).toEqual([]);
  },
});
