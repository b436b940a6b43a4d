import { MAX_UPLOAD_BYTES, MAX_UPLOAD_PIXELS } from '@varda/core/media/media';
import { Refusal } from '../http/refusal.ts';

export function createTooLargeError(): Refusal {
  return new Refusal(413, 'too_large', `file exceeds ${MAX_UPLOAD_BYTES} bytes`);
}

export function createTooManyPixelsError(width: number, height: number): Refusal {
  const message = `image of ${width} x ${height} exceeds ${MAX_UPLOAD_PIXELS} pixels`;
  return new Refusal(413, 'too_many_pixels', message);
}

export function createUnsupportedImageError(): Refusal {
  return new Refusal(415, 'unsupported_type', 'file is not a decodable JPEG, PNG or HEIC image');
}
