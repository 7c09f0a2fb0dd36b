import { getSpoilerIndex, savePlaybackProgress, updateSpoilerSettings } from '@combat/contract';
import { addMs, type Corner, MINUTE_MS } from '@combat/domain';
import type { Page, Request } from '@playwright/test';

import {
  expect,
  navigateInApp,
  provideServer,
  signInToApp,
  test as base,
} from '../support/browser-fixtures';
import { registerDevice } from '../support/factories/alerts';
import { finishFightNight, startFightNight } from '../support/factories/spoilers';
import { createScreenCatalog, listAppRoutes, type ScreenExample } from '../support/screen-catalog';
import type { TestServer } from '../support/test-server';

const FAN_EMAIL = 'fan@example.com';
const EVENT_AGE_MS = 35 * MINUTE_MS;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const test = base.extend<{ otherServer: TestServer; otherPage: Page }>({
  otherServer: ({ hasDemoData }, provide) => provideServer(hasDemoData, provide),
  async otherPage({ browser, otherServer }, provide) {
    const context = await browser.newContext({ baseURL: otherServer.url });
    await provide(await context.newPage());
    await context.close();
  },
});

// Lists render only the rows near the window, and a service worker can bypass page.route.
test.use({ viewport: { width: 390, height: 1600 }, serviceWorkers: 'block' });

/** Runs the event for a fan in spoiler mode, who has not revealed it, and for a guest without it. */
async function runEvent(page: Page, server: TestServer, startsAt: Date, winningCorner: Corner) {
  // A player without a display name gets one from their random id.
  const fan = await server.createUser({ email: FAN_EMAIL, displayName: FAN_EMAIL });
  const catalog = await createScreenCatalog(server, fan);
  const revealedIds = (await fan.call(getSpoilerIndex)).events.map(({ id }) => id);
  await fan.call(updateSpoilerSettings, { body: { isEnabled: true, revealedIds } });
  const guestPreferences = { results: true, news: true };
  const devices = {
    fan: await registerDevice(server, { client: fan, guestPreferences }),
    guest: await registerDevice(server, { guestPreferences }),
  };
  const night = await startFightNight(server, fan, startsAt);
  const { article, gallery, fightVideo } = await finishFightNight(server, night, winningCorner);
  const [mainBout] = night.bouts;
  await fan.call(savePlaybackProgress, {
    params: { videoId: fightVideo.id },
    body: { positionSec: 30 },
  });

  const outcomeScreens: ScreenExample[] = [
    { url: '/', text: 'Latest' },
    { url: '/watch', text: 'Abara vs' },
    { url: '/library', text: 'Abara vs' },
    { url: '/fighters', text: 'Aaron Abara' },
    { url: '/photos', text: 'Photos' },
    { url: `/fighters?tab=rankings&division=${night.division.name}`, text: night.division.name },
    { url: `/fighters/${mainBout.redFighterId}`, text: 'Recent bouts' },
    { url: `/events/${night.id}`, text: 'Your pick' },
    { url: `/events/${night.id}/compare/${mainBout.id}`, text: 'Reach' },
    { url: `/articles/${article.id}`, text: 'See the fight card' },
    { url: `/photos/${gallery.id}`, text: 'Fight card' },
    { url: `/picks?eventId=${night.id}`, text: 'Your pick' },
    { url: '/picks?tab=leaderboard', text: 'Top players' },
    { url: '/picks?tab=points', text: night.name },
    { url: '/picks/prizes', text: 'Card challenge' },
    catalog['leagues/[id]'],
    { url: `/videos/${fightVideo.id}`, text: 'Your pick' },
    { url: `/videos/${night.streams[2].id}`, text: 'Watch this fight' },
  ];
  const otherScreens = listAppRoutes()
    .filter((route) => route !== 'sign-in')
    .map((route) => catalog[route])
    .filter(({ url }) => !outcomeScreens.some((screen) => getRoute(screen.url) === getRoute(url)));
  const randomCodes = [catalog.tickets.text, catalog['leagues/join/[code]'].url.split('/').at(-1)];

  await page.clock.setFixedTime(addMs(startsAt, EVENT_AGE_MS));
  // Without a playlist the playhead does not move.
  await page.route('**/v1/playlists/**', () => undefined);
  const pendingRequests = trackPendingRequests(page);
  await signInToApp(page, server, fan.email);

  return {
    outcomeScreenCount: outcomeScreens.length,
    screens: [...outcomeScreens, ...otherScreens],
    disableSpoilerMode: () => fan.call(updateSpoilerSettings, { body: { isEnabled: false } }),

    async listPushTexts(deviceName: keyof typeof devices) {
      const pushes = await devices[deviceName].listPushes();
      return pushes.map(({ title, body }) => `${title}: ${body}`).sort();
    },

    async openScreen({ url, text }: ScreenExample) {
      await navigateInApp(page, url);
      await expect(async () => {
        const tree = await page.locator('body').ariaSnapshot();
        expect(tree.toLowerCase()).toContain(text.toLowerCase());
        expect(tree).not.toContain('progressbar "Loading"');
        expect(pendingRequests.size).toBe(0);
      }, url).toPass({ timeout: 30_000, intervals: [100] });
    },

    async readScreen() {
      const body = page.locator('body');
      const removeRandomValues = (text: string) =>
        text.replace(UUID_PATTERN, 'id').replace(new RegExp(randomCodes.join('|'), 'g'), 'code');
      return {
        title: await page.title(),
        text: removeRandomValues(await body.innerText()),
        tree: removeRandomValues(await body.ariaSnapshot()),
      };
    },
  };
}

