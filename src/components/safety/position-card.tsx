import { MINUTE_MS } from '@varda/core/clock';
import { formatCoordinates } from '@varda/core/format-coordinates';
import type { Fix } from '@varda/core/position/fix';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { usePlaces } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import { describePosition } from '@/i18n/describe-position';

const STALE_FIX_AGE_MS = 15 * MINUTE_MS;

/** A position in the form that can be read out to an emergency operator. */
export function PositionCard({ label, fix }: { label: string; fix: Fix }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { handover } = useApp().device;
  const places = usePlaces();
  const now = useNow();
  const landmarks = useMemo(() => describePosition(fix, places, wording), [fix, places, wording]);
  const coordinates = formatCoordinates(fix);
  const accuracy = `±${format.distance(Math.max(fix.accuracyM, 10) / 1000)}`;
  const isStale = now.getTime() - Date.parse(fix.fixAt) > STALE_FIX_AGE_MS;
  const sharePosition = useAction(() => {
    const time = t('tracking.icelandTime', { time: format.moment(fix.fixAt) });
    return handover.shareText([`${coordinates} (${accuracy})`, ...landmarks, time].join('\n'));
  });

  return (
    <View className="flex-row rounded-lg border border-border bg-card">
      <View className="flex-1 gap-0.5 py-3 pl-3">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text selectable variant="strong" className="text-xl">
          {coordinates}
        </Text>
        {landmarks.map((landmark, index) => (
          <Text key={index}>{landmark}</Text>
        ))}
        <Text variant={isStale ? 'label' : 'small'} tone={isStale ? 'warning' : 'muted'}>
          {`${accuracy} · ${format.age(fix.fixAt, now)}`}
        </Text>
      </View>
      <IconButton icon={Share2} label={t('safety.position.share')} onPress={sharePosition.run} />
    </View>
  );
}
