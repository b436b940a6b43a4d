import { countConditions } from '@varda/core/places/filter';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useEffectiveFilter } from '@/hooks/use-filtered-places';
import { useWording } from '@/hooks/use-wording';
import { FilterSheet } from './filter-sheet';

/** Opens the filter sheet. A badge shows the number of active conditions. */
export function FilterButton(): ReactNode {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const conditionCount = countConditions(useEffectiveFilter());
  const isActive = conditionCount > 0;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        variant={isActive ? 'selected' : 'outline'}
        label={
          isActive ? t('places.filter.active', { total: conditionCount }) : t('places.filter.title')
        }
        onPress={openSheet}
      />
      {isActive && (
        <View
          aria-hidden
          className="pointer-events-none absolute -top-1.5 -right-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1">
          <Text variant="caption" tone="on-color" allowFontScaling={false} className="font-strong">
            {conditionCount}
          </Text>
        </View>
      )}
      <FilterSheet open={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}
