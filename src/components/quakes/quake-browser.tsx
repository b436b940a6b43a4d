import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Quake } from '@varda/core/hazards/quake';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useWording } from '@/hooks/use-wording';
import { report } from '@/lib/report';
import { QuakeListHeader } from './quake-list-header';
import { QuakeMap } from './quake-map';
import { QuakeRow } from './quake-row';

interface Props {
  allQuakes: readonly Quake[];
  fetchedAt: string;
}

/** The map and the list, which share one magnitude filter and one selection. */
export function QuakeBrowser({ allQuakes, fetchedAt }: Props): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const listRef = useRef<FlashListRef<Quake>>(null);
  const [minMagnitude, setMinMagnitude] = useState<number | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const quakes = useMemo(
    () => allQuakes.filter(({ magnitude }) => minMagnitude === null || magnitude >= minMagnitude),
    [allQuakes, minMagnitude]
  );

  const toggleSelection = useCallback(
    (quakeId: string) => setSelectedId((currentId) => (currentId === quakeId ? null : quakeId)),
    []
  );
  const selectFromMap = useLatestCallback((quakeId: string) => {
    setSelectedId(quakeId);
    const index = quakes.findIndex(({ id }) => id === quakeId);
    listRef.current?.scrollToIndex({ index, animated: false }).catch(report);
  });

  return (
    <>
      <View className="h-2/5 border-b border-border">
        <QuakeMap
          quakes={quakes}
          selectedQuake={quakes.find(({ id }) => id === selectedId)}
          onSelect={selectFromMap}
        />
      </View>
      <FlashList
        ref={listRef}
        testID="quake-list"
        data={quakes}
        keyExtractor={(quake) => quake.id}
        renderItem={({ item }) => (
          <QuakeRow
            quake={item}
            now={now}
            isSelected={item.id === selectedId}
            onPress={toggleSelection}
          />
        )}
        ListHeaderComponent={
          <QuakeListHeader
            quakeCount={quakes.length}
            fetchedAt={fetchedAt}
            now={now}
            minMagnitude={minMagnitude}
            onChangeMinMagnitude={setMinMagnitude}
          />
        }
        ListEmptyComponent={
          <Text tone="muted" className="p-6 text-center">
            {t(minMagnitude === null ? 'quakes.empty' : 'quakes.emptyFiltered')}
          </Text>
        }
        // Otherwise a new quake is inserted above the visible rows, where it goes unnoticed.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
