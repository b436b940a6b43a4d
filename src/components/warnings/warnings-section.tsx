import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { MetOfficeCredit } from '@/components/safety/met-office-credit';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { useApp } from '@/hooks/use-app';
import { useRefreshWhileFocused } from '@/hooks/use-cached-resource';
import { usePosition } from '@/hooks/use-position';
import { useWarnings } from '@/hooks/use-warnings';
import { useWording } from '@/hooks/use-wording';
import { WarningRows } from './warning-rows';
import { WarningStatus } from './warning-status';

export function WarningsSection(): ReactNode {
  const { t } = useWording();
  const { fix } = usePosition();
  const state = useWarnings();
  const { warnings, status, fetchedAt, now } = state;
  useRefreshWhileFocused(useApp().warnings);

  return (
    <Section title={t('warnings.title')}>
      {status === 'loading' && <Spinner className="p-4" />}
      <WarningStatus state={state} />
      {status === 'fresh' && warnings.length === 0 && (
        <Row icon={CircleCheck} title={t('warnings.none')} detail={t('warnings.noneDetail')} />
      )}
      <WarningRows warnings={warnings} now={now} position={fix} />
      <MetOfficeCredit fetchedAt={fetchedAt} />
    </Section>
  );
}
