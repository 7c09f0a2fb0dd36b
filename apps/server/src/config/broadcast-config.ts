import { existsSync } from 'node:fs';

import { z } from 'zod';

const ladderStepSchema = z.object({
  /** Of a 16:9 landscape picture. */
  height: z.int().min(90).max(1080),
  videoKbps: z.int().min(50).max(20_000),
});
export type LadderStep = z.output<typeof ladderStepSchema>;

const ladderSchema = z
  .string()
  .regex(/^\d+:\d+(,\d+:\d+){0,7}$/, 'Expected 1 to 8 height:kbps pairs, such as 720:3000,360:800')
  .transform((text) =>
    text.split(',').map((pair) => {
      const [height = 0, videoKbps = 0] = pair.split(':').map(Number);
      return { height, videoKbps };
    }),
  )
  .pipe(z.array(ladderStepSchema));

function createOriginSchema(protocol: RegExp): z.ZodType<string, string> {
  return z.url({ protocol }).transform((url) => url.replace(/\/$/, ''));
}

export const broadcastConfigSchema = z.object({
  FFMPEG_PATH: z.string().default('ffmpeg'),
  FFPROBE_PATH: z.string().default('ffprobe'),
  VIDEO_LADDER: ladderSchema.prefault('1080:6000,720:3200,480:1300,270:450'),
  /** MediaMTX's control API. Live ingest is disabled without it. */
  MEDIAMTX_API_URL: createOriginSchema(/^https?$/).optional(),
  /** The address at which workers read from MediaMTX. */
  MEDIAMTX_RTMP_URL: createOriginSchema(/^rtmp$/).default('rtmp://127.0.0.1:1935'),
  /** The addresses that encoders publish to. The defaults use the host of PUBLIC_URL. */
  INGEST_RTMP_URL: createOriginSchema(/^rtmps?$/).optional(),
  INGEST_SRT_URL: createOriginSchema(/^srt$/).optional(),
  /** An image that replaces the built-in slate. */
  SLATE_IMAGE_PATH: z.string().refine(existsSync, 'No such file').optional(),
  /** Holds uploads until they are transcoded. API and worker processes must share it. */
  UPLOAD_DIRECTORY: z.string().default('.data/uploads'),
  MAX_UPLOAD_GIGABYTES: z.coerce.number().positive().default(100),
});
export type BroadcastConfig = z.output<typeof broadcastConfigSchema>;
