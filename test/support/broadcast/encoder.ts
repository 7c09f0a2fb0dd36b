import type { BroadcastDetails } from '@combat/contract/admin';
import { formatOptions } from '@combat/server/modules/transcoding';
import { execa } from 'execa';

import { CLOCK_BIT_COUNT, CLOCK_HEIGHT_DIVISOR } from './frame-clock';

const FRAME_RATE = 30;

export interface FeedOptions {
  height?: number;
  hasAudio?: boolean;
}

export function getPublishUrl({ ingest }: BroadcastDetails, protocol: 'srt' | 'rtmp') {
  if (!ingest) throw new Error('broadcast.ingest is null');
  return protocol === 'srt' ? ingest.srtUrl : `${ingest.rtmpUrl}/${ingest.rtmpStreamKey}`;
}

export function publishFeed(url: string, options?: FeedOptions) {
  return startEncoder(['-f', url.startsWith('srt:') ? 'mpegts' : 'flv', url], options);
}

/** Encodes a test pattern in real time. Each frame shows the time at which it entered the encoder. */
export function startEncoder(
  outputArguments: string[],
  { height = 180, hasAudio = true }: FeedOptions = {},
) {
  const width = (height * 16) / 9;
  const clockFilters = [
    `color=size=${CLOCK_BIT_COUNT}x2:rate=${FRAME_RATE},format=gray,realtime=limit=60`,
    // geq can read the wall clock only through the frame's timestamp.
    "settb=1/1000,setpts=RTCTIME/1000,geq='255*mod(floor(round(T*1000)/pow(2,X)),2)'",
    `settb=1/${FRAME_RATE},setpts=N`,
    `scale=${width}:${height / CLOCK_HEIGHT_DIVISOR}:flags=neighbor`,
  ];
  const filterGraph = [
    // Noise makes each rendition use its whole bit rate, as camera pictures do.
    `testsrc2=size=${width}x${height}:rate=${FRAME_RATE},noise=c0s=20:c0f=t[pattern]`,
    `${clockFilters.join(',')}[clock]`,
    '[pattern][clock]overlay',
    ...(hasAudio ? ['sine'] : []),
  ];
  const encodingArguments = formatOptions({
    loglevel: 'error',
    filter_complex: filterGraph.join(';'),
    'c:v': 'libx264',
    preset: 'ultrafast',
    tune: 'zerolatency',
    g: 2 * FRAME_RATE,
    'b:v': '2500k',
    'c:a': 'aac',
  });
  const subprocess = execa('ffmpeg', [...encodingArguments, ...outputArguments], { reject: false });
  return {
    exit: subprocess.then(({ exitCode, stderr }) => ({ exitCode, stderr })),
    /** Stops it as a power cut would, without closing its stream. */
    async kill() {
      subprocess.kill('SIGKILL');
      await subprocess;
    },
  };
}
