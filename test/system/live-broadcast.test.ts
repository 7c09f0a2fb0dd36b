import { randomUUID } from 'node:crypto';

import { getVideo } from '@combat/contract';
import { endBroadcast, getBroadcast, startSegment } from '@combat/contract/admin';
import { chromium, type Page } from '@playwright/test';
import { execa } from 'execa';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { startDeployment } from '../support/broadcast/deployment';
import { type FeedOptions, getPublishUrl, publishFeed } from '../support/broadcast/encoder';
import {
  createLiveEvent,
  fetchPlaylistUrls,
  openRenditions,
  waitForMediaSegments,
} from '../support/broadcast/live-event';
import { openViewerPage, readFrameReport } from '../support/broadcast/viewer-page';
import { getChromiumLaunchOptions } from '../support/chromium';
import { expectVideoToPlay, readVideoState } from '../support/playback';

const POLL_OPTIONS = { timeout: 90_000, interval: 200 };
const OUTAGE_MS = 10_000;

const deployment = await startDeployment({ VIDEO_LADDER: '1080:6000,180:1200,90:60' });
const browser = await chromium.launch(getChromiumLaunchOptions());
const { admin, database } = deployment;
afterAll(async () => {
  await browser.close();
  await deployment.stop();
});

function startFeed(url: string, options?: FeedOptions) {
  const encoder = publishFeed(url, options);
  onTestFinished(encoder.kill);
  return encoder;
}

async function startLiveEvent(protocol: 'srt' | 'rtmp') {
  const event = await createLiveEvent(deployment);
  const params = { id: event.broadcast.id };
  onTestFinished(() => admin.call(endBroadcast, { params }));
  const publishUrl = getPublishUrl(event.broadcast, protocol);
  const encoder = startFeed(publishUrl);
  await waitForMediaSegments(deployment, event.broadcast, 3);
  return { ...event, params, publishUrl, encoder };
}

async function watchVideo(videoId: string) {
  const fan = await deployment.createSubscriber();
  const page = await openViewerPage(browser, `${deployment.url}/videos/${videoId}`, fan);
  onTestFinished(() => page.close());
  return page;
}

/** Passes once the page shows a frame that entered the encoder after this call. */
async function expectCurrentPicture(page: Page) {
  const startMs = Date.now();
  const getFrameTimeMs = async () => (await readFrameReport(page)).feedClockEpochMs ?? 0;
  await expect.poll(getFrameTimeMs, POLL_OPTIONS).toBeGreaterThan(startMs);
}

async function listPackagerPids(worker: { pid: number }) {
  const { stdout } = await execa({ reject: false, lines: true })`pgrep -P ${worker.pid} -f rtmp:`;
  return stdout.map(Number);
}

test.each(['srt', 'rtmp'] as const)(
  'a feed over %s plays through nginx; a wrong key cannot publish and nobody can read',
  async (protocol) => {
    const { params, prelims, publishUrl } = await startLiveEvent(protocol);
    const page = await watchVideo(prelims.id);

    const streamKey = String(/[0-9a-f]{32}/.exec(publishUrl));
    const readUrl = publishUrl.replace('publish:', 'read:');
    const anonymousReadUrl = readUrl.replace(/:encoder:\w+|\?user=.*/, '');
    const attempts = await Promise.all([
      startFeed(publishUrl.replace(streamKey, '0'.repeat(32))).exit,
      ...[readUrl, anonymousReadUrl].map((url) => execa({ reject: false })`ffprobe ${url}`),
    ]);
    for (const { exitCode } of attempts) expect(exitCode).toBeGreaterThan(0);
    const authenticationFailurePattern = new RegExp(`\\[${protocol}].*authentication failed`, 'i');
    await expect
      .poll(
        () =>
          deployment.mediaMtxLog.filter((line) => authenticationFailurePattern.test(line)).length,
      )
      .toBeGreaterThanOrEqual(attempts.length);

    await expectCurrentPicture(page);
    expect(await admin.call(getBroadcast, { params })).toMatchObject({
      health: { encoder: { protocol }, problem: null },
      ladder: [{ height: 90 }, { height: 180 }],
    });
    expect(deployment.mediaMtxLog.join('\n')).not.toContain(streamKey);
  },
);

