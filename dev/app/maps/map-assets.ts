import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { MAP_IMAGES } from '@/components/map/map-images';
import type { MapViewProps } from '@/services/maps/map-provider';
import { BOLD_FONT, LABEL_FONT } from '@/services/maps/style/labels';

type MapImages = MapViewProps['images'];
type NamedBitmap = [name: string, bitmap: ImageBitmap];

const bitmapCache = new Map<MapImages, Promise<NamedBitmap[]>>();
let fontsLoaded: Promise<unknown> | undefined;

async function fetchBitmap([name, assetModule]: [string, number]): Promise<NamedBitmap> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return [name, await createImageBitmap(await response.blob())];
}

/** Without a `glyphs` URL MapLibre reads `text-font` as CSS families. Inter takes those names. */
function registerFont([family]: string[]): Promise<FontFace> {
  const source = `url("${Asset.fromModule(Inter_600SemiBold).uri}")`;
  const font = new FontFace(family, source, { weight: '100 900' });
  document.fonts.add(font);
  return font.load();
}

/** Loads the fonts and `images`, each once. */
export async function loadMapAssets(images: MapImages): Promise<NamedBitmap[]> {
  fontsLoaded ??= Promise.all([LABEL_FONT, BOLD_FONT].map(registerFont));
  const bitmapsLoaded =
    bitmapCache.get(images) ?? Promise.all(Object.entries(images).map(fetchBitmap));
  bitmapCache.set(images, bitmapsLoaded);
  const [bitmaps] = await Promise.all([bitmapsLoaded, fontsLoaded]);
  return bitmaps;
}

/** Loads the assets of the system's theme before a map needs them. */
export async function preloadMapAssets(): Promise<void> {
  const isSystemDark = matchMedia('(prefers-color-scheme: dark)').matches;
  await loadMapAssets(MAP_IMAGES[isSystemDark ? 'dark' : 'light']);
}
