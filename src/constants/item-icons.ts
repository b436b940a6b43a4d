import type { ItemKind } from '@varda/core/trips/trip';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Ticket from 'lucide-react-native/icons/ticket';

export const ITEM_ICONS: Record<ItemKind, LucideIcon> = {
  place: MapPin,
  hotel: BedDouble,
  car_rental: KeyRound,
  tour: Ticket,
  note: StickyNote,
  drive: Route,
};
