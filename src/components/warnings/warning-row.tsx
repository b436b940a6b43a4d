import type { Warning } from '@varda/core/hazards/warning';
import { inLanguage } from '@varda/core/language';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/use-wording';
import { formatWarningArea, formatWarningPeriod } from '@/i18n/warning-labels';
import { WarningTile } from './warning-tile';

interface Props {
  warning: Warning;
  now: Date;
  /** The user's position is in or next to the warning's area. */
  isNearby: boolean;
}

export function WarningRow({ warning, now, isNearby }: Props): ReactNode {
  const wording = useWording();
  const { t, language } = wording;
  const area = formatWarningArea(warning, wording);
  const areaText = isNearby ? t('warnings.nearby', { area }) : area;
  return (
    <Row
      testID="weather-warning"
      leading={<WarningTile color={warning.color} />}
      title={`${t(`warnings.color.${warning.color}.name`)}: ${inLanguage(warning.headline, language)}`}
      detail={`${areaText}\n${formatWarningPeriod(warning, now, wording)}`}
      onPress={() => router.push({ pathname: '/warning/[id]', params: { id: warning.id } })}
    />
  );
}
