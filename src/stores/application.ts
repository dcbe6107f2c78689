import { createStore, type StoreApi } from 'zustand/vanilla';

import { createI18n } from '@/i18n/createI18n';
import type { Services } from '@/services/Services';

import { loadStores, type Stores } from './loadStores';
import { createLocaleStore } from './localeStore';
import { loadSettingsStore } from './settingsStore';
import type { BaseContext } from './StoreContext';

export type ApplicationState =
  | { status: 'starting' }
  | { status: 'loading'; base: BaseContext }
  | { status: 'failed'; base: BaseContext; error: unknown; retry: () => Promise<void> }
  | { status: 'ready'; base: BaseContext; stores: Stores };

export interface Application {
  store: StoreApi<ApplicationState>;
  /** Resolves once the first attempt to load is ready or has failed. */
  started: Promise<void>;
  stop: () => void;
}

/** Starts outside React, because the watch can wake the app without any screen being shown. */
export function startApplication(services: Services): Application {
  const store = createStore<ApplicationState>(() => ({ status: 'starting' }));
  const lifetime = new AbortController();

  async function loadData(base: BaseContext): Promise<void> {
    store.setState({ status: 'loading', base }, true);
    try {
      store.setState({ status: 'ready', base, stores: await loadStores(base) }, true);
    } catch (error) {
      store.setState({ status: 'failed', base, error, retry: () => loadData(base) }, true);
    }
  }

  async function loadApplication(): Promise<void> {
    const i18n = createI18n();
    const settings = await loadSettingsStore(services.preferences);
    const locale = createLocaleStore(services.localization, settings, i18n);
    await loadData({ services, i18n, settings, locale, signal: lifetime.signal });
  }

  return { store, started: loadApplication(), stop: () => lifetime.abort() };
}
