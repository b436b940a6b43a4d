import type { UserPhoto } from '@varda/core/media/user-photo';
import { router } from 'expo-router';

export function openPhoto({ placeId, id }: UserPhoto): void {
  router.push({ pathname: '/photo/[placeId]', params: { placeId, photoId: id } });
}
