import { pointSchema, type Point } from '@varda/core/geo';
import type { Server } from '@varda/server/create-server';
import { OPEN } from './stand-in.ts';

/** A position, set in the dev console, that overrides geolocation in every browser app. */
export function addDevPosition({ api }: Server): void {
  let point: Point | null = null;

  api.get('/dev/position', OPEN, () => ({ point }));
  api.put('/dev/position', { ...OPEN, schema: { body: pointSchema } }, ({ body }) => {
    point = body;
    return { point };
  });
  api.delete('/dev/position', OPEN, () => {
    point = null;
    return { point };
  });
}
