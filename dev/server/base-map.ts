import type { Server } from '@varda/server/create-server';
import { z } from 'zod';
import type { TileEncoder } from './base-map-tiles.ts';
import { OPEN } from './stand-in.ts';

const MAX_TILES_PER_REQUEST = 100;

const tileKeySchema = z.string().regex(/^(\d|1[01])\/\d{1,4}\/\d{1,4}$/);
const querystring = z.object({
  keys: z
    .string()
    .transform((keys) => keys.split(','))
    .pipe(z.array(tileKeySchema).max(MAX_TILES_PER_REQUEST)),
});

/** Serves the browser map's base64 vector tiles by `z/x/y`, for zoom levels 0 to 11. */
export function addBaseMap({ api }: Server): void {
  let tileEncoder: Promise<TileEncoder> | undefined;

  api.get('/dev/map-tiles', { ...OPEN, schema: { querystring } }, async ({ query }) => {
    tileEncoder ??= import('./base-map-tiles.ts').then((module) => module.createTileEncoder());
    const encodeTile = await tileEncoder;
    return Object.fromEntries(query.keys.map((key) => [key, encodeTile(key)]));
  });
}
