import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import type { CollectionSnapshot } from '@/domain/collection';
import { useCollection } from '@/stores/hooks';

/**
 * The collection as of the last time the screen was in front, so that a hidden list does no work
 * on a draw. It is null for the screen's first frame, which can then appear before the sort.
 */
export function useFocusedSnapshot(): CollectionSnapshot | null {
  const isFocused = useIsFocused();
  const liveSnapshot = useCollection((snapshot) => (isFocused ? snapshot : null));
  const [lastSnapshot, setLastSnapshot] = useState(liveSnapshot);
  if (liveSnapshot && liveSnapshot !== lastSnapshot) setLastSnapshot(liveSnapshot);
  return useDeferredValue(lastSnapshot, null);
}
