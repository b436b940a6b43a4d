import type { PackDownloadOptions, TileArea, TileStore } from '@/services/maps/map-provider';

export const PACK_SIZE_BYTES = 2_000_000;

/** An in-memory tile store. `setDownloadMode` selects the outcome of subsequent pack downloads. */
export function createMemoryMaps() {
  const storedPacks = new Map<string, TileArea>();
  const requests: ({ name: string } & PackDownloadOptions)[] = [];
  let downloadMode: 'complete' | 'fail' | 'hang' = 'complete';
  let remainingSuccessCount = 0;

  const tileStore: TileStore = {
    listPackNames: async () => [...storedPacks.keys()],
    deletePack: async (name) => void storedPacks.delete(name),
    async downloadPack(name, area, options) {
      requests.push({ name, ...options });
      const mode = remainingSuccessCount-- > 0 ? 'complete' : downloadMode;
      if (mode === 'fail') throw new Error(`download of pack ${name} failed`);
      if (mode === 'hang') {
        await new Promise((_resolve, reject) => {
          options.signal.addEventListener('abort', () => reject(options.signal.reason));
        });
      }
      storedPacks.set(name, area);
      return PACK_SIZE_BYTES;
    },
  };

  return {
    MapView: () => null,
    tileStore,
    storedPacks,
    requests,
    setDownloadMode(mode: typeof downloadMode, { afterPackCount = 0 } = {}) {
      downloadMode = mode;
      remainingSuccessCount = afterPackCount;
    },
  };
}
