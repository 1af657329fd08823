import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';

interface Credentials {
  email: string;
  password: string;
}

export function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function submitForm(page: Page, valueByLabel: Record<string, string>, buttonName: string): Promise<void> {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await clickButton(page, buttonName);
}

export function submitCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  return submitForm(page, { Email: email, Password: password }, 'Sign in');
}

/** Stores the refresh token cookie of `user` in the page's browser context. */
export async function storeSessionCookie(
  page: Page,
  server: { url: string },
  { email, password }: Credentials,
): Promise<void> {
  await page.request.post(`${server.url}/api/v1/auth/console/sign-in`, {
    data: { email, password },
    failOnStatusCode: true,
  });
}

export async function openConsole(page: Page, server: { url: string }, user: Credentials, path: string): Promise<void> {
  await storeSessionCookie(page, server, user);
  await page.goto(`${server.url}/console${path}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
}

/** Waits for a page that has the sidebar, which only a signed-in user gets. */
export async function readSignedInHeading(page: Page): Promise<string> {
  await page.getByRole('navigation').waitFor();
  return page.getByRole('heading', { level: 1 }).innerText();
}

export async function selectMenuItem(page: Page, menuName: string | RegExp, itemName: string): Promise<void> {
  await clickButton(page, menuName);
  await page.getByRole('menuitem', { name: itemName }).click();
}

export function confirmDialog(page: Page, buttonName: string): Promise<void> {
  return clickButton(page.getByRole('alertdialog'), buttonName);
}

export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).first().waitFor();
}

export function chooseCsvFile(page: Page, content: string | Buffer): Promise<void> {
  const file = { name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return page.locator('input[type=file]').setInputFiles(file);
}

export async function downloadText(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}
