import type { LocalText } from '@varda/core/language';
import {
  ACCESS_MODES,
  BATHING,
  CATEGORIES,
  HAZARDS,
  INTERESTS,
  REGIONS,
} from '@varda/core/places/place';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { isArrayOf, isLocalText, isOneOf, isTextArray } from '../curated/checks.ts';

export const places = pgTable(
  'places',
  {
    id: text()
      .primaryKey()
      .default(sql`gen_random_uuid()`),
    name: jsonb().$type<LocalText>().notNull(),
    aliases: text().array(),
    description: jsonb().$type<LocalText>().notNull(),
    tip: jsonb().$type<LocalText>(),
    category: text({ enum: CATEGORIES }).notNull(),
    kind: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    region: text({ enum: REGIONS }).notNull(),
    near: text(),
    curated: boolean().notNull().default(true),
    notability: integer().notNull().default(2),
    photoUrls: text().array().notNull().default([]),
    photoCredits: text().array().notNull().default([]),
    interests: text({ enum: INTERESTS }).array(),
    visitMinutes: integer(),
    seasonFrom: integer(),
    seasonTo: integer(),
    accessBy: text({ enum: ACCESS_MODES }),
    walkKm: doublePrecision().notNull().default(0),
    bathing: text({ enum: BATHING }),
    hazards: text({ enum: HAZARDS }).array(),
    openingHours: text(),
    openingHoursAsOf: text(),
    phone: text(),
    website: text(),
    /** The sum of all stars. An integer sum avoids rounding drift in the average. */
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
  },
  (place) =>
    Object.entries({
      id_is_a_slug: sql`${place.id} ~ '^[A-Za-z0-9_-]+$' and length(${place.id}) <= 80`,
      name_is_text_by_language: isLocalText(place.name),
      description_is_text_by_language: isLocalText(place.description),
      tip_is_text_by_language: isLocalText(place.tip),
      aliases_are_not_empty: isTextArray(place.aliases),
      category_is_known: isOneOf(place.category, CATEGORIES),
      region_is_known: isOneOf(place.region, REGIONS),
      position_is_in_iceland: sql`${place.lat} between 63 and 67.2 and ${place.lng} between -25 and -13`,
      notability_is_0_to_5: sql`${place.notability} between 0 and 5`,
      photo_urls_are_https: sql`${isTextArray(place.photoUrls)} and array_to_string(${place.photoUrls}, ' ') ~ '^(https://[^ ]+( |$))*$'`,
      each_photo_has_a_credit: sql`${isTextArray(place.photoCredits)} and cardinality(${place.photoCredits}) = cardinality(${place.photoUrls})`,
      interests_are_known: isArrayOf(place.interests, INTERESTS),
      visit_minutes_is_positive: sql`${place.visitMinutes} > 0`,
      season_is_a_month_range: sql`num_nulls(${place.seasonFrom}, ${place.seasonTo}) <> 1 and ${place.seasonFrom} between 1 and 12 and ${place.seasonTo} between 1 and 12`,
      access_is_known: isOneOf(place.accessBy, ACCESS_MODES),
      walk_is_0_to_200_km: sql`${place.walkKm} between 0 and 200`,
      bathing_is_known: isOneOf(place.bathing, BATHING),
      hot_spring_states_bathing: sql`${place.category} <> 'hot_spring' or ${place.bathing} is not null`,
      hazards_are_known: isArrayOf(place.hazards, HAZARDS),
      hours_date_is_year_or_month: sql`${place.openingHoursAsOf} ~ '^20[0-9]{2}(-(0[1-9]|1[0-2]))?$'`,
      hours_have_a_date: sql`${place.openingHours} is null or ${place.openingHoursAsOf} is not null`,
      phone_is_a_number: sql`${place.phone} ~ '^[+]?[0-9][0-9 -]{2,19}$'`,
      website_is_a_url: sql`${place.website} ~ '^https?://[^ ]+$'`,
      ratings_are_1_to_5: sql`${place.ratingSum} between ${place.ratingCount} and 5 * ${place.ratingCount}`,
    }).map(([name, predicate]) => check(`places_${name}`, predicate))
);

export type PlaceRow = typeof places.$inferSelect;

/** The latest change of each place, including deleted ones. Written by `record_place_changes`. */
export const placeChanges = pgTable('place_changes', {
  placeId: text().primaryKey(),
  /** Ascends in commit order. */
  revision: bigint({ mode: 'number' }).generatedByDefaultAsIdentity().unique(),
  /** The revision of the latest change to a column other than the rating totals. */
  contentRevision: bigint({ mode: 'number' }).notNull(),
  /** If true, the place may differ from every bundle. */
  isCuratorEdited: boolean().notNull(),
});

/** The revision at which each bundle version was last loaded. */
export const placeBundleLoads = pgTable('place_bundle_loads', {
  version: text().primaryKey(),
  revision: bigint({ mode: 'number' }).notNull(),
});
