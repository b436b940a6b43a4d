import RouteIcon from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useApp } from '@/hooks/use-app';
import { useTrips } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import { toMegabytes } from '@/services/maps/download-status';
import { findDownload } from '@/services/maps/map-download';
import { useDownloadActions } from './use-download-actions';

/** Lists the street-level maps that trips have downloaded. Renders nothing if there are none. */
export function TripMapsSection(): ReactNode {
  const app = useApp();
  const { t, format } = useWording();
  const { deleteDownload } = useDownloadActions();
  const packsState = useStore(app.packs.state);
  const { data: trips = [] } = useTrips();
  const tripMaps = trips.flatMap(({ id, title }) => {
    const installed = findDownload(packsState, id)?.installed;
    return installed ? [{ id, title, sizeMb: toMegabytes(installed.sizeBytes) }] : [];
  });
  if (tripMaps.length === 0) return null;

  return (
    <Section title={t('packs.trips.title')}>
      {tripMaps.map(({ id, title, sizeMb }) => (
        <Row
          key={id}
          icon={RouteIcon}
          title={title}
          detail={t('packs.status.ready', { size: format.number(sizeMb) })}
          trailing={
            <IconButton
              icon={Trash}
              tone="muted"
              label={t('packs.actionLabel', { action: t('common.delete'), name: title })}
              onPress={() => deleteDownload(id, title)}
            />
          }
        />
      ))}
    </Section>
  );
}
