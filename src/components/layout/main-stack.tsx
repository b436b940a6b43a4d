import { BottomSheetProvider } from '@swmansion/react-native-bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAlertNavigation } from '@/hooks/use-alert-navigation';
import { useApp } from '@/hooks/use-app';
import { useDeletionNotice } from '@/hooks/use-deletion-notice';
import { useSignInOnExpiry } from '@/hooks/use-sign-in-on-expiry';
import { ConfirmDialog } from './confirm-dialog';
import { NavigationTheme } from './navigation-theme';
import { renderStackRoute } from './route-layout';
import { Toast } from './toast';

// From iOS 26 the back swipe starts anywhere by default, and competes with panning a map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function MainStack(): ReactNode {
  const onboarded = useStore(useApp().preferences.state, (state) => state.onboarded);
  useSignInOnExpiry();
  useDeletionNotice();
  useAlertNavigation();

  return (
    <View testID="app" className="flex-1">
      <BottomSheetProvider>
        <NavigationTheme>
          <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderStackRoute}>
            <Stack.Screen name="(tabs)" />
            <Stack.Protected guard={!onboarded}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
          </Stack>
        </NavigationTheme>
      </BottomSheetProvider>
      <ConfirmDialog />
      <Toast />
    </View>
  );
}
