import type { ImageStore } from './photo-provider';

/** Lists the files before the references, so a concurrent import is never taken for an orphan. */
export async function deleteOrphanImages(
  store: ImageStore,
  listReferencedIds: () => Promise<string[]>
): Promise<void> {
  const storedIds = await store.listIds();
  if (storedIds.length === 0) return;
  const referencedIds = new Set(await listReferencedIds());
  for (const id of storedIds) {
    if (!referencedIds.has(id)) await store.deleteImage(id);
  }
}

export function deleteAllImages(store: ImageStore): Promise<void> {
  return deleteOrphanImages(store, async () => []);
}
