import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { ApiClient } from '@/lib/api/api-client';
import type testLogins from '../../server/dev/test-logins.json';
import type { ApiStubs } from './api-stubs';

export type LoginName = keyof typeof testLogins;

export interface ScenarioContext extends ApiStubs {
  page: Page;
  /** Translates into the language of this run, so that a scenario finds its controls in Spanish too. */
  t: TFunction;
  /** The real API, as the scenario's user. */
  api: ApiClient;
  /** Opens a path of the app and waits until it has rendered. */
  openApp(path: string): Promise<void>;
  /** Waits until no request is running, other than delayed ones. */
  waitForIdle(): Promise<void>;
}

export interface Scenario {
  /** `<screen>.<state>` */
  name: string;
  /** Without it, the app starts signed out. */
  login?: LoginName;
  /** A page of the server, such as the console: shot in the light theme only, in a desktop window. */
  isServerPage?: boolean;
  /** Brings the page into the state. The runner then waits for requests, images and animations. */
  run(context: ScenarioContext): Promise<unknown>;
}
