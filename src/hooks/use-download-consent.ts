import type { DownloadOptions } from '@/services/maps/packs.service';
import { confirm } from '@/stores/confirm-store';
import { useApp } from './use-app';
import { useWording } from './use-wording';

/** Returns a function that prompts on a metered network and resolves with null on a refusal. */
export function useDownloadConsent(): (sizeMb: number) => Promise<DownloadOptions | null> {
  const { conditions } = useApp();
  const { t, format } = useWording();

  return async (sizeMb) => {
    if (!conditions.getState().metered) return { allowMetered: false };
    const isConfirmed = await confirm({
      title: t('packs.metered.title'),
      body: t('packs.metered.body', { size: format.number(sizeMb) }),
      action: t('packs.download'),
    });
    return isConfirmed ? { allowMetered: true } : null;
  };
}
