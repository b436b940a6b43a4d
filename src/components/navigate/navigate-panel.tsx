import { formatCoordinates } from '@varda/core/format-coordinates';
import { MINUTE_MS } from '@varda/core/clock';
import { bearingDegrees, compassPoint, distanceKm, type Point } from '@varda/core/geo';
import Car from 'lucide-react-native/icons/car';
import Copy from 'lucide-react-native/icons/copy';
import Footprints from 'lucide-react-native/icons/footprints';
import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { LocationPrompt } from '@/components/position/location-prompt';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useCopyText } from '@/hooks/use-copy-text';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { usePosition } from '@/hooks/use-position';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { useWording } from '@/hooks/use-wording';
import { formatRouteNotes } from '@/i18n/trip-labels';
import { BearingDial } from './bearing-dial';
import type { NavigationRoute } from './use-navigation-route';

const STALE_FIX_AGE_MS = 10 * MINUTE_MS;

function DistanceAndBearing({ destination }: { destination: Point }): ReactNode {
  const { t, format } = useWording();
  const { fix, permission } = usePosition();
  const now = useNow();
  if (!permission.granted) return <LocationPrompt reason={t('navigate.locationReason')} />;
  if (!fix) return <StatusRow icon={Locate} title={t('maps.noPosition')} />;

  const degrees = Math.round(bearingDegrees(fix, destination)) % 360;
  const direction = t(`navigate.compass.${compassPoint(fix, destination)}`);
  const isStale = now.getTime() - Date.parse(fix.fixAt) > STALE_FIX_AGE_MS;
  return (
    <View className="flex-row items-center gap-3">
      <BearingDial degrees={degrees} />
      <View className="flex-1">
        <Text variant="display">{format.distance(distanceKm(fix, destination))}</Text>
        <Text variant="small" tone="muted">
          {t('navigate.bearing', { direction, degrees })}
        </Text>
        {isStale && (
          <Text variant="small" tone="warning">
            {t('navigate.staleFix', { age: format.age(fix.fixAt, now) })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Explains why the map has only a straight line. */
function MissingRouteRow(): ReactNode {
  const { t } = useWording();
  const { fix } = usePosition();
  const isOnline = useOnline();
  if (!fix || isOnline) return null;
  return (
    <Row
      icon={RouteOff}
      title={t('navigate.noSavedRoute')}
      detail={t('navigate.noSavedRouteDetail')}
    />
  );
}

function RequestRouteRow({ onRequest }: { onRequest(): void }): ReactNode {
  const { t } = useWording();
  const runAfterSignIn = useSignInGate();
  return (
    <Row
      icon={Route}
      title={t('navigate.requestRoute')}
      detail={t('navigate.requestRouteDetail')}
      onPress={() => runAfterSignIn(onRequest)}
    />
  );
}

function RouteRow({ progress, noRouteReason }: NavigationRoute): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  if (noRouteReason)
    return <Row icon={RouteOff} tone="warning" title={t(`trips.noRoute.${noRouteReason}`)} />;
  if (!progress) return <MissingRouteRow />;

  const { route, remaining } = progress;
  if (remaining?.mode === 'walk') {
    return (
      <Row
        icon={Footprints}
        title={t('navigate.onFoot', { duration: format.duration(remaining.minutes) })}
        detail={t('navigate.onFootDetail')}
      />
    );
  }
  const { km, minutes } = remaining ?? route;
  const title = t(remaining ? 'navigate.byRoad' : 'navigate.savedRoute', {
    distance: format.distance(km),
    duration: format.duration(minutes),
  });
  return <Row icon={Car} title={title} detail={formatRouteNotes(route, wording)} />;
}

export function NavigatePanel({
  destination,
  route,
}: {
  destination: Point;
  route: NavigationRoute;
}): ReactNode {
  const { t } = useWording();
  const coordinates = formatCoordinates(destination);
  const copyCoordinates = useCopyText(coordinates);

  return (
    <View className="max-h-[55%] border-t border-border">
      <ScrollView contentContainerClassName="-mb-px px-3">
        <View className="border-b border-border py-3">
          <DistanceAndBearing destination={destination} />
        </View>
        <RouteRow {...route} />
        {route.canRequestRoute && <RequestRouteRow onRequest={route.requestRoute} />}
        <Row
          icon={MapPin}
          title={coordinates}
          trailing={
            <IconButton icon={Copy} label={t('navigate.copy')} onPress={copyCoordinates.run} />
          }
        />
      </ScrollView>
    </View>
  );
}
