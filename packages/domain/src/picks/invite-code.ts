/** Omits 0, 1, I, L and O, which are confused when a code is read aloud or retyped. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

/** Accepts a code in any letter case with spaces or hyphens, or an invite link that ends in one. */
export function normalizeInviteCode(text: string): string {
  const [path = ''] = text.split(/[?#]/);
  return path
    .slice(path.lastIndexOf('/') + 1)
    .replace(/[\s-]/g, '')
    .toUpperCase();
}
