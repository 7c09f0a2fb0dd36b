import path from 'node:path';

import type { Browser, Page } from '@playwright/test';
import { once } from 'es-toolkit';
import { buildSync } from 'esbuild';

import type { FrameReport } from './frame-clock';

const buildFrameProbe = once(() => {
  const entryPoints = [path.join(import.meta.dirname, 'frame-probe.ts')];
  return String(buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0]?.text);
});

/** Opens `url` in a new phone-sized profile that accepts the test certificate. */
export async function openViewerPage(
  browser: Browser,
  url: string,
  user?: { id: string; token: string },
) {
  const session = user && { userId: user.id, token: user.token };
  const localStorage = session && [
    { name: 'session', value: JSON.stringify({ state: { session }, version: 1 }) },
    { name: 'console-token', value: session.token },
  ];
  const origins = localStorage ? [{ origin: new URL(url).origin, localStorage }] : [];
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    ignoreHTTPSErrors: true,
    storageState: { cookies: [], origins },
  });
  await page.addInitScript(buildFrameProbe());
  await page.goto(url);
  return page;
}

export function readFrameReport(page: Page): Promise<FrameReport> {
  return page.evaluate(() => window.frameReport);
}
