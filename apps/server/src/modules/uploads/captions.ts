import { isUtf8 } from 'node:buffer';

import { ApiError } from '@combat/contract';
import { z } from 'zod';

import { createFieldError } from '../../http/errors';
import type { ServerContext } from '../../server-context';
import { getCaptionsKey } from '../media';
import { FIRST_FRAME_TIMESTAMP } from '../transcoding';
import { loadUpload } from './uploads';

const SIGNATURE_PATTERN = /^WEBVTT(?:[ \t].*)?\n/;
/** The signature line and the metadata lines that follow it. */
const HEADER_PATTERN = /^(?:(?!.*-->).+\n)+\n*/;
const CUE_TIMING_PATTERN = /^(\d+:)?\d\d:\d\d\.\d{3}[ \t]+-->[ \t]+(\d+:)?\d\d:\d\d\.\d{3}/m;

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export const captionLanguageSchema = z
  .string()
  .regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/, 'Expected a tag such as en or pt-BR');

/** Stores the file of a caption track, and returns what `attachCaptions` needs. */
export async function storeCaptions(
  { database, mediaStore }: ServerContext,
  { id, language }: { id: string; language: string },
  content: Buffer,
): Promise<{ assetId: string; language: string; label: string }> {
  const { status, assetId } = await loadUpload(database, id);
  if (status !== 'ready' || !assetId) {
    throw new ApiError(409, 'upload_not_ready', 'Add captions after the video is transcoded.');
  }
  await mediaStore.putObject(getCaptionsKey(assetId, language), alignCaptions(content));
  return { assetId, language, label: languageNames.of(language) ?? language };
}

/** Replaces the header with one that maps cue time 0 to the video's first frame (RFC 8216, 3.5). */
function alignCaptions(content: Buffer): Buffer {
  if (!isUtf8(content)) throw createFieldError('file', 'Expected UTF-8 text');
  const text = new TextDecoder().decode(content).replace(/\r\n?/g, '\n');
  if (!SIGNATURE_PATTERN.test(text)) {
    throw createFieldError('file', 'Expected a WebVTT file, whose first line is WEBVTT');
  }
  if (!CUE_TIMING_PATTERN.test(text)) throw createFieldError('file', 'The file has no cues');
  const header = `WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:${FIRST_FRAME_TIMESTAMP},LOCAL:00:00:00.000\n\n`;
  return Buffer.from(text.replace(HEADER_PATTERN, header));
}
