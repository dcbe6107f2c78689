import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordDetail } from '@/components/record/RecordDetail';
import { createThemedStyles } from '@/theme/useTheme';

import { NothingSelected } from './NothingSelected';
import { usePaneWidths } from './paneWidths';
import { useHasSidebar } from './useHasSidebar';
import { useRecordSelection, type RecordSelection } from './useRecordSelection';

interface ListDetailLayoutProps {
  /** Renders the list inside a `Screen` of its own. */
  children: (selection: RecordSelection) => ReactNode;
}

/** A list, with the open record beside it in a wide window and on top of it in a narrow one. */
export function ListDetailLayout({ children }: ListDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const hasSidebar = useHasSidebar();
  const paneWidths = usePaneWidths();
  const selection = useRecordSelection();
  const { selectedRecordId } = selection;

  return (
    <View style={styles.panes}>
      <View style={hasSidebar ? { width: paneWidths.list } : styles.fill}>
        {children(selection)}
      </View>
      {hasSidebar && (
        <View style={[styles.fill, styles.detail]}>
          {selectedRecordId === null ? (
            <NothingSelected />
          ) : (
            <RecordDetail key={selectedRecordId} recordId={selectedRecordId} isPane />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  detail: { borderStartWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
}));
