import type { ArticleContent } from '@varda/core/articles/article';
import { cliffs } from './articles/cliffs.ts';
import { earthquakes } from './articles/earthquakes.ts';
import { eruptions } from './articles/eruptions.ts';
import { fRoads } from './articles/f-roads.ts';
import { glaciers } from './articles/glaciers.ts';
import { hotSprings } from './articles/hot-springs.ts';
import { rivers } from './articles/rivers.ts';
import { roads } from './articles/roads.ts';
import { sneakerWaves } from './articles/sneaker-waves.ts';
import { weather } from './articles/weather.ts';

/** In display order. `articles/README.md` lists the sources. */
export const BUNDLED_ARTICLES: readonly ArticleContent[] = [
  weather,
  roads,
  fRoads,
  rivers,
  hotSprings,
  sneakerWaves,
  cliffs,
  glaciers,
  earthquakes,
  eruptions,
];
