import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@varda/core/clock';
import { MAX_UPLOAD_PIXELS } from '@varda/core/media/media';
import { SERVER_DIRECTORY } from '../package-directory.ts';

const WORKER_PATH = join(SERVER_DIRECTORY, 'src/media/heic-worker.js');
const TIMEOUT_MS = 60 * SECOND_MS;

export interface DecodedHeic {
  width: number;
  height: number;
  /** Upright RGBA. Null if `width * height` exceeds `MAX_UPLOAD_PIXELS`. */
  pixels: Uint8ClampedArray | null;
}

/**
 * sharp has no HEVC codec, and the WebAssembly decoder is synchronous, so it runs in a worker
 * thread. Each image gets a new worker, because WebAssembly memory is freed only on exit.
 */
export async function decodeHeic(bytes: Buffer): Promise<DecodedHeic> {
  const worker = new Worker(WORKER_PATH, {
    workerData: { bytes, maxPixels: MAX_UPLOAD_PIXELS },
    execArgv: [],
    // The decoder prints parse errors, which would corrupt the JSON log.
    stdout: true,
  });
  try {
    const [image] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return image as DecodedHeic;
  } finally {
    await worker.terminate();
  }
}
