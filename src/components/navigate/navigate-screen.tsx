import { useLocalSearchParams } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { NotFoundScreen } from '@/components/layout/dead-ends';
import { Screen } from '@/components/layout/screen';
import { MapCanvas } from '@/components/map/map-canvas';
import { PositionButton } from '@/components/map/position-button';
import { useFollowCamera } from '@/components/map/use-follow-camera';
import { Button, IconButton } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useSortOrigin } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import {
  buildDirectionsUrl,
  buildNavigationOverlay,
  parseDestination,
  type Destination,
} from '@/services/maps/destination';
import { fitOverlay } from '@/services/maps/focus';
import { NavigatePanel } from './navigate-panel';
import { useNavigationRoute } from './use-navigation-route';

/** Keeps the route clear of the controls on the right. */
const MAP_PADDING = { top: 72, right: 80, bottom: 64, left: 28 };

function DestinationScreen({ destination }: { destination: Destination }): ReactNode {
  const { handover } = useApp().device;
  const { t } = useWording();
  const position = useSortOrigin();
  const route = useNavigationRoute(destination, position);
  const overlay = useMemo(
    () => buildNavigationOverlay(destination, position, route.progress),
    [destination, position, route.progress]
  );
  const camera = useFollowCamera({ initialTarget: 'overview', overview: fitOverlay(overlay) });
  const openMapsApp = useAction(() =>
    handover.openUrl(buildDirectionsUrl(destination, Platform.OS))
  );

  return (
    <Screen
      fill
      title={destination.name ?? t('places.navigate')}
      footer={
        <Button icon={Navigation} label={t('navigate.openMapsApp')} onPress={openMapsApp.run} />
      }>
      <View className="flex-1">
        <MapCanvas
          label={t('navigate.mapLabel')}
          focus={camera.focus}
          padding={MAP_PADDING}
          position={position}
          {...overlay}
          onUserMove={() => camera.setTarget(null)}
        />
        <View className="absolute right-3 bottom-3 gap-2">
          <IconButton
            icon={Maximize}
            variant="outline"
            label={t('navigate.overview')}
            onPress={() => camera.setTarget('overview')}
          />
          <PositionButton camera={camera} />
        </View>
      </View>
      <NavigatePanel destination={destination} route={route} />
    </Screen>
  );
}

export function NavigateScreen(): ReactNode {
  const { lat, lng, name } = useLocalSearchParams();
  const destination = useMemo(() => parseDestination({ lat, lng, name }), [lat, lng, name]);
  return destination ? <DestinationScreen destination={destination} /> : <NotFoundScreen />;
}
