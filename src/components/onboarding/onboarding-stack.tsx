import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function OnboardingStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
