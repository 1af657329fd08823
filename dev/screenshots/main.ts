import { execSync } from 'node:child_process';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { captureScenario } from './capture-scenario';
import { parseOptions, type Options } from './options';
import type { Scenario } from './scenario';
import { startServers } from './servers';

/** Each file in scenarios/ exports `scenarios`. */
async function loadScenarios(filter: string): Promise<Scenario[]> {
  const fileNames = await readdir(path.join(__dirname, 'scenarios'));
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    fileNames.map((fileName) => import(`./scenarios/${fileName}`)),
  );
  const scenarios = modules.flatMap((module) => module.scenarios).filter(({ name }) => new RegExp(filter).test(name));
  if (scenarios.length === 0) {
    throw new Error(`no scenario name matches filter=${filter}`);
  }
  return scenarios;
}

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium || command -v chromium-browser').toString().trim();
}

async function captureScenarios(scenarios: Scenario[], options: Options): Promise<void> {
  await mkdir(options.outputDirectory, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const scenario of scenarios) {
    try {
      await captureScenario(browser, scenario, options);
      console.log(`ok ${scenario.name}`);
    } catch (error) {
      console.error(`FAILED ${scenario.name}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
}

async function generateScreenshots(): Promise<void> {
  const options = parseOptions();
  const scenarios = await loadScenarios(options.filter);
  const stopServers = options.running ? undefined : await startServers();
  await captureScenarios(scenarios, options).finally(stopServers);
}

generateScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
