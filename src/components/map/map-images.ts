import type { MapTheme } from '@/services/maps/style/theme';

/** The output of scripts/draw-map-images.ts, by theme and `icon-image` name. */
export const MAP_IMAGES: Record<MapTheme['name'], Record<string, number>> = {
  light: {
    'waterfall-light': require('../../../assets/map/waterfall-light.png'),
    'hot_spring-light': require('../../../assets/map/hot_spring-light.png'),
    'restaurant-light': require('../../../assets/map/restaurant-light.png'),
    'hidden_gem-light': require('../../../assets/map/hidden_gem-light.png'),
    'viewpoint-light': require('../../../assets/map/viewpoint-light.png'),
    'hike-light': require('../../../assets/map/hike-light.png'),
    'accommodation-light': require('../../../assets/map/accommodation-light.png'),
    'fuel-light': require('../../../assets/map/fuel-light.png'),
    'museum-light': require('../../../assets/map/museum-light.png'),
    'other-light': require('../../../assets/map/other-light.png'),
    'cluster-light': require('../../../assets/map/cluster-light.png'),
    'destination-light': require('../../../assets/map/destination-light.png'),
  },
  dark: {
    'waterfall-dark': require('../../../assets/map/waterfall-dark.png'),
    'hot_spring-dark': require('../../../assets/map/hot_spring-dark.png'),
    'restaurant-dark': require('../../../assets/map/restaurant-dark.png'),
    'hidden_gem-dark': require('../../../assets/map/hidden_gem-dark.png'),
    'viewpoint-dark': require('../../../assets/map/viewpoint-dark.png'),
    'hike-dark': require('../../../assets/map/hike-dark.png'),
    'accommodation-dark': require('../../../assets/map/accommodation-dark.png'),
    'fuel-dark': require('../../../assets/map/fuel-dark.png'),
    'museum-dark': require('../../../assets/map/museum-dark.png'),
    'other-dark': require('../../../assets/map/other-dark.png'),
    'cluster-dark': require('../../../assets/map/cluster-dark.png'),
    'destination-dark': require('../../../assets/map/destination-dark.png'),
  },
};
