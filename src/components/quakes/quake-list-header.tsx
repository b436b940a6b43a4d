import { getFreshness } from '@varda/core/hazards/feed';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MetOfficeCredit } from '@/components/safety/met-office-credit';
import { ChooseOne } from '@/components/ui/chips';
import { StatusRow } from '@/components/ui/status-row';
import { useMetOfficeLink } from '@/hooks/use-met-office-link';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';

const MAGNITUDE_FILTERS = [1, 2, 3];

interface Props {
  quakeCount: number;
  fetchedAt: string;
  now: Date;
  minMagnitude: number | null;
  onChangeMinMagnitude(minMagnitude: number | null): void;
}

export function QuakeListHeader(props: Props): ReactNode {
  const { quakeCount, fetchedAt, now, minMagnitude, onChangeMinMagnitude } = props;
  const { t, format } = useWording();
  const online = useOnline();
  const metOfficeLink = useMetOfficeLink();

  return (
    <View className="gap-1 px-3 pt-3">
      {getFreshness(fetchedAt, now) === 'stale' && (
        <View className="pb-2">
          <StatusRow
            status="warning"
            icon={CloudOff}
            title={t('quakes.stale.title', { age: format.age(fetchedAt, now) })}
            detail={t('quakes.stale.detail')}
            action={online ? metOfficeLink : undefined}
          />
        </View>
      )}
      <ChooseOne
        label={t('quakes.count', { count: quakeCount, total: format.number(quakeCount) })}
        choices={[
          { value: null, label: t('quakes.allMagnitudes') },
          ...MAGNITUDE_FILTERS.map((value) => ({ value, label: `M${value}+` })),
        ]}
        value={minMagnitude}
        onChange={onChangeMinMagnitude}
      />
      <MetOfficeCredit fetchedAt={fetchedAt} />
    </View>
  );
}
