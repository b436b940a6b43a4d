import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { BOLD_FONT, LABEL_FONT } from '@/services/maps/style/labels';

const bitmapsByUri = new Map<string, Promise<ImageBitmap>>();
let fontsLoaded: Promise<unknown> | undefined;

async function fetchBitmap(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

export function loadBitmap(assetModule: number): Promise<ImageBitmap> {
  const { uri } = Asset.fromModule(assetModule);
  const bitmap = bitmapsByUri.get(uri) ?? fetchBitmap(uri);
  bitmapsByUri.set(uri, bitmap);
  return bitmap;
}

function registerFont([family]: string[]): Promise<FontFace> {
  const source = `url("${Asset.fromModule(Inter_600SemiBold).uri}")`;
  const font = new FontFace(family, source, { weight: '100 900' });
  document.fonts.add(font);
  return font.load();
}

/** Without a `glyphs` URL MapLibre reads `text-font` as CSS families. Inter takes those names. */
export function loadFonts(): Promise<unknown> {
  fontsLoaded ??= Promise.all([LABEL_FONT, BOLD_FONT].map(registerFont));
  return fontsLoaded;
}
