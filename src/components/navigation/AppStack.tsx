import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * The stack of the root and of each tab. Forms are pushed, not presented as native modals, which
 * would cover the sheets and the toast.
 */
export function AppStack(): ReactElement {
  const isReducedMotion = useReducedMotion();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isReducedMotion ? 'none' : 'default' }}
    />
  );
}
