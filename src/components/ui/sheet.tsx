import { ModalBottomSheet, type ModalDetent } from '@swmansion/react-native-bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/hooks/use-wording';
import { confirmDiscard } from '@/stores/confirm-store';
import { IconButton } from './button';
import { Text } from './text';

interface Props {
  open: boolean;
  onClose(): void;
  title: string;
  /** Closing asks first, as it would lose what was typed. */
  unsaved?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const CORNERS = { borderTopLeftRadius: 14, borderTopRightRadius: 14 };
/** Space above a focused input for its label. */
const INPUT_TOP_MARGIN = 40;
const DRAGGABLE: ModalDetent[] = [0, 'content'];
const HELD_OPEN: ModalDetent[] = [{ value: 0, programmatic: true }, 'content'];

function SheetContent({ title, onClose, footer, children }: Omit<Props, 'open'>): ReactNode {
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const maxHeight = useWindowDimensions().height - insets.top - 24;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the viewport. KeyboardAwareScrollView does not support a moving parent.
  function scrollToFocusedInput(): void {
    if (keyboardHeight === 0 || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - INPUT_TOP_MARGIN) })
    );
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={{ maxHeight, paddingBottom: Math.max(insets.bottom, keyboardHeight) }}>
      <View className="flex-row items-center pt-2 pl-3">
        <Text variant="title" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToFocusedInput}
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0">
        <View ref={contentRef} className="gap-4 p-3">
          {children}
        </View>
      </ScrollView>
      {footer && <View className="gap-2 p-3">{footer}</View>}
    </View>
  );
}

/**
 * A bottom sheet as tall as its content. The content is drawn outside the screen's navigator, so
 * call navigation hooks in the component that renders the sheet. Keep an input's state inside the
 * content: the portal delivers props one commit late, and a native TextInput reverts to the old value.
 */
export function Sheet({ open, onClose, unsaved, ...content }: Props): ReactNode {
  const { t } = useWording();
  // While another screen, such as Sign in, covers this one, its sheet steps aside too.
  const shown = useIsFocused() && open;
  const [mounted, setMounted] = useState(shown);
  if (shown && !mounted) setMounted(true);
  if (!mounted) return null;

  async function close(): Promise<void> {
    Keyboard.dismiss();
    if (!unsaved || (await confirmDiscard(t))) onClose();
  }

  return (
    <ModalBottomSheet
      index={shown ? 1 : 0}
      detents={unsaved ? HELD_OPEN : DRAGGABLE}
      onCloseRequest={close}
      onIndexChange={(index) => index === 0 && close()}
      onSettle={(index) => index === 0 && setMounted(false)}
      scrimColor="rgba(0, 0, 0, 0.5)"
      scrimAccessibilityLabel={t('common.cancel')}
      surface={<View style={CORNERS} className="absolute inset-0 border-t border-border bg-card" />}
      surfaceStyle={CORNERS}>
      <SheetContent {...content} onClose={close} />
    </ModalBottomSheet>
  );
}
