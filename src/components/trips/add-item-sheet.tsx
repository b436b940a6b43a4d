import type { Place } from '@varda/core/places/place';
import { createPlaceDraft } from '@varda/core/trips/suggestions';
import { ITEM_KINDS, type ItemKind } from '@varda/core/trips/trip';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { PlacePicker } from '@/components/places/place-picker';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { ITEM_ICONS } from '@/constants/item-icons';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { showToast } from '@/stores/toast-store';

interface Props {
  open: boolean;
  onClose(): void;
  tripId: string;
  date: string;
}

export function AddItemSheet({ open, onClose, tripId, date }: Props): ReactNode {
  const { t, language } = useWording();
  const { trips } = useApp();
  const [isPickingPlace, setIsPickingPlace] = useState(false);

  function closeSheet(): void {
    Keyboard.dismiss();
    setIsPickingPlace(false);
    onClose();
  }

  function openForm(kind: ItemKind): void {
    closeSheet();
    router.push(`/trip/${tripId}/item?kind=${kind}&date=${date}`);
  }

  const addPlace = useAction(async (place: Place) => {
    const draft = createPlaceDraft(place, date, language);
    await trips.addItems(tripId, [draft]);
    closeSheet();
    showToast(t('trips.item.added', { title: draft.title }));
  });

  return (
    <Sheet open={open} onClose={closeSheet} title={t('trips.item.add')}>
      {isPickingPlace ? (
        <View className="min-h-80">
          <PlacePicker onSelect={addPlace.run} />
          <Row
            icon={MapPinPlus}
            title={t('trips.item.customPlace')}
            onPress={() => openForm('place')}
          />
        </View>
      ) : (
        <View>
          {ITEM_KINDS.map((kind) => (
            <Row
              key={kind}
              icon={ITEM_ICONS[kind]}
              title={t(`trips.kind.${kind}`)}
              detail={t(`trips.kindDetail.${kind}`)}
              onPress={() => (kind === 'place' ? setIsPickingPlace(true) : openForm(kind))}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
