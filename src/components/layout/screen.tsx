import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlarmBanner } from '@/components/tracking/alarm-banner';
import { HasRoutePaintedContext } from './route-layout';
import { TopBar, type TopBarProps } from './top-bar';

interface BodyProps {
  /** The main action. It stays in view, above the keyboard too. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface Props extends TopBarProps, BodyProps {
  /** The content fills the screen, with no gutters or scrolling: a map or a long list. */
  fill?: boolean;
}

/** Space below the caret for the rest of the field and two lines of error text. */
const CARET_MARGIN = 72;
const FOOTER_CLASS_NAME = 'gap-2 border-t border-border bg-background p-3';

const styles = StyleSheet.create({
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: 16, padding: 12, paddingBottom: 24 },
});

function FillingBody({ footer, children }: BodyProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      <View className="flex-1">{children}</View>
      {footer && <View className={FOOTER_CLASS_NAME}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused input above the keyboard and the footer. */
function ScrollingBody({ footer, children }: BodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <View className={FOOTER_CLASS_NAME}>{footer}</View>
        </KeyboardStickyView>
      )}
    </>
  );
}

export function Screen({ fill, footer, actions, children, ...topBarProps }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // The navigator starts its transition after the first render, so the body renders during it.
  const hasRoutePainted = use(HasRoutePaintedContext);
  const Body = fill ? FillingBody : ScrollingBody;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: topBarProps.tab ? 0 : insets.bottom }}>
      <TopBar {...topBarProps} actions={hasRoutePainted && actions} />
      <AlarmBanner />
      {hasRoutePainted && <Body footer={footer}>{children}</Body>}
    </View>
  );
}
