import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { CommunityBadge } from '@/components/community/community-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { cn } from '@/lib/cn';
import { renderTabRoute } from './route-layout';

const TABS = [
  { name: 'index', label: 'common.tabs.map', glyph: MapIcon },
  { name: 'trips', label: 'common.tabs.trips', glyph: Route },
  { name: 'safety', label: 'common.tabs.safety', glyph: Shield },
  { name: 'community', label: 'common.tabs.community', glyph: Users },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWording();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ name, label, glyph }) => {
        const active = state.routes[state.index].name === name;
        const tone = active ? 'primary' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60">
            <View
              className={cn(
                'h-8 w-14 items-center justify-center overflow-hidden rounded-full',
                active && 'bg-primary-tint'
              )}>
              <Icon glyph={glyph} tone={tone} />
            </View>
            <Text
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={1.2}
              className={cn(active && 'font-strong')}>
              {t(label)}
            </Text>
            {name === 'community' && <CommunityBadge />}
          </Pressable>
        );
      })}
    </View>
  );
}

export function MainTabs(): ReactNode {
  const isOnboarded = useStore(useApp().preferences.state, ({ onboarded }) => onboarded);
  // A protected route would ignore the navigation, and trap a new user on a deep-linked screen.
  if (!isOnboarded) return <Redirect href="/onboarding" />;

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabRoute}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
