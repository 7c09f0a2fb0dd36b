import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listArticles } from '@combat/contract';
import { registerBuiltSites } from '@combat/server/modules/sites';
import { chromium, type Page } from '@playwright/test';
import { once } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { generateServiceWorker } from '../../scripts/generate-service-worker';
import { getChromiumLaunchOptions } from '../support/chromium';
import { createDemoDatabase } from '../support/demo-database';
import { getFreePort } from '../support/ports';
import { getProductionSites } from '../support/production-sites';
import { startTestServer } from '../support/test-server';

const { SITES_DIRECTORY } = await getProductionSites();
const runDirectory = await mkdtemp(path.join(tmpdir(), 'combat-offline-'));
const mediaDirectory = path.join(runDirectory, 'media');
const demoDatabase = await createDemoDatabase(mediaDirectory);
const browser = await chromium.launch(getChromiumLaunchOptions());
const port = await getFreePort();
const origin = `http://127.0.0.1:${port}`;

afterAll(async () => {
  await browser.close();
  await demoDatabase.drop();
  await rm(runDirectory, { recursive: true });
});

async function deploySites(sitesDirectory: string) {
  const server = await startTestServer({
    mediaDirectory,
    templateName: demoDatabase.name,
    environment: { PORT: String(port), PUBLIC_URL: origin },
    beforeListen: ({ app, context }) => registerBuiltSites(app, context, sitesDirectory),
  });
  const close = once(server.close);
  onTestFinished(close);
  return { ...server, close };
}

async function openPage(url: string) {
  const page = await browser.newPage({ baseURL: origin });
  onTestFinished(() => page.close());
  await page.goto(url);
  return page;
}

function waitForServiceWorker(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

test('the app reloads offline with its saved news, and opens a screen that was never visited', async () => {
  const server = await deploySites(SITES_DIRECTORY);
  const [article] = (await server.guest.call(listArticles, { query: {} })).items;
  const page = await openPage('/');
  await waitForServiceWorker(page);
  await page.waitForFunction((id) => localStorage.getItem('query-cache')?.includes(id), article.id);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await server.close();

  await page.reload();
  await page.getByRole('link', { name: article.title }).click();
  await page.getByRole('article').waitFor();
  await page.reload();
  await page.getByRole('heading', { name: article.title }).waitFor();

  for (const serverPath of ['/admin/', '/terms', '/v1/me', '/media/token/id/index.m3u8']) {
    await expect(
      page.evaluate((url) => fetch(url), serverPath),
      serverPath,
    ).rejects.toThrow('Failed to fetch');
  }
});

test('the next load gets a new deployment, which then replaces the offline copy', async () => {
  const oldServer = await deploySites(SITES_DIRECTORY);
  const page = await openPage('/');
  await waitForServiceWorker(page);
  await oldServer.close();

  const newDirectory = path.join(runDirectory, 'sites');
  await cp(SITES_DIRECTORY, newDirectory, {
    recursive: true,
    filter: (source) => !source.includes('service-worker'),
  });
  await appendFile(path.join(newDirectory, 'web/index.html'), '<meta name="release-2">');
  await generateServiceWorker(path.join(newDirectory, 'web'));
  const newServer = await deploySites(newDirectory);
  await page.addInitScript(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => console.info('Updated')),
  );
  const update = page.waitForEvent('console', (message) => message.text() === 'Updated');
  await page.reload();
  expect(await page.content()).toContain('release-2');

  await update;
  await newServer.close();
  await page.reload();
  expect(await page.content()).toContain('release-2');
});

test('only Home preloads responses, and they are those that it requests', async () => {
  await deploySites(SITES_DIRECTORY);
  const preloadSelector = 'link[rel=preload][as=fetch]';
  const homePage = await openPage('/');
  const preloadedUrls = await homePage
    .locator(preloadSelector)
    .evaluateAll((links: HTMLLinkElement[]) => links.map(({ href }) => href));
  expect(preloadedUrls).not.toEqual([]);

  const page = await openPage('/more');
  expect(await page.locator(preloadSelector).count()).toBe(0);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect
    .poll(async () => (await page.requests()).map((request) => request.url()))
    .toEqual(expect.arrayContaining(preloadedUrls));
});
