import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import Car from 'lucide-react-native/icons/car';
import Droplets from 'lucide-react-native/icons/droplets';
import Fence from 'lucide-react-native/icons/fence';
import Flame from 'lucide-react-native/icons/flame';
import Mountain from 'lucide-react-native/icons/mountain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import type { Glyph } from '@/components/ui/icon';

const ICONS_BY_SLUG = new Map([
  ['weather', Wind],
  ['roads', Car],
  ['f-roads', Mountain],
  ['rivers', Droplets],
  ['hot-springs', Thermometer],
  ['sneaker-waves', WavesHorizontal],
  ['cliffs', Fence],
  ['glaciers', Snowflake],
  ['earthquakes', Activity],
  ['eruptions', Flame],
]);

export function getArticleIcon(slug: string): Glyph {
  return ICONS_BY_SLUG.get(slug) ?? BookOpen;
}
