import type { DayPlan } from '@varda/core/trips/day-plan';
import type { Daylight } from '@varda/core/trips/daylight';
import { timeOfMinutes } from '@varda/core/wall-time';
import Car from 'lucide-react-native/icons/car';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { DayWeatherWarnings } from '@/components/warnings/day-weather-warnings';
import { OFFICIAL_URLS } from '@/constants/official-urls';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { formatDayTitle, formatDriving } from '@/i18n/trip-labels';
import { DayWarnings } from './day-warnings';
import { DaylightBar } from './daylight-bar';
import { RetimeButton } from './retime-button';

function Metric({ icon, value, label }: { icon: Glyph; value: string; label?: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label ?? value} className="flex-row items-center gap-1">
      <Icon glyph={icon} tone="muted" size={16} />
      <Text variant="small">{value}</Text>
    </View>
  );
}

function SunTimes({ daylight: { sunrise, sunset } }: { daylight: Daylight }): ReactNode {
  const { t } = useWording();
  if (sunrise === null || sunset === null) {
    return <Metric icon={Sun} value={t('trips.day.midnightSun')} />;
  }
  const sunriseTime = timeOfMinutes(sunrise);
  const sunsetTime = timeOfMinutes(sunset);
  return (
    <View className="flex-row gap-2.5">
      <Metric
        icon={Sunrise}
        value={sunriseTime}
        label={t('trips.day.sunrise', { time: sunriseTime })}
      />
      <Metric
        icon={Sunset}
        value={sunsetTime}
        label={t('trips.day.sunset', { time: sunsetTime })}
      />
    </View>
  );
}

function OfficialLink({ site }: { site: 'roads' | 'forecast' }): ReactNode {
  const { t, language } = useWording();
  const { handover } = useApp().device;
  const openSite = useAction(() => handover.openUrl(OFFICIAL_URLS[language][site]));
  return (
    <Pressable
      role="link"
      onPress={() => openSite.run()}
      className="min-h-11 grow flex-row items-center justify-center gap-1.5 px-2 active:opacity-60">
      <Text variant="label">{t(`trips.day.${site}`)}</Text>
      <Icon glyph={ExternalLink} tone="muted" size={14} />
    </Pressable>
  );
}

export function DayHeader({ plan }: { plan: DayPlan }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const isToday = useToday() === plan.date;
  const drivingText = formatDriving(plan.driving, wording);

  return (
    <View className="gap-2 p-3">
      <View className="rounded-lg border border-border bg-card">
        <View className="gap-2 px-3 py-2.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading">{formatDayTitle(plan, wording)}</Text>
            {isToday && (
              <Text variant="label" tone="primary">
                {t('trips.day.today')}
              </Text>
            )}
            {plan.dayNumber === null && (
              <Text variant="small" tone="muted">
                {t('trips.day.outside')}
              </Text>
            )}
          </View>
          <DaylightBar plan={plan} />
          <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
            <SunTimes daylight={plan.daylight} />
            {plan.driving.minutes > 0 && (
              <Metric
                icon={Car}
                value={drivingText}
                label={t('trips.day.driving', { time: drivingText })}
              />
            )}
          </View>
        </View>
        <View className="flex-row flex-wrap border-t border-border">
          <OfficialLink site="roads" />
          <View className="w-px bg-border" />
          <OfficialLink site="forecast" />
        </View>
      </View>
      <DayWeatherWarnings day={plan} />
      <DayWarnings warnings={plan.warnings} />
      <RetimeButton plan={plan} />
    </View>
  );
}
