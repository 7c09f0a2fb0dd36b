/** Runs in the page. Reads the clock in each frame that a video element presents. */
import { CLOCK_BIT_COUNT, CLOCK_HEIGHT_DIVISOR, type FrameReport } from './frame-clock';

const CHANNEL_COUNT = 4;
const MIN_BRIGHT_VALUE = 128;

const report: FrameReport = { slateFrameCount: 0, stallCount: 0 };
const observedVideos = new WeakSet<HTMLVideoElement>();
const canvas = new OffscreenCanvas(CLOCK_BIT_COUNT, CLOCK_HEIGHT_DIVISOR);
const context = canvas.getContext('2d', { willReadFrequently: true })!;
context.imageSmoothingEnabled = false;

function readLatencyMs(video: HTMLVideoElement) {
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
  const redValues = data.filter((_, index) => index % CHANNEL_COUNT === 0);
  const bits = Array.from(redValues, (value) => Number(value >= MIN_BRIGHT_VALUE));
  // The bottom row is black only on the slate.
  if (!bits.slice(-CLOCK_BIT_COUNT).includes(1)) return undefined;
  const clockMs = parseInt(bits.slice(0, CLOCK_BIT_COUNT).reverse().join(''), 2);
  return (Date.now() - clockMs) % 2 ** CLOCK_BIT_COUNT;
}

function observeFrames(video: HTMLVideoElement) {
  video.requestVideoFrameCallback(() => {
    report.firstFrameAtMs ??= performance.now();
    report.latencyMs = readLatencyMs(video);
    if (report.latencyMs === undefined) report.slateFrameCount += 1;
    else report.feedClockEpochMs = Date.now() - report.latencyMs;
    observeFrames(video);
  });
}

function observeVideo({ target: video }: Event) {
  if (!(video instanceof HTMLVideoElement) || observedVideos.has(video)) return;
  observedVideos.add(video);
  observeFrames(video);
  const countStalls = () => video.addEventListener('waiting', () => (report.stallCount += 1));
  video.addEventListener('playing', countStalls, { once: true });
}

window.frameReport = report;
document.addEventListener('click', () => (report.clickedAtMs = performance.now()), true);
document.addEventListener('loadstart', observeVideo, true);
