import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CountBadge } from '@/components/ui/count-badge';
import { Text } from '@/components/ui/text';
import { useCommunityBadges } from '@/hooks/use-friends';
import { useWording } from '@/hooks/use-wording';
import { cn } from '@/lib/cn';

export const COMMUNITY_VIEWS = ['feed', 'friends', 'locations'] as const;
type CommunityView = (typeof COMMUNITY_VIEWS)[number];

interface Props {
  selectedView: CommunityView;
  onSelect(view: CommunityView): void;
}

export function ViewTabs({ selectedView, onSelect }: Props): ReactNode {
  const { t } = useWording();
  const { unreadCount, requestCount } = useCommunityBadges();
  const badgeCounts = { feed: unreadCount, friends: requestCount, locations: 0 };

  return (
    <View role="tablist" className="flex-row border-b border-border px-3">
      {COMMUNITY_VIEWS.map((view) => {
        const isSelected = view === selectedView;
        return (
          <Pressable
            key={view}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(view)}
            className={cn(
              '-mb-px min-h-12 grow flex-row items-center justify-center gap-1.5 border-b-2 active:opacity-60',
              isSelected ? 'border-primary' : 'border-transparent'
            )}>
            <Text
              variant="label"
              tone={isSelected ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.4}>
              {t(`friends.views.${view}`)}
            </Text>
            <CountBadge count={badgeCounts[view]} />
          </Pressable>
        );
      })}
    </View>
  );
}
