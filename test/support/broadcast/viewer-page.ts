import path from 'node:path';

import type { Browser, Page } from '@playwright/test';
import { once } from 'es-toolkit';
import { buildSync } from 'esbuild';

import type { SignedInUser } from '../factories/sessions';
import { createStorageState } from '../storage-state';
import type { FrameReport } from './frame-clock';

const buildFrameProbe = once(() => {
  const entryPoints = [path.join(import.meta.dirname, 'frame-probe.ts')];
  return String(buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0]?.text);
});

/** Opens `url` in a new phone-sized profile that accepts the test certificate. */
export async function openViewerPage(browser: Browser, url: string, user?: SignedInUser) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    ignoreHTTPSErrors: true,
    storageState: user && createStorageState(new URL(url).origin, user),
  });
  await page.addInitScript(buildFrameProbe());
  await page.goto(url);
  return page;
}

export function readFrameReport(page: Page): Promise<FrameReport> {
  return page.evaluate(() => window.frameReport);
}
