import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordDragProvider } from '@/components/tablet/RecordDragProvider';
import { Sidebar } from '@/components/tablet/Sidebar';
import { useHasSidebar } from '@/components/tablet/useHasSidebar';
import { useServices } from '@/stores/hooks';

/** The navigator stays mounted when the window changes size, so each tab keeps its state. */
export function TabsLayout(): ReactElement {
  const { TabNavigator } = useServices();
  const hasSidebar = useHasSidebar();
  return (
    <RecordDragProvider>
      <View style={styles.row}>
        {hasSidebar && <Sidebar />}
        <View style={styles.tabs}>
          <TabNavigator isBarHidden={hasSidebar} />
        </View>
      </View>
    </RecordDragProvider>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  tabs: { flex: 1 },
});
