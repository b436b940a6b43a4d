import { FlashList } from '@shopify/flash-list';
import { HISTORY_DAYS, type Identification } from '@varda/core/identify/identification';
import { wallDateOf } from '@varda/core/wall-time';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useIdentifications } from '@/hooks/use-journal';
import { useRouteActiveEffect } from '@/hooks/use-route-activity';
import { useWording } from '@/hooks/use-wording';
import { getIdentificationLabels } from '@/i18n/identification-labels';
import { JournalImage } from './journal-image';

type SectionName = 'saved' | 'recent';
type ListItem = SectionName | Identification;

function createSection(name: SectionName, identifications: Identification[]): ListItem[] {
  return identifications.length > 0 ? [name, ...identifications] : [];
}

function SectionHeader({ name }: { name: SectionName }): ReactNode {
  const { t } = useWording();
  return (
    <View className="pt-4 pb-1">
      <Text variant="heading">{t(`camera.journal.${name}`)}</Text>
      {name === 'recent' && (
        <Text variant="small" tone="muted">
          {t('camera.retention', { days: HISTORY_DAYS })}
        </Text>
      )}
    </View>
  );
}

function JournalRow({ identification }: { identification: Identification }): ReactNode {
  const { t, format } = useWording();
  const { id, type, createdAt } = identification;
  const { title, guess } = getIdentificationLabels(identification, t);
  return (
    <Row
      testID="journal-row"
      leading={<JournalImage id={id} className="size-14 rounded-md" />}
      title={title}
      detail={`${guess ?? t(`camera.type.${type}`)} · ${format.date(wallDateOf(new Date(createdAt)))}`}
      onPress={() => router.push(`/journal/${id}`)}
    />
  );
}

export function JournalScreen(): ReactNode {
  const { t } = useWording();
  const { journal } = useApp();
  const query = useIdentifications();
  useRouteActiveEffect(useCallback(() => void journal.refresh(), [journal]));

  const identifications = query.data ?? [];
  const items = [
    ...createSection(
      'saved',
      identifications.filter(({ isSaved }) => isSaved)
    ),
    ...createSection(
      'recent',
      identifications.filter(({ isSaved }) => !isSaved)
    ),
  ];

  return (
    <Screen fill={items.length > 0} title={t('camera.journal.title')}>
      {items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <SectionHeader name={item} />
            ) : (
              <JournalRow identification={item} />
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 24 }}
        />
      ) : (
        <Loaded from={query}>
          {() => (
            <EmptyState
              icon={BookOpen}
              title={t('camera.journal.emptyTitle')}
              body={t('camera.intro')}>
              <Button
                icon={Camera}
                label={t('camera.journal.openCamera')}
                onPress={() => router.dismissTo('/camera')}
              />
            </EmptyState>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
