import { timingSafeEqual } from 'node:crypto';
import { DAY_MS } from '@varda/core/clock';
import { idSchema } from '@varda/core/fields';
import type { Identification } from '@varda/core/identify/identification';
import { z } from 'zod';
import { computeHmac } from '../auth/hmac.ts';
import type { Context } from '../context.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { exportIdentifications, readIdentificationImage } from '../identify/journal.service.ts';

const LINK_TTL_MS = DAY_MS;

export const imageLinkSchema = z.object({
  id: idSchema,
  userId: idSchema,
  expiresAtMs: z.string().regex(/^\d{1,14}$/),
  signature: z.string().regex(/^[\w-]{43}$/),
});
type ImageLink = z.infer<typeof imageLinkSchema>;

function signLink({ settings }: Context, link: Omit<ImageLink, 'signature'>): string {
  return computeHmac(settings, 'export', `${link.userId}:${link.id}:${link.expiresAtMs}`);
}

/** Replaces each `mediaUrl`, which needs a bearer token, with a signed link that a browser can open. */
export async function exportIdentificationsWithLinks(
  context: Context,
  userId: string
): Promise<Identification[]> {
  const expiresAtMs = String(context.clock.now().getTime() + LINK_TTL_MS);
  const identifications = await exportIdentifications(context, userId);
  return identifications.map((identification) => {
    const link = { id: identification.id, userId, expiresAtMs };
    const query = new URLSearchParams({ ...link, signature: signLink(context, link) });
    return { ...identification, mediaUrl: `${context.settings.PUBLIC_URL}/media/export?${query}` };
  });
}

export async function readLinkedImage(context: Context, link: ImageLink): Promise<Buffer> {
  const expectedSignature = Buffer.from(signLink(context, link));
  if (!timingSafeEqual(Buffer.from(link.signature), expectedSignature)) throw notFound('image');
  if (Number(link.expiresAtMs) <= context.clock.now().getTime()) {
    throw new Refusal(410, 'link_expired', 'expiresAtMs has passed; a new export has new links');
  }
  return readIdentificationImage(context, link.userId, link.id);
}
