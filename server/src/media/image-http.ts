import { MAX_UPLOAD_BYTES } from '@varda/core/media/media';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal.ts';
import { createTooLargeError } from './media-errors.ts';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { files: 1, fileSize: MAX_UPLOAD_BYTES, fields: 8, fieldSize: 256 };

interface ImageUpload {
  bytes: Buffer;
  fields: Record<string, unknown>;
}

/** Reads a multipart body with one file. Throws a 400, 413 or 415 error. */
export async function readImageUpload(request: FastifyRequest): Promise<ImageUpload> {
  if (!request.isMultipart()) {
    throw new Refusal(415, 'unsupported_type', 'content-type must be multipart/form-data');
  }
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }

  let bytes: Buffer | undefined;
  const fields: ImageUpload['fields'] = {};
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    const { code, message } = error as FastifyError;
    if (code === 'FST_REQ_FILE_TOO_LARGE') throw createTooLargeError();
    throw new Refusal(400, 'invalid', `multipart body is invalid: ${message}`);
  }
  if (!bytes) throw new Refusal(400, 'invalid', 'multipart field "file" is missing');
  return { bytes, fields };
}

export function sendJpeg(reply: FastifyReply, jpeg: Buffer, cacheControl: string): FastifyReply {
  return reply.type('image/jpeg').header('cache-control', cacheControl).send(jpeg);
}
