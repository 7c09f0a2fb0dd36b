import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import { deriveKey } from '../../config/derive-key';

export function hashCode(secretKey: string, challengeId: string, code: string): Buffer {
  return computeHmac(secretKey, 'sign-in code', [challengeId, code]);
}

/** The token proves that its holder once signed in as `email`. It grants no access. */
export function createDeviceToken(secretKey: string, email: string): string {
  const deviceId = randomBytes(16).toString('base64url');
  return `${deviceId}.${computeHmac(secretKey, 'device token', [email, deviceId]).toString('base64url')}`;
}

/** A known device has its own limits; all other devices share those of the address. */
export function getLimitKey(secretKey: string, email: string, deviceToken = ''): Buffer {
  const [deviceId = '', encodedSignature = ''] = deviceToken.split('.');
  const signature = Buffer.from(encodedSignature, 'base64url');
  const expectedSignature = computeHmac(secretKey, 'device token', [email, deviceId]);
  const isKnownDevice =
    signature.length === expectedSignature.length && timingSafeEqual(signature, expectedSignature);
  return computeHmac(secretKey, 'sign-in limit', isKnownDevice ? [email, deviceId] : [email]);
}

function computeHmac(secretKey: string, purpose: string, values: string[]): Buffer {
  return createHmac('sha256', deriveKey(secretKey, purpose))
    .update(JSON.stringify(values))
    .digest();
}
