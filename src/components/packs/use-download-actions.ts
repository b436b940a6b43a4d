import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDownloadConsent } from '@/hooks/use-download-consent';
import { useWording } from '@/hooks/use-wording';
import type { OfflineRegion } from '@/services/maps/download-status';
import { confirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';

interface DownloadActions {
  downloadRegions(regions: readonly OfflineRegion[]): void;
  cancelDownload(id: string): void;
  /** Prompts with `name` first. */
  deleteDownload(id: string, name: string): void;
}

export function sumSizesMb(regions: readonly OfflineRegion[]): number {
  return regions.reduce((totalMb, { sizeMb }) => totalMb + sizeMb, 0);
}

export function useDownloadActions(): DownloadActions {
  const { packs } = useApp();
  const { t } = useWording();
  const requestConsent = useDownloadConsent();

  const downloadRegions = useAction(async (regions: readonly OfflineRegion[]) => {
    const options = await requestConsent(sumSizesMb(regions));
    if (!options) return;
    for (const { regionId } of regions) await packs.downloadRegion(regionId, options);
  });
  const cancelDownload = useAction(packs.cancelDownload);
  const deleteDownload = useAction(async (id: string, name: string) => {
    const isConfirmed = await confirm({
      title: t('packs.delete.title', { name }),
      body: t('packs.delete.body'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await packs.deleteDownload(id);
    showToast(t('packs.delete.done'));
  });

  return {
    downloadRegions: downloadRegions.run,
    cancelDownload: cancelDownload.run,
    deleteDownload: deleteDownload.run,
  };
}
