import { Zstd } from '@hpcc-js/wasm-zstd';

// Hermes stores a string with any non-ASCII character as UTF-16, so bundled data is Zstandard in
// Base64. The bytes are Latin-1, which decodes without the slow TextDecoder polyfill.

const COMPRESSION_LEVEL = 19;
const zstd = await Zstd.load();

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Serializes `value` to an ASCII string that `unpackJson` reads. */
export function packJson(value: unknown): string {
  const json = JSON.stringify(value).replace(/[\u0100-\uffff]/g, escapeCharacter);
  const compressedBytes = zstd.compress(Buffer.from(json, 'latin1'), COMPRESSION_LEVEL);
  return Buffer.from(compressedBytes).toString('base64');
}