function getRoute(url: string) {
  return url.replace(UUID_PATTERN, 'id').replace(/\?.*/, '');
}

function trackPendingRequests(page: Page) {
  const requests = new Set<Request>();
  page.on(
    'request',
    (request) => /\/v1\/(?!playlists)/.test(request.url()) && requests.add(request),
  );
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

test('opposite results give the same screens and pushes in spoiler mode, and different ones without it', async ({
  page,
  server,
  otherPage,
  otherServer,
}) => {
  test.setTimeout(480_000);
  const startsAt = addMs(Date.now(), -EVENT_AGE_MS);
  const runs = await Promise.all([
    runEvent(page, server, startsAt, 'red'),
    runEvent(otherPage, otherServer, startsAt, 'blue'),
  ]);
  const [redRun, blueRun] = runs;
  const openScreens = (index: number) =>
    Promise.all(runs.map((run) => run.openScreen(run.screens[index])));
  const readScreens = () => Promise.all(runs.map((run) => run.readScreen()));

  for (const run of runs) {
    for (const deviceName of ['fan', 'guest'] as const)
      await expect.poll(() => run.listPushTexts(deviceName)).toHaveLength(3);
  }
  expect(await redRun.listPushTexts('fan')).toEqual(await blueRun.listPushTexts('fan'));
  expect(await redRun.listPushTexts('guest')).not.toEqual(await blueRun.listPushTexts('guest'));

  for (const [index, { url }] of redRun.screens.entries()) {
    await openScreens(index);
    await expect(async () => {
      const [redScreen, blueScreen] = await readScreens();
      expect(redScreen).toEqual(blueScreen);
    }, url).toPass({ timeout: 20_000 });
  }

  await Promise.all(runs.map((run) => run.disableSpoilerMode()));
  for (const [index, { url }] of redRun.screens.slice(0, redRun.outcomeScreenCount).entries()) {
    await openScreens(index);
    await expect(async () => {
      const [redScreen, blueScreen] = await readScreens();
      expect(redScreen.tree).not.toBe(blueScreen.tree);
      expect(redScreen.text).not.toBe(blueScreen.text);
    }, url).toPass({ timeout: 20_000 });
  }
});
