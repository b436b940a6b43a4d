import type { Wording } from '@/i18n/wording';
import type { OfflineRegion } from '@/services/maps/download-status';

export function formatRegionStatus(region: OfflineRegion, { t, format }: Wording): string {
  const { status, waitingFor, downloadedAt, sizeMb, progress } = region;
  if (status === 'failed' && downloadedAt) return t('packs.status.updateFailed');
  if (status === 'downloading' && !waitingFor && progress === 0) return t('packs.status.queued');
  return t(`packs.status.${waitingFor ?? status}`, {
    size: format.number(sizeMb),
    percent: Math.floor(progress * 100),
  });
}
