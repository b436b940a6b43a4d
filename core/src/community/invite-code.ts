/** Crockford's Base32, which omits I, L, O and U. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/invite\/([a-z0-9-]+)/i;
const SEPARATORS = /[\s.\u200b-\u2015-]/g;

/** Formats `7KQ2M9XD` as `7KQ2-M9XD`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/**
 * Returns the canonical code if `text` is an invite code or contains an invite link, else null.
 * It ignores case and separators, and reads O as 0, and I or L as 1.
 */
export function parseInviteCode(text: string): string | null {
  const code = (LINK_PATTERN.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}
