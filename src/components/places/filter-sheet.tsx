import { countConditions } from '@varda/core/places/filter';
import { CATEGORIES } from '@varda/core/places/place';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ChooseMany } from '@/components/ui/chips';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { getCategoryColor } from '@/constants/category-colors';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { useEffectiveFilter, useFilteredPlaces } from '@/hooks/use-filtered-places';
import { useIsDark } from '@/hooks/use-palette';
import { useWording } from '@/hooks/use-wording';
import { clearFilter, updateFilter } from '@/stores/filter-store';
import { DistanceFilter } from './distance-filter';

function FilterFooter({ onClose }: { onClose(): void }): ReactNode {
  const { t, format } = useWording();
  const conditionCount = countConditions(useEffectiveFilter());
  const placeCount = useFilteredPlaces().length;
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        label={t('places.filter.reset')}
        disabled={conditionCount === 0}
        onPress={clearFilter}
      />
      <Button
        className="flex-1"
        label={t('places.filter.show', { count: placeCount, total: format.number(placeCount) })}
        onPress={onClose}
      />
    </View>
  );
}

/** Applies every change immediately. */
export function FilterSheet({ open, onClose }: { open: boolean; onClose(): void }): ReactNode {
  const { t } = useWording();
  const isDark = useIsDark();
  const filter = useEffectiveFilter();

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('places.filter.title')}
      footer={<FilterFooter onClose={onClose} />}>
      <ChooseMany
        label={t('places.filter.categories')}
        values={filter.categories}
        onChange={(categories) => updateFilter({ categories })}
        choices={CATEGORIES.map((category) => ({
          value: category,
          label: t(`places.category.${category}`),
          icon: CATEGORY_ICONS[category],
          color: getCategoryColor(category, isDark),
        }))}
      />
      <View>
        <SwitchRow
          icon={Heart}
          title={t('places.filter.savedOnly')}
          on={filter.savedOnly}
          onChange={(savedOnly) => updateFilter({ savedOnly })}
        />
        <DistanceFilter
          radiusKm={filter.radiusKm}
          onChange={(radiusKm) => updateFilter({ radiusKm })}
        />
      </View>
    </Sheet>
  );
}
