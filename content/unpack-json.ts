import { decompress } from 'fzstd';

/** Keeps `String.fromCharCode` below the engine's argument limit. */
const CHUNK_BYTES = 8192;

function decodeBase64(base64: string): Uint8Array {
  const binaryString = atob(base64);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryString.charCodeAt(index);
  return bytes;
}

function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    // A spread would run the iterator protocol for each byte.
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return text;
}

/** Reads a result of `packJson` in scripts/pack-json.ts. */
export function unpackJson<Value>(packedJson: string): Value {
  return JSON.parse(decodeLatin1(decompress(decodeBase64(packedJson)))) as Value;
}
