import { router, useNavigation, useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { findRecord } from '@/domain/collection';
import { useCollection } from '@/stores/hooks';

import { useHasSidebar } from './useHasSidebar';

const RECORD_ROUTE_NAME = 'record/[id]';

export interface RecordSelection {
  /** The record in the detail pane. It is null in a narrow window, which has no pane. */
  selectedRecordId: string | null;
  openRecord: (recordId: string) => void;
}

function pushRecord(id: string): void {
  router.push({ pathname: '/record/[id]', params: { id } });
}

/** Moves the open record between the pane and a pushed screen when the window changes size. */
export function useRecordSelection(): RecordSelection {
  const navigation = useNavigation();
  const listRoute = useRoute();
  const hasSidebar = useHasSidebar();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const recordId = useCollection((snapshot) =>
    openedId === null ? null : (findRecord(snapshot, openedId)?.id ?? null),
  );

  const moveOpenRecord = useEffectEvent((isPaneShown: boolean) => {
    if (recordId === null) return;
    const [previousRoute, topRoute] = navigation.getState()?.routes.slice(-2) ?? [];
    const isPushed = previousRoute?.key === listRoute.key && topRoute?.name === RECORD_ROUTE_NAME;
    if (isPaneShown && isPushed) navigation.dispatch({ type: 'POP', payload: { count: 1 } });
    else if (!isPaneShown && navigation.isFocused()) pushRecord(recordId);
  });
  useEffect(() => moveOpenRecord(hasSidebar), [hasSidebar]);

  return {
    selectedRecordId: hasSidebar ? recordId : null,
    openRecord(id) {
      setOpenedId(id);
      if (!hasSidebar) pushRecord(id);
    },
  };
}
