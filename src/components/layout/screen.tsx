import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlarmBanner } from '@/components/tracking/alarm-banner';
import { TopBar, type TopBarProps } from './top-bar';

interface Props extends TopBarProps {
  /** The content fills the screen, with no gutters or scrolling: a map or a long list. */
  fill?: boolean;
  /** The main action. It stays in view, above the keyboard too. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ fill, footer, children, ...bar }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: bar.tab ? 0 : insets.bottom }}>
      <TopBar {...bar} />
      <AlarmBanner />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {fill ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-4 p-3 pb-6">
            {children}
          </ScrollView>
        )}
        {footer && <View className="gap-2 border-t border-border p-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
