import { router } from 'expo-router';
import { useEffect } from 'react';
import { showToast } from '@/stores/toast-store';
import { useApp } from './use-app';

/** Returns to the map and tells the user, after a deletion on this or another device. */
export function useDeletionNotice(): void {
  const { userData, wording } = useApp();
  useEffect(
    () =>
      userData.onAccountDeleted(() => {
        // Unmounts the stacked screens, whose state may hold the user's data.
        router.dismissTo('/');
        showToast(wording().t('userData.deletion.done'));
      }),
    [userData, wording]
  );
}
