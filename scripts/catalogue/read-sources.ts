import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pointSchema } from '@varda/core/geo';
import { REGIONS } from '@varda/core/places/place';
import { z } from 'zod';
import type { SourceRow } from './source-row.ts';
import { normalizePhone, normalizeWebsite } from './contact.ts';
import { resolveKind } from './resolve-kind.ts';

const recordSchema = pointSchema.extend({
  name: z.string().nullable(),
  name_en: z.string().optional(),
  kind: z.string(),
  region: z.enum(REGIONS).optional(),
  facts: z
    .object({
      town: z.string(),
      phone: z.string(),
      website: z.string(),
      opening_hours: z.string(),
      access: z.string(),
      population_approx: z.int(),
      wikipedia: z.record(z.string(), z.string()),
    })
    .partial()
    .default({}),
  hint: z.object({ region: z.enum(REGIONS), flags: z.array(z.string()).optional() }).optional(),
});

function parseRow(line: string, isFrom2021Export: boolean): SourceRow[] {
  const { facts, hint, ...record } = recordSchema.parse(JSON.parse(line));
  if (!record.name) return [];
  const name = record.name.normalize().replace(/\s+/g, ' ').trim();
  const isPrivate = facts.access === 'private' || facts.access === 'no';
  return [
    {
      name,
      sourceName: name,
      lat: record.lat,
      lng: record.lng,
      sourceKind: record.kind,
      kind: resolveKind(record.kind, name),
      region: record.region ?? hint?.region,
      addressTown: facts.town,
      population: facts.population_approx,
      hasWikipediaArticle: facts.wikipedia !== undefined,
      isFrom2021Export,
      flags: [...(hint?.flags ?? []), ...(isPrivate ? ['no_public_access'] : [])],
      extras: {
        aliases: record.name_en ? [record.name_en] : undefined,
        hours: facts.opening_hours,
        phone: facts.phone && normalizePhone(facts.phone),
        website: facts.website && normalizeWebsite(facts.website),
      },
    },
  ];
}

export function readSources(dataDirectory: string): SourceRow[] {
  const readRows = (fileName: string, isFrom2021Export = false): SourceRow[] =>
    readFileSync(join(dataDirectory, 'places', fileName), 'utf8')
      .trim()
      .split('\n')
      .flatMap((line) => parseRow(line, isFrom2021Export));
  return [
    ...readRows('towns.jsonl'),
    ...readRows('place-facts.jsonl'),
    ...readRows('more-facts-2021.jsonl', true),
  ];
}
