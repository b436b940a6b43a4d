import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/ui/loaded';
import type { PlacePages } from '@/hooks/use-place-pages';

/** The footer of a paged list: a spinner, or the error of the next page with a retry. */
export function NextPageStatus({ pages }: { pages: PlacePages<unknown> }): ReactNode {
  if (!pages.hasNextPage) return null;
  return (
    <View className="pt-3">
      <Loaded from={{ data: undefined, error: pages.error, refetch: pages.loadNextPage }}>
        {() => null}
      </Loaded>
    </View>
  );
}
