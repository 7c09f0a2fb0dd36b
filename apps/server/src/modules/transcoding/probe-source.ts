import { text } from 'node:stream/consumers';

import type { BroadcastConfig } from '../../config/broadcast-config';
import { startProgram } from './programs';
import { parseSourceFormat, type SourceFormat } from './source-format';

/** Resolves to undefined when the source has no video. */
export async function probeSource(
  { FFPROBE_PATH }: BroadcastConfig,
  inputArguments: readonly string[],
  signal: AbortSignal,
): Promise<SourceFormat | undefined> {
  const { subprocess, assertSuccess } = startProgram(
    FFPROBE_PATH,
    ['-loglevel', 'error', '-show_streams', '-show_format', '-of', 'json', ...inputArguments],
    { signal },
  );
  const [output] = await Promise.all([text(subprocess.stdout), assertSuccess()]);
  return parseSourceFormat(JSON.parse(output));
}
