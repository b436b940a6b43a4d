import type { Identification, IdentificationsPage } from '@varda/core/identify/identification';
import type { Context } from '../context.ts';
import { encodeKeyset, splitPage, type Keyset } from '../http/pagination.ts';
import { notFound } from '../http/refusal.ts';
import { clearMediaExpiry } from '../media/media.repo.ts';
import { deleteMedia, readImage } from '../media/media.service.ts';
import * as repo from './identify.repo.ts';

const PAGE_SIZE = 200;

export function toIdentification(
  { settings }: Context,
  row: repo.IdentificationRow
): Identification {
  return {
    id: row.id,
    userId: row.userId,
    mediaUrl: `${settings.PUBLIC_URL}/identifications/${row.id}/image`,
    name: row.name,
    scientificName: row.scientificName,
    type: row.type,
    confidence: row.confidence,
    explanation: row.explanation,
    language: row.language,
    isSaved: row.isSaved,
    createdAt: row.createdAt.toISOString(),
  };
}

async function getOwnRow(
  { db }: Context,
  userId: string,
  id: string
): Promise<repo.IdentificationRow> {
  const row = await repo.findIdentification(db, userId, id);
  if (!row) throw notFound(`identification with id ${id}`);
  return row;
}

export async function listIdentifications(
  context: Context,
  userId: string,
  before?: Keyset
): Promise<IdentificationsPage> {
  const rows = await repo.listIdentifications(context.db, userId, { before, limit: PAGE_SIZE + 1 });
  const { items, next } = splitPage(rows, PAGE_SIZE, ({ createdAt, id }) =>
    encodeKeyset(createdAt, id)
  );
  return { identifications: items.map((row) => toIdentification(context, row)), next };
}

export async function readIdentificationImage(
  context: Context,
  userId: string,
  id: string
): Promise<Buffer> {
  const { mediaId } = await getOwnRow(context, userId, id);
  return readImage(context, mediaId, 'full');
}

export async function saveIdentification(
  context: Context,
  userId: string,
  id: string
): Promise<Identification> {
  const row = await getOwnRow(context, userId, id);
  await clearMediaExpiry(context.db, row.mediaId);
  return toIdentification(context, { ...row, isSaved: true });
}

export async function deleteIdentification(
  context: Context,
  userId: string,
  id: string
): Promise<void> {
  const { mediaId } = await getOwnRow(context, userId, id);
  await deleteMedia(context, mediaId);
}

export async function exportIdentifications(
  context: Context,
  userId: string
): Promise<Identification[]> {
  const rows = await repo.listIdentifications(context.db, userId, {
    limit: Number.MAX_SAFE_INTEGER,
  });
  return rows.map((row) => toIdentification(context, row));
}
