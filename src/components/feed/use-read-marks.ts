import type { ViewToken } from '@shopify/flash-list';
import { getFeedItemKey, type FeedItem } from '@varda/core/community/feed';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/use-app';
import { useIsRouteActive } from '@/hooks/use-route-activity';
import { report } from '@/lib/report';

type ViewabilityHandler = (event: { viewableItems: ViewToken<FeedItem>[] }) => void;

/** Marks the visible `items` read while the user can see the list. Returns the list's handler. */
export function useReadMarks(items: FeedItem[] | undefined): ViewabilityHandler {
  const { conditions, feed } = useApp();
  const isFocused = useIsRouteActive();
  const isActive = useStore(conditions, ({ online, foreground }) => online && foreground);
  // Indexes, because FlashList sends no event when a refresh puts another item in a visible row.
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const markedKeysRef = useRef(new Set<string>());

  useEffect(() => {
    if (!items || !isFocused || !isActive) return;
    const markedKeys = markedKeysRef.current;
    const newItems = visibleIndexes
      .flatMap((index) => items[index] ?? [])
      .filter((item) => item.isUnread && !markedKeys.has(getFeedItemKey(item)));
    const newKeys = newItems.map(getFeedItemKey);

    newKeys.forEach((key) => markedKeys.add(key));
    feed.markItemsRead(newItems).catch((error) => {
      newKeys.forEach((key) => markedKeys.delete(key));
      report(error);
    });
  }, [feed, items, visibleIndexes, isFocused, isActive]);

  return ({ viewableItems }) =>
    setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? []));
}
