import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Progress } from '@/components/ui/progress';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/use-wording';
import type { OfflineRegion } from '@/services/maps/download-status';
import { RegionSheet } from './region-sheet';
import { formatRegionStatus } from './region-status-text';
import { RegionThumbnail } from './region-thumbnail';
import { useDownloadActions } from './use-download-actions';

const BUTTONS_BY_STATUS = {
  none: { icon: Download, label: 'packs.download', tone: 'foreground' },
  downloading: { icon: X, label: 'packs.cancel', tone: 'muted' },
  ready: { icon: CircleCheck, label: 'common.more', tone: 'primary' },
  outdated: { icon: RefreshCw, label: 'packs.update', tone: 'warning' },
  failed: { icon: RotateCcw, label: 'common.retry', tone: 'danger' },
} as const;

export function RegionRow({ region }: { region: OfflineRegion }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { downloadRegions, cancelDownload } = useDownloadActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { regionId, status, progress, downloadedAt } = region;
  const name = t(`places.region.${regionId}`);
  const button = BUTTONS_BY_STATUS[status];

  function handleButtonPress(): void {
    if (status === 'ready') setIsSheetOpen(true);
    else if (status === 'downloading') cancelDownload(regionId);
    else downloadRegions([region]);
  }

  return (
    <View testID={`region-${regionId}`}>
      <Row
        leading={<RegionThumbnail region={regionId} isReady={downloadedAt !== null} />}
        title={name}
        detail={formatRegionStatus(region, wording)}
        onPress={() => setIsSheetOpen(true)}
        trailing={
          <IconButton
            icon={button.icon}
            tone={button.tone}
            label={t('packs.actionLabel', { action: t(button.label), name })}
            onPress={handleButtonPress}
          />
        }
      />
      {status === 'downloading' && progress > 0 && (
        <View className="absolute right-0 bottom-0 left-0">
          <Progress label={name} fraction={progress} />
        </View>
      )}
      <RegionSheet region={region} open={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
