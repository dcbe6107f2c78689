import type { NetworkState } from '@/services/Services';

export function createFakeNetwork(): NetworkState & { setOnline(isOnline: boolean): void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
