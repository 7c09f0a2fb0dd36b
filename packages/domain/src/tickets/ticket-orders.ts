import { MINUTE_MS } from '../time';

export const MAX_TICKETS_PER_ORDER = 8;
export const TICKET_RESERVATION_MS = 10 * MINUTE_MS;

export const TICKET_ORDER_STATUSES = ['pending', 'paid', 'failed', 'refunded'] as const;

/** Crockford's base 32, which has no I, L, O or U. */
const ORDER_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** At 5 bits per character, a code has 60 random bits. */
export const ORDER_CODE_LENGTH = 12;

/** Encodes `ORDER_CODE_LENGTH` random bytes as a code such as "7K2M-Q9XD-40VH". */
export function encodeOrderCode(randomBytes: Uint8Array): string {
  return normalizeOrderCode(
    Array.from(randomBytes, (byte) => ORDER_CODE_ALPHABET[byte % ORDER_CODE_ALPHABET.length]).join(
      '',
    ),
  );
}

/** Accepts a code as people type it: any case or separator, O for 0, and I or L for 1. */
export function normalizeOrderCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/(.{4})(?=.)/g, '$1-');
}
