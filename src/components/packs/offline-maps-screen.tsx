import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { StatusRow } from '@/components/ui/status-row';
import { useOfflineRegions } from '@/hooks/use-offline-regions';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import type { OfflineRegion } from '@/services/maps/download-status';
import { RegionRow } from './region-row';
import { TripMapsSection } from './trip-maps-section';
import { sumSizesMb, useDownloadActions } from './use-download-actions';

function RegionSummary({ regions }: { regions: OfflineRegion[] }): ReactNode {
  const { t, format } = useWording();
  const online = useOnline();
  const readyRegions = regions.filter(({ downloadedAt }) => downloadedAt !== null);
  const title = t('packs.summary', { ready: readyRegions.length, total: regions.length });

  if (!online) return <StatusRow icon={WifiOff} title={title} detail={t('packs.offline')} />;
  if (readyRegions.length === 0) {
    return <StatusRow title={t('packs.intro')} detail={t('packs.introDetail')} />;
  }
  const size = format.number(sumSizesMb(readyRegions));
  return <StatusRow status="ready" title={title} detail={t('packs.storage', { size })} />;
}

export function OfflineMapsScreen(): ReactNode {
  const { t, format } = useWording();
  const regions = useOfflineRegions();
  const { downloadRegions } = useDownloadActions();
  const missingRegions = regions.filter(({ status }) => status === 'none' || status === 'failed');

  return (
    <Screen
      title={t('packs.title')}
      footer={
        missingRegions.length > 1 && (
          <Button
            icon={Download}
            label={t('packs.downloadAll', { size: format.number(sumSizesMb(missingRegions)) })}
            onPress={() => downloadRegions(missingRegions)}
          />
        )
      }>
      <RegionSummary regions={regions} />
      <View>
        {regions.map((region) => (
          <RegionRow key={region.regionId} region={region} />
        ))}
      </View>
      <TripMapsSection />
    </Screen>
  );
}
