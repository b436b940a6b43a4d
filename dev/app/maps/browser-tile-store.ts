import { splitIntoBatches } from '@varda/core/split-into-batches';
import type { TileStore } from '@/services/maps/map-provider';
import { listTiles } from '@/services/maps/tiles';
import { apiUrl } from '../api-url';
import { MAX_TILE_ZOOM } from './base-style';

/** Base64 vector tiles by `z/x/y`. Cache Storage holds one such object per pack. */
type EncodedTiles = Record<string, string>;

const CACHE_NAME = 'varda.dev.map-packs';
const TILES_PER_REQUEST = 100;

let storedTiles: Promise<EncodedTiles> | undefined;

function toCacheKey(packName: string): string {
  return `/map-pack?${new URLSearchParams({ packName })}`;
}

async function readStoredTiles(): Promise<EncodedTiles> {
  const responses = await (await caches.open(CACHE_NAME)).matchAll();
  return Object.assign({}, ...(await Promise.all(responses.map((response) => response.json()))));
}

async function fetchTiles(tileKeys: string[], signal: AbortSignal): Promise<EncodedTiles> {
  const response = await fetch(`${apiUrl}/dev/map-tiles?keys=${tileKeys.join(',')}`, { signal });
  if (!response.ok) throw new Error(`GET /dev/map-tiles returned status ${response.status}`);
  return response.json();
}

/** Reads the tile at `tileKey` from the downloaded packs, or else from the dev server. */
export async function loadTile(tileKey: string, signal: AbortSignal): Promise<ArrayBuffer> {
  storedTiles ??= readStoredTiles();
  const base64 = (await storedTiles)[tileKey] ?? (await fetchTiles([tileKey], signal))[tileKey];
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}

export const browserTileStore: TileStore = {
  async listPackNames() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.flatMap(({ url }) => new URL(url).searchParams.getAll('packName'));
  },

  async downloadPack(name, { bounds, minZoom, maxZoom }, { signal, onProgress }) {
    const tileKeys: string[] = [];
    for (let zoom = minZoom; zoom <= Math.min(maxZoom, MAX_TILE_ZOOM); zoom++) {
      tileKeys.push(...listTiles(bounds, zoom).map(([x, y]) => `${zoom}/${x}/${y}`));
    }
    const tiles: EncodedTiles = {};
    let sizeBytes = 0;
    for (const batchKeys of splitIntoBatches(tileKeys, TILES_PER_REQUEST)) {
      const batch = await fetchTiles(batchKeys, signal);
      Object.assign(tiles, batch);
      sizeBytes += JSON.stringify(batch).length;
      onProgress({ fraction: Object.keys(tiles).length / tileKeys.length, sizeBytes });
    }
    await (await caches.open(CACHE_NAME)).put(toCacheKey(name), Response.json(tiles));
    storedTiles = undefined;
    return sizeBytes;
  },

  async deletePack(name) {
    await (await caches.open(CACHE_NAME)).delete(toCacheKey(name));
    storedTiles = undefined;
  },
};
