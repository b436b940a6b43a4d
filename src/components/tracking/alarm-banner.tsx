import { SECOND_MS } from '@varda/core/clock';
import { router, usePathname, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { useWording } from '@/hooks/use-wording';
import { hasOpenTrip } from '@/services/tracking/tracking-store';
import { getTripPhase } from '@/services/tracking/trip-phase';
import { PHASE_STATUS } from './phase-status';

/** Further alarms are listed on the Safety tab, so that banners never fill the screen. */
const MAX_ALARM_BANNERS = 2;

function Banner({
  text,
  path,
  isDanger,
}: {
  text: string;
  path: Href;
  isDanger: boolean;
}): ReactNode {
  const tone = isDanger ? 'on-color' : 'foreground';
  if (usePathname() === path) return null;

  return (
    <View role="alert" className={isDanger ? 'bg-danger' : 'bg-warning-tint'}>
      <Pressable
        role="button"
        onPress={() => router.navigate(path)}
        className="min-h-12 flex-row items-center gap-2.5 px-3 py-2 active:opacity-70">
        <Icon glyph={TriangleAlert} tone={tone} />
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3} className="flex-1">
          {text}
        </Text>
        <Icon glyph={ChevronRight} tone={tone} size={18} />
      </Pressable>
    </View>
  );
}

function TripBanners(): ReactNode {
  const { t } = useWording();
  const state = useStore(useApp().tracking.state);
  const phase = getTripPhase(state, useNow(5 * SECOND_MS));
  const alertedTrips = state.watchedTrips.filter((trip) => trip.status === 'alerted');

  return (
    <>
      {alertedTrips.slice(0, MAX_ALARM_BANNERS).map(({ id, travellerName }) => (
        <Banner
          key={id}
          isDanger
          text={t('watch.status.alerted', { name: travellerName })}
          path={`/watch/${id}`}
        />
      ))}
      {phase && phase !== 'protected' && (
        <Banner
          isDanger={PHASE_STATUS[phase] === 'danger'}
          text={t(`tracking.phase.${phase}`)}
          path="/tracking"
        />
      )}
    </>
  );
}

/** Shown on every screen while a friend is missing or the user's own trip needs attention. */
export function AlarmBanner(): ReactNode {
  const isRelevant = useStore(
    useApp().tracking.state,
    (state) => hasOpenTrip(state) || state.failedStart !== null
  );
  return isRelevant ? <TripBanners /> : null;
}
