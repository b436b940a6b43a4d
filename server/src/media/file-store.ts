import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const VARIANTS = ['full', 'thumbnail'] as const;
export type Variant = (typeof VARIANTS)[number];
export type ImageVariants = Record<Variant, Buffer>;

/** Files are sharded over 256 subdirectories by the first byte of `mediaId`. */
function getFilePath(mediaDirectory: string, mediaId: string, variant: Variant): string {
  return join(mediaDirectory, mediaId.slice(0, 2), `${mediaId}.${variant}.jpg`);
}

/** Resolves once every variant is flushed to disk. A failure can leave partial files. */
export async function writeMediaFiles(
  mediaDirectory: string,
  mediaId: string,
  variants: ImageVariants
): Promise<void> {
  for (const variant of VARIANTS) {
    const path = getFilePath(mediaDirectory, mediaId, variant);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, variants[variant], { flush: true, mode: 0o640 });
  }
}

/** Resolves with null if the file does not exist. */
export async function readMediaFile(
  mediaDirectory: string,
  mediaId: string,
  variant: Variant
): Promise<Buffer | null> {
  try {
    return await readFile(getFilePath(mediaDirectory, mediaId, variant));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export async function deleteMediaFiles(mediaDirectory: string, mediaId: string): Promise<void> {
  for (const variant of VARIANTS) {
    await rm(getFilePath(mediaDirectory, mediaId, variant), { force: true });
  }
}
