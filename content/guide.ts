import type { Language } from '@varda/core/language';
import type { Region } from '@varda/core/places/place';
import capital from './guide/capital.json';
import east from './guide/east.json';
import highlands from './guide/highlands.json';
import north from './guide/north.json';
import reykjanes from './guide/reykjanes.json';
import south from './guide/south.json';
import west from './guide/west.json';
import westfjords from './guide/westfjords.json';
import type { VisitFacts } from './kinds.ts';
import type { Access } from './place-row.ts';

export type GuideTexts = { description: Record<Language, string>; tip: Record<Language, string> };

export type GuideEntry = GuideTexts & {
  /** The reason for the `hidden_gem` category, which this field sets. Not shown in the app. */
  gem?: string;
  facts: Partial<VisitFacts> & { access?: Access };
};

/** The written entries of each region, by place id. */
export const GUIDE = {
  Capital: capital,
  West: west,
  Westfjords: westfjords,
  North: north,
  East: east,
  South: south,
  Highlands: highlands,
  Reykjanes: reykjanes,
} as Record<Region, Record<string, GuideEntry>>;
