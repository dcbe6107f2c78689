import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/stores/hooks';

import { createSheetFocusStore, SheetFocusContext } from './sheetFocus';

/** Hosts the sheets. While one is open, `children` is hidden from screen readers. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const { screenReader } = useServices();
  const [sheetFocus] = useState(createSheetFocusStore);
  const isSheetOpen = useStore(sheetFocus, (state) => state.openSheetCount > 0);

  useEffect(() => {
    const { opener } = sheetFocus.getState();
    if (!isSheetOpen && opener?.isConnected) screenReader.focus(opener);
  }, [isSheetOpen, screenReader, sheetFocus]);

  return (
    <SheetFocusContext value={sheetFocus}>
      <BottomSheetModalProvider>
        <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetFocusContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
