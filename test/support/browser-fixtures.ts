import path from 'node:path';

import type { StaffRole } from '@combat/domain';
import { registerBuiltSites } from '@combat/server/modules/sites';
import { expect, type Page, test as base } from '@playwright/test';

import { startDemoLiveSource } from '../../dev/server/demo/live-source';
import type { DevServer } from '../../dev/server/dev-server';
import { registerBundlerSites } from '../../dev/server/proxy-sites';
import { readSignInCode } from './sign-in-code';
import { startTestServer, type TestServer } from './test-server';

export { expect };

interface Fixtures {
  /** `test.use({ hasDemoData: false })` starts from an empty database. */
  hasDemoData: boolean;
  /** This test's own server and database, with a running worker. */
  server: TestServer;
  /** A page in its own window and storage. Chromium draws a background tab about once a second. */
  secondPage: Page;
  /** Moves the server's and the page's clocks forward, and runs the jobs and timers that fall due. */
  advanceTime: (durationMs: number) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  hasDemoData: [true, { option: true }],

  server: ({ hasDemoData }, provide) => provideServer(hasDemoData, provide),

  baseURL: ({ server }, provide) => provide(server.url),

  page: ({ page }, provide) => provideCheckedPage(page, provide),

  async secondPage({ browser, baseURL }, provide) {
    const page = await browser.newPage({ baseURL });
    await provideCheckedPage(page, provide);
    await page.close();
  },

  async advanceTime({ server, page }, provide) {
    await page.clock.install();
    await provide(async (durationMs) => {
      await server.advanceTime(durationMs);
      await page.clock.fastForward(durationMs);
      // Playwright replays clock calls after a navigation, and would count the server's jump too.
      await page.clock.setSystemTime(Date.now());
    });
  },
});

/** Fails the test when `page` has had an uncaught error. */
async function provideCheckedPage(page: Page, provide: (page: Page) => Promise<void>) {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await provide(page);
  expect(uncaughtErrors).toEqual([]);
}

/** Runs a server with its sites, worker and demo feeds until `provide` resolves. */
export async function provideServer(
  hasDemoData: boolean,
  provide: (server: TestServer) => Promise<void>,
) {
  const server = await startTestServer({
    mediaDirectory: getRunPath('media'),
    templateName: hasDemoData ? undefined : 'template0',
    beforeListen: registerTestSites,
  });
  const stopLiveSource = await startDemoLiveSource(server.context);
  await server.startWorker();
  await provide(server);
  await stopLiveSource();
  await server.close();
}

function getRunPath(name: string) {
  return path.join(String(process.env.TEST_RUN_DIRECTORY), name);
}

/** With METRO_URL and VITE_URL, tests use running bundlers and the set-up builds nothing. */
function registerTestSites(server: DevServer) {
  const { METRO_URL, VITE_URL } = process.env;
  return METRO_URL
    ? registerBundlerSites(server, METRO_URL, String(VITE_URL))
    : registerBuiltSites(server.app, server.context, getRunPath('.'));
}

/** Navigates as the browser's history buttons do, which keeps the app loaded. */
export async function navigateInApp(page: Page, url: string): Promise<void> {
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
}

/** Fills in the open sign-in form of the app or the console, with the code from the email. */
export async function submitSignInForm(page: Page, server: TestServer, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(readSignInCode(server.email, email));
  await expect(codeField).toBeHidden();
}

/** Signs in to the app, and returns an API client for the same account. */
export async function signInToApp(page: Page, server: TestServer, email = 'fan@example.com') {
  await page.goto('/sign-in');
  await submitSignInForm(page, server, email);
  return server.createUser({ email });
}

/** Signs in to the console as a new staff member, and returns an API client for the account. */
export async function signInToConsole(
  page: Page,
  server: TestServer,
  staffRole: StaffRole = 'admin',
) {
  const staffMember = await server.createUser({ staffRole, email: `${staffRole}@example.com` });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/admin/');
  await submitSignInForm(page, server, staffMember.email);
  // The redirect to the first page would replace a navigation made before it.
  await expect(page).toHaveURL(/#\/(?!login)\w/);
  return staffMember;
}
