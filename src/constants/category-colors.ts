import type { Category } from '@varda/core/places/place';

export const CATEGORY_COLORS: Record<Category, { light: string; dark: string }> = {
  waterfall: { light: '#1667A8', dark: '#7CC0F5' },
  hot_spring: { light: '#08757D', dark: '#5FD3D6' },
  restaurant: { light: '#AD4A18', dark: '#F5A272' },
  hidden_gem: { light: '#8B3DAE', dark: '#D5A0F0' },
  viewpoint: { light: '#876400', dark: '#E5CB62' },
  hike: { light: '#3A751F', dark: '#9AD37C' },
  accommodation: { light: '#4A4FC0', dark: '#A9ADFA' },
  fuel: { light: '#525E6A', dark: '#B4C0CC' },
  museum: { light: '#AE2E6B', dark: '#F59AC2' },
  other: { light: '#775A43', dark: '#CDB29B' },
};

export function getCategoryColor(category: Category, isDark: boolean): string {
  return CATEGORY_COLORS[category][isDark ? 'dark' : 'light'];
}
