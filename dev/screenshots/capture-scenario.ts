import path from 'node:path';
import type { Browser, Page, Route } from 'playwright-core';
import { i18n } from '@/lib/i18n';
import { APP_URL } from './addresses';
import { createApiStubs } from './api-stubs';
import { DEVICES, type Options } from './options';
import { trackRequests } from './request-tracker';
import type { Scenario } from './scenario';
import { signIn } from './sign-in';

const DESKTOP = { viewport: { width: 1440, height: 900 }, insets: {} };
const LOCALES = { en: 'en-US', es: 'es-MX' };
const HIDE_DEV_CONTROLS = '[data-testid="dev-control"], .__expo_fast_refresh { display: none !important; }';
const FIRST_BUNDLE_TIMEOUT_MS = 300_000;

/** A browser has no system text size, so this multiplies the size of each text element as a phone would. */
async function scaleText(page: Page, factor: number): Promise<void> {
  await page.evaluate((textScale) => {
    const elements = Array.from(
      document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    );
    // Tab labels and avatars limit their own scaling on a phone.
    const scalableElements = elements.filter(
      (element) => !element.closest('[role="tab"]:has(svg), [aria-hidden="true"]'),
    );
    const measurements = scalableElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      element.style.fontSize = `${fontSize * textScale}px`;
      element.style.lineHeight = `${lineHeight * textScale}px`;
    }
  }, factor);
}

function logPageErrors(page: Page, scenarioName: string): void {
  page.on('pageerror', (error) => console.error(`${scenarioName}: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      console.error(`${scenarioName}: ${message.text().slice(0, 500)}`);
    }
  });
}

export async function captureScenario(browser: Browser, scenario: Scenario, options: Options): Promise<void> {
  const { viewport, insets } = scenario.isServerPage ? DESKTOP : DEVICES[options.device];
  const onlyTheme = scenario.isServerPage ? 'light' : options.theme;
  const { api, storageState } = await signIn(scenario.login);
  const page = await browser.newPage({
    viewport,
    storageState,
    deviceScaleFactor: 2,
    locale: LOCALES[options.language],
  });
  const { waitForIdle, ignoreRequest } = trackRequests(page);

  const heldRoutes: Route[] = [];

  function holdRoute(route: Route): void {
    heldRoutes.push(route);
    ignoreRequest(route.request());
  }

  async function openApp(appPath: string): Promise<void> {
    await page.goto(APP_URL + appPath, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await page.locator('#root [dir="auto"]:visible:not([data-testid="dev-control"] *)').first().waitFor();
    await waitForIdle();
  }

  async function writeScreenshot(suffix: string): Promise<void> {
    const filePath = path.join(options.outputDirectory, `${scenario.name}.${suffix}.png`);
    await page.screenshot({ path: filePath, style: HIDE_DEV_CONTROLS });
  }

  try {
    logPageErrors(page, scenario.name);
    // Without this, saving a source file would reload the page in the middle of a scenario.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    const t = i18n.getFixedT(options.language);
    await scenario.run({ page, t, api, openApp, waitForIdle, ...createApiStubs(page, holdRoute) });
    if (options.textScale !== 1) {
      await waitForIdle();
      await scaleText(page, options.textScale);
    }
    for (const colorScheme of onlyTheme ? [onlyTheme] : (['light', 'dark'] as const)) {
      await page.emulateMedia({ colorScheme });
      await waitForIdle();
      await writeScreenshot(colorScheme);
    }
  } catch (error) {
    await writeScreenshot('failed');
    throw error;
  } finally {
    // Removing the stubs would otherwise let a held or retried write reach the server.
    await Promise.allSettled(heldRoutes.map((route) => route.abort()));
    await page.goto('about:blank');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }
}
