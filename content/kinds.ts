import type { Category, Interest, Place } from '@varda/core/places/place';

export type VisitFacts = Pick<
  Place,
  'category' | 'notability' | 'interests' | 'visitMinutes' | 'season' | 'bathing' | 'hazards'
>;

const SCALDING: Partial<VisitFacts> = { bathing: 'no', hazards: ['thin_crust'] };

function defineKind(
  category: Category,
  notability: number,
  interests: Interest[] = [],
  visitMinutes?: number,
  safetyFacts?: Partial<VisitFacts>
): VisitFacts {
  return { category, notability, interests, visitMinutes, ...safetyFacts };
}

/**
 * Default facts for each kind. Fields of a row or guide entry override them. Kinds whose position
 * does not imply a feasible visit (summits, caves, trails) have no default `visitMinutes`, so the
 * planner proposes them only if a guide entry sets it.
 */
export const KINDS = {
  town: defineKind('other', 2, ['culture', 'food']),
  waterfall: defineKind('waterfall', 1, ['nature', 'photography'], 20),
  spa: defineKind('hot_spring', 2, ['hot_springs'], 120, { bathing: 'managed' }),
  swimming_pool: defineKind('hot_spring', 1, ['hot_springs'], 75, { bathing: 'managed' }),
  hot_pool: defineKind('hot_spring', 1, ['hot_springs'], undefined, { bathing: 'unchecked' }),
  hot_spring: defineKind('hot_spring', 1, ['nature'], 15, SCALDING),
  geyser: defineKind('hot_spring', 2, ['nature', 'photography'], 20, SCALDING),
  geothermal_area: defineKind('hot_spring', 2, ['nature', 'photography'], 40, SCALDING),
  spring: defineKind('other', 1, ['nature'], undefined, { bathing: 'unchecked' }),
  trail: defineKind('hike', 1, ['hiking', 'nature']),
  viewpoint: defineKind('viewpoint', 1, ['nature', 'photography'], 15),
  wildlife: defineKind('viewpoint', 2, ['wildlife', 'photography'], 45),
  beach: defineKind('viewpoint', 1, ['nature', 'photography'], 30),
  canyon: defineKind('viewpoint', 1, ['nature', 'photography'], 45, { hazards: ['cliff_edge'] }),
  cliff: defineKind('viewpoint', 1, ['nature', 'photography'], 30, { hazards: ['cliff_edge'] }),
  crater: defineKind('viewpoint', 1, ['nature'], 30),
  glacier_lagoon: defineKind('viewpoint', 2, ['nature', 'photography'], 45, {
    hazards: ['glacier'],
  }),
  rock: defineKind('viewpoint', 1, ['nature', 'photography'], 20),
  cave: defineKind('other', 1, ['nature']),
  fjord: defineKind('other', 1, ['nature']),
  forest: defineKind('other', 1, ['nature', 'hiking'], 60),
  glacier: defineKind('other', 1, ['nature', 'photography'], undefined, { hazards: ['glacier'] }),
  island: defineKind('other', 1, ['nature', 'wildlife']),
  lake: defineKind('other', 1, ['nature']),
  lava_field: defineKind('other', 1, ['nature', 'photography'], 30),
  mountain: defineKind('other', 1, ['nature']),
  nature_area: defineKind('other', 1, ['nature', 'hiking'], 90),
  valley: defineKind('other', 1, ['nature']),
  volcano: defineKind('other', 1, ['nature']),
  lighthouse: defineKind('other', 1, ['photography'], 20),
  park: defineKind('other', 1, ['nature'], 30),
  museum: defineKind('museum', 1, ['culture'], 60),
  gallery: defineKind('museum', 1, ['culture'], 45),
  indoor_attraction: defineKind('other', 1, ['culture'], 45),
  attraction: defineKind('other', 1),
  building: defineKind('other', 1, ['culture'], 15),
  church: defineKind('other', 1, ['culture', 'photography'], 20),
  historic: defineKind('other', 1, ['culture'], 20),
  monument: defineKind('other', 1, ['culture'], 10),
  tour: defineKind('other', 1, ['nature']),
  restaurant: defineKind('restaurant', 0, ['food'], 75),
  cafe: defineKind('restaurant', 0, ['food'], 40),
  bakery: defineKind('restaurant', 0, ['food'], 20),
  fast_food: defineKind('restaurant', 0, ['food'], 30),
  bar: defineKind('restaurant', 0, [], 60),
  hotel: defineKind('accommodation', 0),
  guesthouse: defineKind('accommodation', 0),
  hostel: defineKind('accommodation', 0),
  self_catering: defineKind('accommodation', 0),
  campsite: defineKind('accommodation', 0),
  mountain_hut: defineKind('accommodation', 0),
  fuel: defineKind('fuel', 0, [], 10),
  grocery: defineKind('other', 0, [], 20),
  pharmacy: defineKind('other', 0, [], 10),
  health: defineKind('other', 0),
  airport: defineKind('other', 0),
  ferry_terminal: defineKind('other', 0),
};
export type Kind = keyof typeof KINDS;
