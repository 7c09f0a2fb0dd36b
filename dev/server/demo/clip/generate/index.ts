// Regenerates the committed clip and its manifest. Needs ffmpeg on PATH.
import { mkdir, mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Rendition } from '@combat/server/modules/media';
import { range } from 'es-toolkit';
import { execa } from 'execa';
import sharp from 'sharp';

import { CLIP_DURATION_SEC } from './choreography';
import { drawArena, drawFighters, FRAME_SIZE } from './draw-frame';

const CLIP_DIRECTORY = path.join(import.meta.dirname, '..');
const FRAME_RATE = 25;
const SEGMENT_DURATION_SEC = 2;
const RENDITION_HEIGHTS = [180, 360, 720];

async function renderFrames(frameDirectory: string): Promise<void> {
  const renderSvg = (svg: string, fileName: string): Promise<unknown> =>
    sharp(Buffer.from(svg))
      .png({ compressionLevel: 1 })
      .toFile(path.join(frameDirectory, fileName));
  await renderSvg(drawArena(), 'arena.png');
  for (const index of range(CLIP_DURATION_SEC * FRAME_RATE)) {
    await renderSvg(drawFighters(index / FRAME_RATE), `${index}.png`);
  }
}

async function encodeRendition(frameDirectory: string, height: number): Promise<Rendition> {
  const name = `${height}p`;
  const width = (height * FRAME_SIZE.width) / FRAME_SIZE.height;
  const outputDirectory = path.join(CLIP_DIRECTORY, name);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory);
  await execa({ cwd: frameDirectory })`ffmpeg -loglevel error
    -framerate ${FRAME_RATE} -i arena.png -framerate ${FRAME_RATE} -i %d.png
    -f lavfi -i anullsrc=sample_rate=48000:channel_layout=mono
    -filter_complex [0]loop=-1:1[arena];[arena][1]overlay,scale=${width}:${height},format=yuv420p
    -t ${CLIP_DURATION_SEC} -c:v libx264 -preset slow -profile:v high -level 3.1 -crf 32
    -g ${FRAME_RATE * SEGMENT_DURATION_SEC} -sc_threshold 0 -c:a aac
    -f hls -hls_time ${SEGMENT_DURATION_SEC} -hls_list_size 0
    -hls_segment_filename ${path.join(outputDirectory, '%d.mpegts')} ${name}.m3u8`;

  const fileNames = await readdir(outputDirectory);
  const files = await Promise.all(fileNames.map((file) => stat(path.join(outputDirectory, file))));
  const bandwidth = (8 * Math.max(...files.map((file) => file.size))) / SEGMENT_DURATION_SEC;
  return { name, width, height, bandwidth, codecs: 'avc1.64001f,mp4a.40.2' };
}

const frameDirectory = await mkdtemp(path.join(tmpdir(), 'demo-clip-'));
try {
  await renderFrames(frameDirectory);
  const renditions: Rendition[] = [];
  for (const height of RENDITION_HEIGHTS)
    renditions.push(await encodeRendition(frameDirectory, height));
  const manifest = {
    segmentCount: CLIP_DURATION_SEC / SEGMENT_DURATION_SEC,
    segmentDurationMs: SEGMENT_DURATION_SEC * 1000,
    renditions,
  };
  await writeFile(
    path.join(CLIP_DIRECTORY, 'manifest.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
} finally {
  await rm(frameDirectory, { recursive: true });
}
