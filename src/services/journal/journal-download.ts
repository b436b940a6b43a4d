import {
  identificationsPageSchema,
  type Identification,
  type IdentificationsPage,
} from '@varda/core/identify/identification';
import { z } from 'zod';
import type { ApiClient } from '@/services/api/api-client';

const jpegSchema = z
  .custom<ArrayBuffer>()
  .transform((buffer) => new Uint8Array(buffer))
  .refine((bytes) => bytes[0] === 0xff && bytes[1] === 0xd8, 'response body is not a JPEG');

export async function fetchAllIdentifications(api: ApiClient): Promise<Identification[]> {
  const identifications: Identification[] = [];
  let cursor: string | null = null;
  do {
    const page: IdentificationsPage = await api.call('GET', '/identifications', {
      params: { cursor },
      reply: identificationsPageSchema,
    });
    identifications.push(...page.identifications);
    cursor = page.next;
  } while (cursor);
  return identifications;
}

export function fetchIdentificationImage(
  api: ApiClient,
  id: string
): Promise<Uint8Array<ArrayBuffer>> {
  return api.call('GET', `/identifications/${id}/image`, {
    responseType: 'arraybuffer',
    reply: jpegSchema,
  });
}
