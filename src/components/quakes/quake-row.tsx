import { describeLocation } from '@varda/content/describe-location';
import { distanceKm } from '@varda/core/geo';
import type { Quake } from '@varda/core/hazards/quake';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ROW_LAYOUT, RowBody } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { usePosition } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';
import { cn } from '@/lib/cn';
import { MagnitudeTile } from './magnitude-tile';

function QuakeDetails({ quake }: { quake: Quake }): ReactNode {
  const { t, format } = useWording();
  const { fix } = usePosition();
  return (
    <View className="pb-2 pl-17">
      <Text variant="small">{t('tracking.icelandTime', { time: format.moment(quake.time) })}</Text>
      {fix && (
        <Text variant="small">
          {t('quakes.fromYou', { distance: format.distance(distanceKm(fix, quake)) })}
        </Text>
      )}
      <Text variant="small">{t(quake.isReviewed ? 'quakes.reviewed' : 'quakes.automatic')}</Text>
    </View>
  );
}

interface Props {
  quake: Quake;
  now: Date;
  isSelected: boolean;
  onPress(quakeId: string): void;
}

export const QuakeRow = memo(function QuakeRow({
  quake,
  now,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { t, format, language } = useWording();
  const details = [format.age(quake.time, now)];
  if (quake.depthKm !== null)
    details.push(t('quakes.depth', { km: format.number(quake.depthKm, 1) }));

  return (
    <Pressable
      testID="quake"
      role="button"
      aria-expanded={isSelected}
      onPress={() => onPress(quake.id)}
      className={cn('px-3 active:opacity-60', isSelected && 'bg-primary-tint')}>
      <View className="border-b border-border">
        <View className={ROW_LAYOUT}>
          <RowBody
            leading={<MagnitudeTile magnitude={quake.magnitude} />}
            title={describeLocation(quake)[language]}
            detail={details.join(' · ')}
          />
        </View>
        {isSelected && <QuakeDetails quake={quake} />}
      </View>
    </Pressable>
  );
});
