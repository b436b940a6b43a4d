import type { Category, Place } from '@varda/core/places/place';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { CATEGORY_COLORS } from '@/constants/category-colors';
import { useIsDark } from '@/hooks/use-palette';
import * as buildings from './building-scenes';
import * as nature from './nature-scenes';
import { createShades, SCENE_HEIGHT, SCENE_WIDTH, type Scene } from './scene';

const SCENES_BY_CATEGORY: Record<Category, Scene> = {
  waterfall: nature.WATERFALL_SCENE,
  hot_spring: nature.HOT_SPRING_SCENE,
  restaurant: buildings.RESTAURANT_SCENE,
  hidden_gem: nature.HIDDEN_GEM_SCENE,
  viewpoint: nature.VIEWPOINT_SCENE,
  hike: nature.HIKE_SCENE,
  accommodation: buildings.ACCOMMODATION_SCENE,
  fuel: buildings.FUEL_SCENE,
  museum: buildings.MUSEUM_SCENE,
  other: nature.CAIRN_SCENE,
};

/** Takes precedence over `SCENES_BY_CATEGORY`. */
const SCENES_BY_KIND = new Map<Place['kind'], Scene>([
  ['waterfall', nature.WATERFALL_SCENE],
  ['beach', nature.COAST_SCENE],
  ['cliff', nature.COAST_SCENE],
  ['island', nature.COAST_SCENE],
  ['lighthouse', nature.COAST_SCENE],
  ['ferry_terminal', nature.COAST_SCENE],
  ['campsite', buildings.CAMPSITE_SCENE],
  ['town', buildings.TOWN_SCENE],
  ['church', buildings.TOWN_SCENE],
  ['building', buildings.TOWN_SCENE],
  ['grocery', buildings.TOWN_SCENE],
  ['pharmacy', buildings.TOWN_SCENE],
  ['health', buildings.TOWN_SCENE],
]);

/** A decorative scene in the color of `place.category`. Fills its parent. */
export function PlaceIllustration({ place }: { place: Place }): ReactNode {
  const shades = createShades(CATEGORY_COLORS[place.category], useIsDark());
  const scene = SCENES_BY_KIND.get(place.kind) ?? SCENES_BY_CATEGORY[place.category];

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice">
        <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={shades.sky} />
        {scene.map(({ shade, path, strokeWidth, opacity }) => (
          <Path
            key={path}
            d={path}
            opacity={opacity}
            fill={strokeWidth ? 'none' : shades[shade]}
            stroke={strokeWidth ? shades[shade] : 'none'}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
