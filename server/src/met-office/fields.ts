import { z } from 'zod';

const ZONE_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** An ISO 8601 timestamp with any precision. One without a zone is UTC. */
export const timestampSchema = z.iso
  .datetime({ offset: true, local: true })
  .transform((text) => new Date(ZONE_PATTERN.test(text) ? text : `${text}Z`));
