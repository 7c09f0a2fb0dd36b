import { hkdfSync } from 'node:crypto';

/** Derives an independent 256-bit key for each `purpose` from `SECRET_KEY`. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
}
