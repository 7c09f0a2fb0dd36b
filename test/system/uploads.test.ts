import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { constants, getPriority, tmpdir } from 'node:os';
import path from 'node:path';

import { getVideo } from '@combat/contract';
import { listUploads } from '@combat/contract/admin';
import { chromium } from '@playwright/test';
import { execa, execaNode } from 'execa';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startDeployment } from '../support/broadcast/deployment';
import { fetchPlaylistUrls, openRenditions } from '../support/broadcast/live-event';
import { openViewerPage } from '../support/broadcast/viewer-page';
import { getChromiumLaunchOptions } from '../support/chromium';
import { expectVideoToPlay } from '../support/playback';
import { getFreePort } from '../support/ports';
import { getCliPath } from '../support/server-process';

const DURATION_SEC = 6;
const POLL_OPTIONS = { timeout: 90_000, interval: 100 };

const deployment = await startDeployment({ VIDEO_LADDER: '720:2000,90:100' });
const { admin, database, environment } = deployment;
await database.insertInto('promotions').values({ name: 'Ironclad' }).execute();
const browser = await chromium.launch(getChromiumLaunchOptions());
afterAll(async () => {
  await browser.close();
  await deployment.stop();
});

/** `files` maps each name to the ffmpeg output options that derive it from a 320 × 180 pattern. */
async function createSourceDirectory(files: Record<string, string>, durationSec = DURATION_SEC) {
  const directory = await mkdtemp(path.join(tmpdir(), 'combat-sources-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, options] of Object.entries(files)) {
    await execa({ cwd: directory })`ffmpeg -f lavfi -i testsrc2=320x180:r=50:d=${durationSec}
      -f lavfi -i sine=d=${durationSec} -preset ultrafast ${options.split(' ')} ${fileName}`;
  }
  return (fileName = '') => path.join(directory, fileName);
}

async function runUploadCommand(directory: string) {
  const commandArguments = ['upload-videos', directory, '--publish'];
  const options = { env: environment, nodeOptions: [], ipc: false, reject: false };
  return execaNode(await getCliPath(), commandArguments, options);
}

async function findUpload(fileName: string) {
  return (await admin.call(listUploads, { query: { q: fileName } })).items[0];
}

async function openPlayer(videoId: string) {
  const fan = await deployment.createSubscriber();
  const page = await openViewerPage(browser, `${deployment.url}/videos/${videoId}`, fan);
  onTestFinished(() => page.close());
  return { fan, page };
}

async function listServerFiles() {
  const { MEDIA_DIRECTORY, UPLOAD_DIRECTORY, TMPDIR } = environment;
  const listings = [MEDIA_DIRECTORY, UPLOAD_DIRECTORY, TMPDIR].map((directory) =>
    readdir(directory, { recursive: true }),
  );
  return (await Promise.all(listings))
    .flat()
    .filter((name) => name !== 'assets')
    .sort();
}

test('portrait, variable frame rate, interlaced, silent and 5.1 files play correctly', async () => {
  const getPath = await createSourceDirectory({
    '.landscape.mp4': '-r 30',
    'variable.mkv': '-vf select=lt(t\\,2)+not(mod(n\\,5)) -fps_mode vfr',
    'interlaced.mpg':
      '-vf scale=352:288,interlace,setdar=4/3 -flags +ilme+ildct -c:v mpeg2video -q:v 2',
    'silent.mp4': '-an',
    'surround.mov': '-af pan=5.1|FC=c0 -c:a ac3',
  });
  // ffmpeg 6 replaced the rotate tag with an input option.
  await execa`ffmpeg -display_rotation 90 -i ${getPath('.landscape.mp4')} -c copy ${getPath('portrait.mp4')}`.catch(
    () =>
      execa`ffmpeg -i ${getPath('.landscape.mp4')} -c copy -metadata:s:v rotate=90 ${getPath('portrait.mp4')}`,
  );

  expect((await runUploadCommand(getPath())).stdout).toContain('5 of 5 files are in the library.');
  expect((await runUploadCommand(getPath())).stdout).not.toMatch(/queued|transcoding/);
  expect((await admin.call(listUploads, { query: {} })).total).toBe(5);

  const expectedSizes = {
    portrait: [180, 320],
    variable: [320, 180],
    interlaced: [384, 288],
    silent: [320, 180],
    surround: [320, 180],
  } as const;
  for (const [title, [width, height]] of Object.entries(expectedSizes)) {
    const id = String((await findUpload(title))?.videoId);
    const video = await admin.call(getVideo, { params: { id } });
    expect(video.title).toBe(title);
    expect(video.durationSec).toBeOneOf([DURATION_SEC, DURATION_SEC + 1]);
    expect((await deployment.fetch(String(video.imageUrl))).headers.get('content-type')).toBe(
      'image/webp',
    );

    const { fan, page } = await openPlayer(id);
    const playback = await page.locator('video').evaluate(async (element: HTMLVideoElement) => {
      element.addEventListener('timeupdate', () => (element.playbackRate = 3));
      if (!element.ended)
        await new Promise((resolve) => element.addEventListener('ended', resolve));
      return { endSec: element.currentTime, aspectRatio: element.videoWidth / element.videoHeight };
    });
    await page.close();
    expect(playback.endSec, title).toBeCloseTo(DURATION_SEC, 0);
    expect(playback.aspectRatio, title).toBeCloseTo(width / height);

    const largestRenditionUrl = String((await openRenditions(deployment, fan, id)).at(-1));
    const [segmentUrl] = await fetchPlaylistUrls(deployment, largestRenditionUrl);
    const input = new Uint8Array(await (await deployment.fetch(segmentUrl)).arrayBuffer());
    const { stderr } = await execa({ input })`ffmpeg -i - -vf idet -af volumedetect -f null -`;
    expect(stderr).toContain(`${width}x${height} [SAR 1:1`);
    if (title === 'silent') expect(stderr).not.toContain('Audio:');
    else expect(stderr).toMatch(/48000 Hz, stereo.*mean_volume: -[23]\d/s);
    if (title === 'interlaced')
      expect(stderr).toMatch(/Multi frame detection: TFF: +\d BFF: +\d Progressive: +[1-9]\d/);
  }
});

test('a truncated file, a non-video or a playlist fails with its cause, and opens and leaves nothing', async () => {
  let connectionCount = 0;
  const listener = createServer((socket) => {
    connectionCount += 1;
    socket.destroy();
  });
  const port = await getFreePort();
  await once(listener.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());

  const getPath = await createSourceDirectory({
    '.private.ts': '-c:v libx264',
    'cut-data.mp4': '-movflags faststart',
    'cut-index.mp4': '-r 30',
    'cut.mkv': '-r 30',
    'sound.mp4': '-vn',
  });
  for (const filePath of ['cut-data.mp4', 'cut-index.mp4', 'cut.mkv'].map(getPath)) {
    await truncate(filePath, (await readFile(filePath)).length >> 1);
  }
  const formatPlaylist = (uri: string) =>
    `#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n${uri}\n#EXT-X-ENDLIST\n`;
  await writeFile(getPath('text.mp4'), 'Fight week schedule');
  await writeFile(getPath('url.mp4'), formatPlaylist(`http://127.0.0.1:${port}/0.ts`));
  await writeFile(getPath('file.mp4'), formatPlaylist(getPath('.private.ts')));
  // The concat format opens files beside itself even in its safe mode.
  await writeFile(getPath('concat.mp4'), 'ffconcat version 1.0\nfile private.ts\n');
  await cp(getPath('.private.ts'), path.join(environment.UPLOAD_DIRECTORY, 'private.ts'));
  const filesBefore = await listServerFiles();

  const { exitCode, stderr } = await runUploadCommand(getPath());

  const unsupported =
    'The file is not a video in a supported format, such as MP4, MOV, MKV or MXF.';
  expect(stderr.split('\n')).toEqual([
    `concat.mp4: ${unsupported}`,
    expect.stringMatching(/^cut-data.mp4: .* the picture ends after [23] of 6 seconds/),
    'cut-index.mp4: The file is incomplete: its index is missing.',
    expect.stringMatching(/^cut.mkv: .* the picture ends after [23] of 6 seconds/),
    `file.mp4: ${unsupported}`,
    'sound.mp4: The file has no video track.',
    `text.mp4: ${unsupported}`,
    `url.mp4: ${unsupported}`,
  ]);
  expect(exitCode).toBe(1);
  expect(connectionCount).toBe(0);
  await expect.poll(listServerFiles).toEqual(filesBefore);
});

test('a console upload resumes after a reload, transcodes at low priority and shows captions', async () => {
  const getPath = await createSourceDirectory(
    { 'Main_event.mp4': '-r 25 -vf noise=c0s=40:c0f=t -b:v 2500k' },
    40,
  );
  const page = await openViewerPage(browser, `${deployment.url}/admin/#/uploads`, admin);
  onTestFinished(() => page.close());
  page.on('dialog', (dialog) => dialog.accept());
  const sentOffsets: number[] = [];
  let isInterrupted = true;
  await page.route('**/content', async (route, request) => {
    const offset = Number(request.headers()['upload-offset'] ?? 0);
    if (isInterrupted && offset > 0) return route.abort();
    if (request.method() === 'PATCH') sentOffsets.push(offset);
    return route.continue();
  });

  await page.getByLabel('Upload videos').setInputFiles(getPath('Main_event.mp4'));
  await page.waitForEvent(
    'requestfailed',
    (request) => Number(request.headers()['upload-offset']) > 0,
  );
  await page.reload();
  isInterrupted = false;
  await page.getByText('Choose the same file to resume').waitFor();
  await page.getByLabel('Upload videos').setInputFiles(getPath('Main_event.mp4'));

  const getFfmpegPriority = async () =>
    getPriority(Number((await execa`pgrep -P ${deployment.worker.pid} -x ffmpeg`).stdout));
  await expect.poll(getFfmpegPriority, POLL_OPTIONS).toBe(constants.priority.PRIORITY_LOW);
  expect(sentOffsets).toEqual([0, 8 * 1024 * 1024]);

  const row = page.getByRole('row', { name: 'Main_event.mp4' });
  await row.getByRole('button', { name: 'Add captions' }).click(POLL_OPTIONS);
  await writeFile(getPath('en.vtt'), 'WEBVTT\n\n00:02.000 --> 00:39.000\nRound one\n');
  await page.getByLabel('Choose WebVTT file').setInputFiles(getPath('en.vtt'));
  await row.getByText('Ready, with captions in English').waitFor();

  const videoId = String((await findUpload('Main_event'))?.videoId);
  await expect(admin.call(getVideo, { params: { id: videoId } })).rejects.toMatchObject({
    status: 404,
  });
  await database.updateTable('videos').set({ isHidden: false }).where('id', '=', videoId).execute();
  const player = await openPlayer(videoId);
  await expectVideoToPlay(player.page);
  await player.page.keyboard.press('c');
  const readCue = () =>
    player.page.locator('video').evaluate((video: HTMLVideoElement) => {
      const cue = video.textTracks[0]?.cues?.[0] as VTTCue | undefined;
      return cue && { text: cue.text, startTime: cue.startTime };
    });
  await expect.poll(readCue).toEqual({ text: 'Round one', startTime: expect.closeTo(2, 0.7) });
});
