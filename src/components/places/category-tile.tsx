import type { Category } from '@varda/core/places/place';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { getCategoryColor } from '@/constants/category-colors';
import { useIsDark } from '@/hooks/use-palette';

export function CategoryTile({ category }: { category: Category }): ReactNode {
  const isDark = useIsDark();
  return <IconTile glyph={CATEGORY_ICONS[category]} color={getCategoryColor(category, isDark)} />;
}
