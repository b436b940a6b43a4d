import type { Category } from '@varda/core/places/place';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Droplets from 'lucide-react-native/icons/droplets';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Gem from 'lucide-react-native/icons/gem';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesVertical from 'lucide-react-native/icons/waves-vertical';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  waterfall: Droplets,
  hot_spring: WavesVertical,
  restaurant: Utensils,
  hidden_gem: Gem,
  viewpoint: Binoculars,
  hike: Footprints,
  accommodation: BedDouble,
  fuel: Fuel,
  museum: Landmark,
  other: MapPin,
};
