import { SECOND_MS } from '@combat/domain';

import { routeContext } from './route-context';

/** Leaves the network and the CPU to the first screen. */
const DOWNLOAD_DELAY_MS = 2 * SECOND_MS;

/** Fetches the other screens, then installs the service worker that opens the app offline. */
export function scheduleOfflineDownload(): void {
  window.addEventListener('load', () => setTimeout(downloadAppWhenIdle, DOWNLOAD_DELAY_MS));
  window.addEventListener('online', downloadAppWhenIdle);
}

function downloadAppWhenIdle(): void {
  // Safari has no requestIdleCallback.
  if (typeof requestIdleCallback === 'undefined') void downloadApp();
  else requestIdleCallback(() => void downloadApp());
}

/** A failure costs only offline use: a screen fetches its own chunk when it opens. */
async function downloadApp(): Promise<void> {
  await Promise.allSettled(routeContext.keys().map((key) => routeContext<Promise<unknown>>(key)));
  // Browsers offer service workers only on HTTPS and loopback origins.
  if ('serviceWorker' in navigator)
    await navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
