import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Progress } from '@/components/ui/progress';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { StatusRow } from '@/components/ui/status-row';
import { useOfflineReadiness } from '@/hooks/use-offline-readiness';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import type { RoutedItinerary } from '@/services/trips/trips.service';

const STATUS_STYLES = {
  ready: 'ready',
  notReady: 'info',
  inProgress: 'info',
  failed: 'warning',
} as const;

interface ChecklistRowProps {
  title: string;
  isComplete: boolean;
  pendingDetail?: string;
}

function ChecklistRow({ title, isComplete, pendingDetail }: ChecklistRowProps): ReactNode {
  const { t } = useWording();
  return (
    <Row
      leading={
        <IconTile
          glyph={isComplete ? CircleCheck : CircleDashed}
          tone={isComplete ? 'primary' : 'muted'}
        />
      }
      title={title}
      detail={isComplete ? t('trips.offline.saved') : pendingDetail}
    />
  );
}

/** The top bar action that shows a trip's offline readiness and opens its sheet. */
export function OfflineButton({ itinerary }: { itinerary: RoutedItinerary }): ReactNode {
  const { t, format } = useWording();
  const isOnline = useOnline();
  const [open, setOpen] = useState(false);
  const { status, legCount, cachedLegCount, maps, prepare } = useOfflineReadiness(itinerary);
  const isReady = status === 'ready';
  const isDownloading = maps.status === 'downloading';

  return (
    <>
      <IconButton
        icon={isReady ? CloudCheck : CloudDownload}
        tone={isReady ? 'primary' : 'foreground'}
        label={t(isReady ? 'trips.offline.ready' : 'trips.offline.action')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('trips.offline.title')}
        footer={
          !isReady && (
            <Button
              icon={CloudDownload}
              label={t(isOnline ? 'trips.offline.action' : 'common.needsConnection')}
              disabled={!isOnline}
              busy={status === 'inProgress' && !maps.waitingFor}
              onPress={prepare.run}
            />
          )
        }>
        <StatusRow
          status={STATUS_STYLES[status]}
          title={t(`trips.offline.${status}`)}
          detail={t(`trips.offline.${status}Detail`)}
        />
        <View>
          <ChecklistRow title={t('trips.offline.plan')} isComplete />
          <ChecklistRow
            title={t('trips.offline.drives')}
            isComplete={cachedLegCount === legCount}
            pendingDetail={t('trips.offline.drivesDetail', {
              saved: cachedLegCount,
              all: legCount,
            })}
          />
          <ChecklistRow
            title={t('trips.offline.maps')}
            isComplete={maps.status === 'ready'}
            pendingDetail={t(
              isDownloading
                ? `trips.offline.download.${maps.waitingFor ?? 'active'}`
                : 'trips.offline.missing',
              { size: format.number(maps.sizeMb) }
            )}
          />
        </View>
        {isDownloading && <Progress label={t('trips.offline.maps')} fraction={maps.progress} />}
      </Sheet>
    </>
  );
}
