import { z } from 'zod';

/** The base of a response that phones cache as a whole. `version` is opaque. */
export const versionedSchema = z.object({ version: z.string() });
export type Versioned = z.infer<typeof versionedSchema>;

/** The server answers 204 if `knownVersion` is the current version. */
export const versionedQuerySchema = z.object({ knownVersion: z.string().max(100).optional() });
