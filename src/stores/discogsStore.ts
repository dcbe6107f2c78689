import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFailureReason, type FallbackSource } from '@/services/lookup/LookupSource';
import { runWithTimeout } from '@/services/lookup/timeout';

import { loadPreferenceStore } from './preferenceStore';
import type { StoreContext } from './StoreContext';

export const DISCOGS_TOKEN_KEY = 'discogsToken';

// Anything else cannot be sent in a header.
const TOKEN_PATTERN = /^[!-~]{1,200}$/;

const refusalSchema = z.object({ isRefused: z.boolean().catch(false) });

export type DiscogsStatus = 'disconnected' | 'connected' | 'refused';
export type TokenError = 'refused' | 'unreachable' | 'notSaved';

/** The token itself is only in secure storage and inside `source`. */
export interface DiscogsState {
  status: DiscogsStatus;
  source: FallbackSource | null;
  /** Stores `token` if Discogs accepts it. Resolves to the error, or to null on success. */
  connect: (token: string) => Promise<TokenError | null>;
  disconnect: () => Promise<void>;
  markRefused: () => void;
}

export async function loadDiscogsStore({
  services,
  signal,
}: StoreContext): Promise<StoreApi<DiscogsState>> {
  const { secureStorage, createFallbackSource } = services;
  // An unreadable keychain must not keep the collection from opening.
  const storedToken = await secureStorage.getItem(DISCOGS_TOKEN_KEY).catch(() => null);
  const refusal = await loadPreferenceStore(services.preferences, 'discogsRefusal', refusalSchema);
  const storedTokenStatus = refusal.getState().isRefused ? 'refused' : 'connected';

  return createStore<DiscogsState>((set) => ({
    status: storedToken ? storedTokenStatus : 'disconnected',
    source: storedToken ? createFallbackSource(storedToken) : null,
    async connect(input) {
      const token = input.trim();
      if (!TOKEN_PATTERN.test(token)) return 'refused';
      const source = createFallbackSource(token);
      try {
        await runWithTimeout(source.verifyToken, signal);
      } catch (error) {
        return getFailureReason(error) === 'unauthorized' ? 'refused' : 'unreachable';
      }
      try {
        await secureStorage.setItem(DISCOGS_TOKEN_KEY, token);
      } catch {
        return 'notSaved';
      }
      refusal.setState({ isRefused: false });
      set({ status: 'connected', source });
      return null;
    },
    async disconnect() {
      await secureStorage.removeItem(DISCOGS_TOKEN_KEY);
      set({ status: 'disconnected', source: null });
    },
    markRefused() {
      refusal.setState({ isRefused: true });
      set({ status: 'refused' });
    },
  }));
}
