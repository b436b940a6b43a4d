import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/text';
import { hideToast, useToast } from '@/stores/toast-store';

const SHOWN_MS = 5000;
const BELOW_TOP_BAR = 56;
const touches = StyleSheet.create({ toChildren: { pointerEvents: 'box-none' } });

/** Sits at the top, where neither the keyboard nor a screen's main action is. */
export function Toast(): ReactNode {
  const toast = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, action } = toast;
  return (
    <View
      role="status"
      style={[touches.toChildren, { top: top + BELOW_TOP_BAR }]}
      className="absolute inset-x-3 flex-row items-center rounded-lg bg-foreground">
      <View className="pointer-events-none! flex-1 p-3">
        <Text variant="small" className="text-background">
          {text}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          className="min-h-11 justify-center px-3 active:opacity-60"
          onPress={() => {
            hideToast();
            action.onPress();
          }}>
          <Text variant="label" className="text-background underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
