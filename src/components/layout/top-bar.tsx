import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import { cn } from '@/lib/cn';
import { goBack } from '@/lib/go-back';

export interface TopBarProps {
  title: string;
  /** One of the four tabs: it has Settings, and no way back. */
  tab?: boolean;
  /** At most two icon buttons, or one on a tab. */
  actions?: ReactNode;
}

export function TopBar({ title, tab, actions }: TopBarProps): ReactNode {
  const { t } = useWording();
  const online = useOnline();

  return (
    <View className={cn('min-h-12 flex-row items-center border-b border-border', tab && 'pl-3')}>
      {!tab && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
      {/* The offline badge wraps below a long title instead of truncating it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-0.5 pr-2">
        <Text
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="max-w-full text-lg leading-6">
          {title}
        </Text>
        {!online && (
          <View
            role="status"
            className="flex-row items-center gap-1.5 rounded-md bg-warning-tint px-2 py-0.5">
            <Icon glyph={WifiOff} tone="warning" size={14} />
            <Text
              variant="caption"
              className="font-strong"
              tone="warning"
              maxFontSizeMultiplier={1.2}>
              {t('common.offline')}
            </Text>
          </View>
        )}
      </View>
      {actions}
      {tab && (
        <IconButton
          icon={Settings}
          label={t('common.settings')}
          onPress={() => router.push('/settings')}
        />
      )}
    </View>
  );
}
