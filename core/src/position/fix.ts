import { z } from 'zod';
import { instantSchema } from '../fields.ts';
import { pointSchema } from '../geo.ts';

/** One reading of the phone's position; also the body of `POST /me/position`. */
export const fixSchema = pointSchema.extend({
  accuracyM: z.number().min(0).max(10_000_000),
  fixAt: instantSchema,
});
export type Fix = z.infer<typeof fixSchema>;
