import type { Application } from '@/stores/application';
import type { Stores } from '@/stores/loadStores';

import type { Sample, SampleSize } from './sample/createSample';
import { loadSample, SAMPLE_SIZES, storeSample } from './sample/loadSample';
import { getUrlParameter, scenario } from './scenario';

/** What the browser console, the Playwright flows and the benchmarks reach as `sleevepick`. */
export interface DevHandle {
  stores: Stores;
  scenario: typeof scenario;
  loadSample(size: SampleSize): Promise<void>;
  storeRows(rows: Partial<Sample>): Promise<void>;
}

declare global {
  var sleevepick: DevHandle;
  /** Also exists while the database is loading or has failed to open. */
  var sleevepickSettings: Stores['settings'];
}

/** Loads the sample named by the `sample` URL parameter into an empty app, then sets the handle. */
export async function publishDevHandle(application: Application): Promise<void> {
  application.store.subscribe((state) => {
    if (state.status === 'loading') globalThis.sleevepickSettings = state.base.settings;
  });

  await application.started;
  const state = application.store.getState();
  if (state.status !== 'ready') return;

  const { collection } = state.stores;
  const size = SAMPLE_SIZES[getUrlParameter('sample') ?? ''];
  if (size && collection.store.getState().recordsById.size === 0)
    await loadSample(collection, size);

  globalThis.sleevepick = {
    stores: state.stores,
    scenario,
    loadSample: (sampleSize) => loadSample(collection, sampleSize),
    storeRows: (rows) => storeSample(collection, rows),
  };
}
