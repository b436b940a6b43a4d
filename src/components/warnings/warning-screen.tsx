import type { Warning } from '@varda/core/hazards/warning';
import { inLanguage } from '@varda/core/language';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ArticleLink } from '@/components/articles/article-row';
import { Screen } from '@/components/layout/screen';
import { MapCanvas } from '@/components/map/map-canvas';
import { MetOfficeCredit } from '@/components/safety/met-office-credit';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useRefreshWhileFocused } from '@/hooks/use-cached-resource';
import { useMetOfficeLink } from '@/hooks/use-met-office-link';
import { usePosition } from '@/hooks/use-position';
import { useWarnings } from '@/hooks/use-warnings';
import { useWording } from '@/hooks/use-wording';
import { formatWarningArea, formatWarningPeriod } from '@/i18n/warning-labels';
import { fitOverlay } from '@/services/maps/focus';
import { WarningStatus } from './warning-status';
import { WARNING_PALETTES, WarningTile } from './warning-tile';

const MAP_PADDING = { top: 16, right: 16, bottom: 16, left: 16 };

function AreaMap({ polygons, color }: Pick<Warning, 'polygons' | 'color'>): ReactNode {
  const { t } = useWording();
  const { fix } = usePosition();
  const lines = useMemo(
    () =>
      polygons.map((coordinates) => ({ coordinates, color: WARNING_PALETTES[color].background })),
    [polygons, color]
  );
  return (
    <View className="h-56 overflow-hidden rounded-lg border border-border">
      <MapCanvas
        label={t('warnings.mapLabel')}
        focus={fitOverlay({ markers: [], lines })}
        padding={MAP_PADDING}
        lines={lines}
        position={fix}
        interactive={false}
      />
    </View>
  );
}

function WarningDetails({ warning, now }: { warning: Warning; now: Date }): ReactNode {
  const wording = useWording();
  const { t, language } = wording;
  const { color, headline, description, polygons } = warning;
  return (
    <>
      <View className="gap-1">
        <Text variant="title">{inLanguage(headline, language)}</Text>
        <Text variant="strong">{formatWarningArea(warning, wording)}</Text>
        <Text>
          {t('tracking.icelandTime', { time: formatWarningPeriod(warning, now, wording) })}
        </Text>
        <Row
          leading={<WarningTile color={color} />}
          title={t(`warnings.color.${color}.name`)}
          detail={t(`warnings.color.${color}.meaning`)}
        />
      </View>
      <View className="gap-1">
        <Text selectable>{inLanguage(description, language)}</Text>
        {!headline[language] && (
          <Text variant="small" tone="muted">
            {t('warnings.untranslated')}
          </Text>
        )}
      </View>
      {polygons.length > 0 && <AreaMap polygons={polygons} color={color} />}
    </>
  );
}

export function WarningScreen(): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const metOfficeLink = useMetOfficeLink();
  const state = useWarnings();
  const warning = state.warnings.find((candidate) => candidate.id === id);
  useRefreshWhileFocused(useApp().warnings);

  if (!warning) {
    return (
      <Screen title={t('warnings.screenTitle')}>
        {state.status === 'loading' ? (
          <Spinner className="p-8" />
        ) : (
          <EmptyState
            icon={CloudOff}
            title={t('warnings.gone.title')}
            body={t('warnings.gone.body')}>
            <Button label={t('warnings.gone.action')} onPress={() => router.dismissTo('/safety')} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('warnings.screenTitle')}
      footer={<Button variant="outline" icon={ExternalLink} {...metOfficeLink} />}>
      <WarningStatus state={state} />
      <WarningDetails warning={warning} now={state.now} />
      <View>
        <ArticleLink slug="weather" />
        <MetOfficeCredit fetchedAt={state.fetchedAt} />
      </View>
    </Screen>
  );
}
