import { describeLocation } from '@varda/content/describe-location';
import { getFreshness } from '@varda/core/hazards/feed';
import type { Quake, QuakeList } from '@varda/core/hazards/quake';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Row, type RowContent } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useApp } from '@/hooks/use-app';
import { useCachedResource, useRefreshWhileFocused } from '@/hooks/use-cached-resource';
import { useNow } from '@/hooks/use-now';
import { useQuakeAlertStatus } from '@/hooks/use-quake-alert-status';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { formatAlertRule, formatMagnitude } from '@/i18n/quake-labels';
import type { Wording } from '@/i18n/wording';

function formatStrongest(
  quakes: readonly Quake[],
  { t, format, language }: Wording
): string | undefined {
  if (quakes.length === 0) return undefined;
  const strongest = quakes.reduce((a, b) => (b.magnitude > a.magnitude ? b : a));
  return t('quakes.strongest', {
    magnitude: formatMagnitude(strongest.magnitude, format),
    place: describeLocation(strongest)[language],
  });
}

function summarizeList(
  list: QuakeList | null | undefined,
  now: Date,
  wording: Wording
): RowContent {
  const { t, format } = wording;
  const title = t('quakes.listTitle');
  if (list === undefined) return { icon: Activity, title };
  if (!list?.fetchedAt) return { icon: CloudOff, title, detail: t('quakes.missing.title') };

  const { fetchedAt, quakes } = list;
  if (getFreshness(fetchedAt, now) === 'stale') {
    const detail = t('quakes.stale.title', { age: format.age(fetchedAt, now) });
    return { icon: CloudOff, title, detail };
  }
  return {
    icon: Activity,
    title: t('quakes.count', { count: quakes.length, total: format.number(quakes.length) }),
    detail: formatStrongest(quakes, wording),
  };
}

function useAlertSummary(): Pick<RowContent, 'icon' | 'detail' | 'tone'> {
  const wording = useWording();
  const { t } = wording;
  const user = useUser();
  const { type } = useQuakeAlertStatus();

  if (!user || type === 'signed_out')
    return { icon: BellOff, detail: t('quakes.alerts.signIn.title') };
  if (type === 'notifications_denied') {
    return { icon: BellOff, tone: 'warning', detail: t('push.denied.title') };
  }
  const statusTitle = t(`quakes.alerts.status.${type}.title`);
  if (type === 'off') return { icon: BellOff, detail: statusTitle };
  if (type === 'no_origin') return { icon: BellOff, tone: 'warning', detail: statusTitle };
  return { icon: Bell, detail: type === 'unsent' ? statusTitle : formatAlertRule(user, wording) };
}

export function QuakesSection(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { quakes } = useApp();
  const { data: list } = useCachedResource(quakes);
  const now = useNow();
  const alertSummary = useAlertSummary();
  useRefreshWhileFocused(quakes);

  return (
    <Section title={t('quakes.title')}>
      <Row {...summarizeList(list, now, wording)} onPress={() => router.push('/quakes')} />
      <Row
        {...alertSummary}
        title={t('quakes.alerts.title')}
        onPress={() => router.push('/quake-alerts')}
      />
    </Section>
  );
}