test('replacing the key in the console disconnects the encoder, and another format can follow', async () => {
  const { broadcast, encoder, publishUrl } = await startLiveEvent('rtmp');
  const pageUrl = `${deployment.url}/admin/#/broadcasts/${broadcast.id}/show`;
  const page = await openViewerPage(browser, pageUrl, admin);
  onTestFinished(() => page.close());
  await page.getByText('Connected over RTMP').waitFor();
  await page.getByRole('button', { name: 'Play preview' }).click();
  await expectVideoToPlay(page);

  await page.getByRole('button', { name: 'Replace stream key' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Replace stream key' }).click();
  await page.getByText('Stream key replaced').waitFor();
  expect((await encoder.exit).exitCode).toBeGreaterThan(0);
  const oldKeyAttempt = startFeed(publishUrl).exit;

  const srtUrl = await page.getByLabel('SRT URL', { exact: true }).inputValue();
  const silentEncoder = startFeed(srtUrl, { height: 108, hasAudio: false });
  await page.getByText('The feed has no audio track.').waitFor(POLL_OPTIONS);
  await page.getByLabel('Preview').scrollIntoViewIfNeeded();
  await expectCurrentPicture(page);
  expect((await oldKeyAttempt).exitCode).toBeGreaterThan(0);

  await silentEncoder.kill();
  await page.getByText('Signal lost').waitFor();
  await expect.poll(() => listPackagerPids(deployment.worker)).toEqual([]);
});

test('a subscriber’s token opens no pay-per-view media segment, even one that nginx has cached', async () => {
  const { broadcast, prelims, main } = await startLiveEvent('rtmp');
  const [subscriber, buyer] = [
    await deployment.createSubscriber(),
    await deployment.createSubscriber(),
  ];
  await database
    .insertInto('storeTransactions')
    .values(({ selectFrom }) => ({
      id: randomUUID(),
      userId: buyer.id,
      productId: selectFrom('events')
        .select('ppvProductId')
        .where('id', '=', broadcast.eventId)
        .$castTo<string>(),
      store: 'app_store',
      purchasedAt: new Date(),
    }))
    .execute();
  const [prelimsUrl] = await openRenditions(deployment, subscriber, prelims.id);
  const [prelimsSegmentUrl] = await fetchPlaylistUrls(deployment, prelimsUrl);

  await admin.call(startSegment, { params: { id: String(main.segmentId) } });
  const [mainUrl] = await vi.waitFor(
    () => openRenditions(deployment, buyer, main.id),
    POLL_OPTIONS,
  );
  const getToken = (url: string) => String(new URL(url).pathname.split('/')[2]);
  const getStatus = async (url: string | URL) => (await deployment.fetch(url)).status;

  for (const segmentUrl of await fetchPlaylistUrls(deployment, mainUrl)) {
    expect([await getStatus(segmentUrl), await getStatus(segmentUrl)]).toEqual([200, 200]);
    const urlWithSubscriberToken = segmentUrl.replace(getToken(mainUrl), getToken(prelimsUrl));
    expect(await getStatus(urlWithSubscriberToken)).toBe(403);
    expect(await getStatus(urlWithSubscriberToken.replace(main.id, prelims.id))).toBe(403);
    expect(
      await getStatus(urlWithSubscriberToken.replace(main.id, `${prelims.id}/..%2F${main.id}`)),
    ).toBe(403);
  }
  expect(await getStatus(prelimsSegmentUrl)).toBe(200);

  await expect
    .poll(() => deployment.nginx.readLog('access'))
    .toMatch(new RegExp(`/media/-/${main.id}/90p/\\d+\\.ts" 200 .* HIT`));
  const logs =
    (await deployment.nginx.readLog('access')) + (await deployment.nginx.readLog('error'));
  expect(logs).not.toMatch(/\/(media|media-access|playlists)\/[^-]/);
});

test('on a throttled network the player drops to a lower rendition, and then returns', async () => {
  const { prelims } = await startLiveEvent('rtmp');
  const page = await watchVideo(prelims.id);
  const devTools = await page.context().newCDPSession(page);
  async function expectHeightAtThroughput(height: number, downloadThroughput: number) {
    const conditions = { offline: false, latency: 0, uploadThroughput: -1, downloadThroughput };
    await devTools.send('Network.emulateNetworkConditions', conditions);
    await expect.poll(() => readVideoState(page), POLL_OPTIONS).toMatchObject({ height });
    await expectVideoToPlay(page);
  }

  await expectHeightAtThroughput(180, -1);
  await expectHeightAtThroughput(90, 600_000 / 8);
  await expectHeightAtThroughput(180, -1);
});

test('playback survives an encoder outage, a killed ffmpeg and a killed worker, and so does the replay', async () => {
  const { params, prelims, publishUrl, encoder } = await startLiveEvent('srt');
  const [page, standbyWorker] = await Promise.all([
    watchVideo(prelims.id),
    deployment.startWorker(),
  ]);
  await expectCurrentPicture(page);

  await encoder.kill();
  const outageEndMs = Date.now() + OUTAGE_MS;
  await expect
    .poll(async () => (await readFrameReport(page)).slateFrameCount, POLL_OPTIONS)
    .toBeGreaterThan(10);
  await expect.poll(Date.now, POLL_OPTIONS).toBeGreaterThan(outageEndMs);
  startFeed(publishUrl);
  await expectCurrentPicture(page);

  const [ffmpegPid] = await listPackagerPids(deployment.worker);
  process.kill(Number(ffmpegPid), 'SIGKILL');
  await expectCurrentPicture(page);

  const [orphanPid] = await listPackagerPids(deployment.worker);
  expect(await listPackagerPids(standbyWorker)).toEqual([]);
  await deployment.worker.stop('SIGKILL');
  deployment.worker = standbyWorker;
  await expectCurrentPicture(page);
  expect(await listPackagerPids(standbyWorker)).toHaveLength(1);
  // In a container without an init process, an orphan that has exited remains as a zombie.
  const orphanState = await execa({ reject: false })`ps -o state= -p ${Number(orphanPid)}`;
  expect(orphanState.stdout).toMatch(/^Z?$/);

  await page.close();
  await admin.call(endBroadcast, { params });
  await expect
    .poll(() => admin.call(getVideo, { params: prelims }), POLL_OPTIONS)
    .toMatchObject({ kind: 'replay' });
  const { durationSec } = await admin.call(getVideo, { params: prelims });
  const replayPage = await watchVideo(prelims.id);
  await expectVideoToPlay(replayPage);
  const playedSec = await replayPage.locator('video').evaluate(async (video: HTMLVideoElement) => {
    video.playbackRate = 8;
    // The capture phase precedes the player's own handler, which opens the next video.
    const played = await new Promise<TimeRanges>((resolve) =>
      document.addEventListener('ended', () => resolve(video.played), true),
    );
    const durations = Array.from(played, (_, index) => played.end(index) - played.start(index));
    return durations.reduce((total, duration) => total + duration);
  });
  expect(durationSec).toBeGreaterThan((2 * OUTAGE_MS) / 1000);
  expect(playedSec).toBeGreaterThan(Number(durationSec) - 2);
});
