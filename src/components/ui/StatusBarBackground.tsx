import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/useTheme';

import { useIsCrowded } from './fontScale';

/** Keeps text from showing through the status bar, on a screen that scrolls only at large sizes. */
export function StatusBarBackground(): ReactElement | null {
  const { top: height } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.background;

  if (!useIsCrowded()) return null;
  return <View style={[styles.background, { height, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, start: 0, end: 0 },
});
