import { inLanguage } from '@varda/core/language';
import type { Region } from '@varda/core/places/place';
import { sortByNotability } from '@varda/core/places/sort';
import { wallDateOf } from '@varda/core/wall-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { usePlaces } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import type { Wording } from '@/i18n/wording';
import type { OfflineRegion } from '@/services/maps/download-status';
import { formatRegionStatus } from './region-status-text';
import { useDownloadActions } from './use-download-actions';

const EXAMPLE_PLACE_COUNT = 5;
const ROW_STATUSES = {
  none: 'info',
  downloading: 'info',
  ready: 'ready',
  outdated: 'ready',
  failed: 'danger',
} as const;
const DOWNLOAD_LABELS = {
  none: 'packs.download',
  downloading: 'packs.useMobileData',
  ready: 'packs.update',
  outdated: 'packs.update',
  failed: 'common.retry',
} as const;

interface Props {
  region: OfflineRegion;
  open: boolean;
  onClose(): void;
}

function formatStatusDetail(
  { status, downloadedAt }: OfflineRegion,
  { t, format }: Wording
): string | undefined {
  if (status === 'failed') return t('packs.failedHint');
  if (!downloadedAt) return undefined;
  if (status === 'downloading') return t('packs.oldMapKept');
  return t('packs.downloadedOn', { date: format.date(wallDateOf(new Date(downloadedAt))) });
}

function ExamplePlaces({ regionId }: { regionId: Region }): ReactNode {
  const { t, language } = useWording();
  const names = sortByNotability(usePlaces().filter(({ region }) => region === regionId))
    .slice(0, EXAMPLE_PLACE_COUNT)
    .map(({ name }) => inLanguage(name, language));
  return <Text tone="muted">{t('packs.includes', { names: names.join(', ') })}</Text>;
}

export function RegionSheet({ region, open, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { downloadRegions, cancelDownload, deleteDownload } = useDownloadActions();
  const { regionId, status, waitingFor, downloadedAt } = region;
  const name = t(`places.region.${regionId}`);

  return (
    <Sheet open={open} onClose={onClose} title={name}>
      <ExamplePlaces regionId={regionId} />
      <StatusRow
        status={ROW_STATUSES[status]}
        title={formatRegionStatus(region, wording)}
        detail={formatStatusDetail(region, wording)}
      />
      <View className="gap-2">
        {(status !== 'downloading' || waitingFor === 'wifi') && (
          <Button
            variant={status === 'ready' ? 'outline' : 'primary'}
            label={t(DOWNLOAD_LABELS[status])}
            onPress={() => downloadRegions([region])}
          />
        )}
        {(status === 'downloading' || status === 'failed') && (
          <Button
            variant="outline"
            label={t('packs.cancel')}
            onPress={() => cancelDownload(regionId)}
          />
        )}
        {downloadedAt !== null && (
          <Button
            variant="outline"
            tone="danger"
            label={t('common.delete')}
            onPress={() => deleteDownload(regionId, name)}
          />
        )}
      </View>
    </Sheet>
  );
}
