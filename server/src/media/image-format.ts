export type ImageFormat = 'jpeg' | 'png' | 'heic';

/** Detects the format from the file signature, so no other decoder ever parses an upload. */
export function detectImageFormat(bytes: Buffer): ImageFormat | null {
  const signature = bytes.toString('latin1', 0, 12);
  if (signature.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (signature.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (/^ftyp(heic|heix|hevc|hevx|mif1|msf1)$/.test(signature.slice(4))) return 'heic';
  return null;
}
