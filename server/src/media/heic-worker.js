// Plain JavaScript, so that the worker thread starts without a TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const [image] = await decodeHeic.all({ buffer: workerData.bytes });
const { width, height } = image;

if (width * height > workerData.maxPixels) {
  parentPort.postMessage({ width, height, pixels: null });
} else {
  const { data } = await image.decode();
  parentPort.postMessage({ width, height, pixels: data }, [data.buffer]);
}
