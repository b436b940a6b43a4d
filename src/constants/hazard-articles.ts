import type { Hazard } from '@varda/core/places/place';

export const HAZARD_ARTICLE_SLUGS = {
  sneaker_waves: 'sneaker-waves',
  cliff_edge: 'cliffs',
  glacier: 'glaciers',
  thin_crust: 'hot-springs',
  recent_lava: 'eruptions',
} as const satisfies Record<Hazard, string>;
