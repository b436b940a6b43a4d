import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CairnMark } from '@/components/brand/cairn-mark';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { version } from '../../../package.json';

/** Each `attribution` is the wording that its source requires, so it is not translated. */
const DATA_SOURCES = [
  {
    id: 'osm',
    attribution: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { id: 'mapbox', attribution: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { id: 'metOffice', attribution: 'Icelandic Meteorological Office', url: 'https://en.vedur.is' },
  {
    id: 'landSurvey',
    attribution: 'Byggt á gögnum frá Landmælingum Íslands',
    url: 'https://www.lmi.is',
  },
  { id: 'roadAdministration', attribution: 'Vegagerðin', url: 'https://www.vegagerdin.is' },
  { id: 'geoNames', attribution: 'GeoNames', url: 'https://www.geonames.org' },
  { id: 'wikidata', attribution: 'Wikidata', url: 'https://www.wikidata.org' },
  { id: 'wikipedia', attribution: 'Wikipedia', url: 'https://www.wikipedia.org' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useWording();
  const openUrl = useAction(useApp().device.handover.openUrl);

  return (
    <Screen title={t('about.title')}>
      <View className="items-center gap-0.5 pt-2">
        <CairnMark size={72} />
        <Text variant="title">Varða</Text>
        <Text selectable variant="small" tone="muted">
          {t('about.version', { version })}
        </Text>
        <Text variant="small" tone="muted" className="pt-2 text-center">
          {t('about.nameOrigin')}
        </Text>
      </View>
      <View>
        <Row icon={Lock} title={t('privacy.title')} onPress={() => router.push('/privacy')} />
        <Row icon={Scale} title={t('about.licences')} onPress={() => router.push('/licences')} />
      </View>
      <Section title={t('about.credits')} note={t('about.contentNote')}>
        {DATA_SOURCES.map(({ id, attribution, url }) => (
          <Row
            key={id}
            external
            title={attribution}
            detail={t(`about.sources.${id}`)}
            onPress={() => openUrl.run(url)}
          />
        ))}
      </Section>
    </Screen>
  );
}
