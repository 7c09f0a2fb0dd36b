import { createHmac, timingSafeEqual } from 'node:crypto';

import { addMs, HOUR_MS, MINUTE_MS } from '@combat/domain';
import { memoize } from 'es-toolkit';

import { deriveKey } from '../../config/derive-key';
import type { ServerConfig } from '../../config/server-config';
import type { PlaylistType } from '../media';

const HLS_URL_LIFETIME_MS = 5 * MINUTE_MS;
export const PLAYBACK_TOKEN_LIFETIME_MS = 12 * HOUR_MS;
const PREVIEW_TOKEN_LIFETIME_MS = HOUR_MS;

/** The subject of a staff preview's tokens, which have no playback session. */
export const PREVIEW_SUBJECT = 'preview';

type TokenConfig = Pick<ServerConfig, 'SECRET_KEY' | 'PUBLIC_URL'>;

/** An `entry` token opens the multivariant playlist, whose URIs carry a `media` token. */
type TokenPurpose = 'entry' | 'media';

export interface MediaGrant {
  /** A playback session's id, or `PREVIEW_SUBJECT`. */
  subject: string;
  /** A video's id; a preview also takes a media asset's. */
  sourceId: string;
  expiresAtMs: number;
}

const getSigningKey = memoize((secretKey: string) => deriveKey(secretKey, 'media-token'));

function signToken(config: TokenConfig, purpose: TokenPurpose, grant: MediaGrant): string {
  const claims = `${grant.subject}.${grant.expiresAtMs}`;
  const signature = createHmac('sha256', getSigningKey(config.SECRET_KEY))
    .update(`${purpose} ${grant.sourceId} ${claims}`)
    .digest('base64url');
  return `${claims}.${signature}`;
}

/** Undefined for a token that is altered, expired, or issued for another purpose or source. */
export function verifyToken(
  config: TokenConfig,
  purpose: TokenPurpose,
  { token, sourceId }: { token: string; sourceId: string },
): MediaGrant | undefined {
  const [subject = '', expiresAtText] = token.split('.');
  const grant = { subject, sourceId, expiresAtMs: Number(expiresAtText) };
  const actual = Buffer.from(token);
  const expected = Buffer.from(signToken(config, purpose, grant));
  const isSignatureValid = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isSignatureValid && Date.now() < grant.expiresAtMs ? grant : undefined;
}

export function createHlsUrl(
  config: TokenConfig,
  { subject, sourceId }: Omit<MediaGrant, 'expiresAtMs'>,
  type: PlaylistType,
): { hlsUrl: string; expiresAt: Date } {
  const expiresAt = addMs(Date.now(), HLS_URL_LIFETIME_MS);
  const token = signToken(config, 'entry', { subject, sourceId, expiresAtMs: expiresAt.getTime() });
  const hlsUrl = `${config.PUBLIC_URL}/v1/playlists/${token}/${sourceId}/${type}.m3u8`;
  return { hlsUrl, expiresAt };
}

/** Opens a video, or a whole media asset, without an entitlement. Give it to staff only. */
export function createPreviewUrl(
  config: TokenConfig,
  sourceId: string,
  type: PlaylistType,
): string {
  return createHlsUrl(config, { subject: PREVIEW_SUBJECT, sourceId }, type).hlsUrl;
}

/** The token is in the path, because native players neither refresh one nor pass on a query. */
export function createMediaPathPrefix(config: TokenConfig, entryGrant: MediaGrant): string {
  const lifetimeMs =
    entryGrant.subject === PREVIEW_SUBJECT ? PREVIEW_TOKEN_LIFETIME_MS : PLAYBACK_TOKEN_LIFETIME_MS;
  const expiresAtMs = entryGrant.expiresAtMs - HLS_URL_LIFETIME_MS + lifetimeMs;
  return `/media/${signToken(config, 'media', { ...entryGrant, expiresAtMs })}/${entryGrant.sourceId}`;
}
