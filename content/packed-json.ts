import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate/browser';

// Hermes stores a string with any non-ASCII character as UTF-16, so the catalogue is bundled as
// deflated Base64. The bytes are Latin-1, which decodes without the slow TextDecoder polyfill.

const IS_LATIN_1 = true;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Serializes `value` to an ASCII string that `unpackJson` reads. */
export function packJson(value: unknown): string {
  const json = JSON.stringify(value).replace(/[\u0100-\uffff]/g, escapeCharacter);
  const deflatedBytes = deflateSync(strToU8(json, IS_LATIN_1), { level: 9 });
  return btoa(strFromU8(deflatedBytes, IS_LATIN_1));
}

export function unpackJson<Value>(packedJson: string): Value {
  const bytes = inflateSync(strToU8(atob(packedJson), IS_LATIN_1));
  return JSON.parse(strFromU8(bytes, IS_LATIN_1)) as Value;
}
