import type { Release } from '@/domain/release';
import { DISCOGS_TOKEN_KEY } from '@/stores/discogsStore';

import { createFakeKeyValueStorage } from './fakes/keyValueStorage';
import { createFakeNetwork } from './fakes/network';
import { createTestLookupServices } from './services/lookupServices';

export const BARCODE = '5099902988023';
export const OTHER_BARCODE = '075678164125';

interface LookupSetup {
  primary?: Release[];
  /** Giving it, even empty, also stores a Discogs token. */
  fallback?: Release[];
  isOnline?: boolean;
}

/** The `services` option of `renderApp` and `startTestApplication`, with releases in the sources. */
export function createLookupFakes({ primary = [], fallback, isOnline = true }: LookupSetup = {}) {
  const services = {
    ...createTestLookupServices(),
    secureStorage: createFakeKeyValueStorage(),
    network: createFakeNetwork(),
  };
  services.primarySource.releases.push(...primary);
  services.fallbackSource.releases.push(...(fallback ?? []));
  if (fallback) services.secureStorage.values.set(DISCOGS_TOKEN_KEY, 'stored-token');
  services.network.setOnline(isOnline);
  return services;
}
