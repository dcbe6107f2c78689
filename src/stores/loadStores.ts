import type { StoreApi } from 'zustand/vanilla';

import { prepareDatabase } from '@/database/prepareDatabase';
import { loadCollection } from '@/services/collection/Collection';
import { loadCoverLibrary } from '@/services/covers/CoverLibrary';

import { createBackupStore, type BackupState } from './backupStore';
import { startCoverCleanup } from './coverCleanup';
import { loadCrateStores, type CrateStores } from './crateStores';
import { loadDrawSettingsStore } from './drawSettingsStore';
import { createDrawStore, type DrawState } from './drawStore';
import { createFeedbackStore } from './feedbackStore';
import { loadLookupStores, type LookupStores } from './lookupStores';
import { startRecordPurge } from './recordPurge';
import type { BaseContext, StoreContext } from './StoreContext';
import { loadSyncStores, type SyncStores } from './syncStores';
import { createTimeStore } from './timeStore';
import { startWatchCompanion } from './watchCompanion';

export interface Stores extends StoreContext, CrateStores, LookupStores, SyncStores {
  draw: StoreApi<DrawState>;
  backup: StoreApi<BackupState>;
}

/** Opens and migrates the database, creates every store and starts the background work. */
export async function loadStores(base: BaseContext): Promise<Stores> {
  const { services, settings, i18n } = base;
  const database = await prepareDatabase(await services.openDatabase());

  const context: StoreContext = {
    ...base,
    collection: await loadCollection(database, services),
    covers: await loadCoverLibrary(services.coverStorage),
    drawSettings: await loadDrawSettingsStore(services.preferences, settings),
    feedback: createFeedbackStore(services, settings, i18n),
    time: createTimeStore(services.clock),
  };
  const syncStores = await loadSyncStores(context);
  const stores: Stores = {
    ...context,
    draw: createDrawStore(context),
    ...(await loadCrateStores(context)),
    ...(await loadLookupStores(context)),
    ...syncStores,
    backup: createBackupStore({ ...context, ...syncStores }),
  };

  context.time.subscribe((time, previous) => {
    if (time.foregroundCount !== previous.foregroundCount) base.locale.getState().refreshLocale();
  });
  startRecordPurge(context);
  startCoverCleanup(context);
  startWatchCompanion(context);
  return stores;
}
