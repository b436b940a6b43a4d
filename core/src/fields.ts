import { z } from 'zod';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed: trimmed, storable and at most `max` characters long. */
export function typedText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), 'holds a character that is not text');
}

const inThisCentury = (iso: string): boolean => iso.startsWith('20');
const CENTURY_MESSAGE = 'must lie in the years 2000 to 2099';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A moment, as ISO 8601 with a zone. */
export const instantSchema = z.iso.datetime({ offset: true });

/** A day on Iceland's calendar, `YYYY-MM-DD`. */
export const wallDateSchema = z.iso.date().refine(inThisCentury, CENTURY_MESSAGE);

/** A time on Iceland's clocks, `HH:MM`. */
export const wallTimeSchema = z.iso.time({ precision: -1 });
