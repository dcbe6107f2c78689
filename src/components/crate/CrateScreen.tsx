import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListDetailLayout } from '@/components/tablet/ListDetailLayout';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/stores/hooks';

import { CrateHeader } from './CrateHeader';
import { CrateRecords } from './CrateRecords';
import { RecordListSkeleton } from './RecordListSkeleton';
import { useFocusedSnapshot } from './useFocusedSnapshot';

export function CrateScreen(): ReactElement {
  const snapshot = useFocusedSnapshot();
  const view = useStore(useStores().crateSettings, (state) => state.view);
  return (
    <ListDetailLayout>
      {(selection) => (
        <Screen>
          <CrateHeader snapshot={snapshot} />
          {snapshot ? (
            <CrateRecords {...selection} snapshot={snapshot} />
          ) : (
            <RecordListSkeleton view={view} />
          )}
        </Screen>
      )}
    </ListDetailLayout>
  );
}
