import type { Point } from '@varda/core/geo';
import { router } from 'expo-router';

export function openNavigate({ lat, lng, name }: Point & { name: string }): void {
  router.push({ pathname: '/navigate', params: { lat, lng, name } });
}
