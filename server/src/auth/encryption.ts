import { hkdfSync } from 'node:crypto';
import type { Settings } from '../settings.ts';

const KEY_LENGTH_BYTES = 32;

function deriveKey({ AUTH_SECRET }: Settings): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', AUTH_SECRET, '', 'encryption', KEY_LENGTH_BYTES));
}

/** Returns a compact JWE. Its key is derived from AUTH_SECRET, which no database dump contains. */
export async function encryptSecret(settings: Settings, plaintext: string): Promise<string> {
  const { CompactEncrypt } = await import('jose');
  return new CompactEncrypt(Buffer.from(plaintext))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings));
}

/** Returns null if `jwe` was encrypted with another AUTH_SECRET. */
export async function decryptSecret(settings: Settings, jwe: string): Promise<string | null> {
  const { compactDecrypt, errors } = await import('jose');
  try {
    const { plaintext } = await compactDecrypt(jwe, deriveKey(settings));
    return Buffer.from(plaintext).toString();
  } catch (error) {
    if (error instanceof errors.JWEDecryptionFailed) return null;
    throw error;
  }
}
