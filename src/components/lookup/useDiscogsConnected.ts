import { useEffect, useEffectEvent } from 'react';

import { useStores } from '@/stores/hooks';

/** Calls `onConnected` when Discogs accepts a new token, so that a failed lookup can repeat. */
export function useDiscogsConnected(onConnected: () => void): void {
  const { discogs } = useStores();
  const handleConnected = useEffectEvent(onConnected);
  useEffect(
    () =>
      discogs.subscribe((state, previous) => {
        if (state.source && state.source !== previous.source) handleConnected();
      }),
    [discogs],
  );
}
