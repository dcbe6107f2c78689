import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAccountActions, type AccountActions } from './accountActions';
import {
  loadSessionController,
  type SessionController,
  type SessionState,
} from './sessionController';
import type { StoreContext } from './StoreContext';

export type AccountState = SessionState & AccountActions;

export interface SyncStores extends Pick<SessionController, 'syncStatus' | 'lastSync'> {
  account: StoreApi<AccountState>;
}

export async function loadSyncStores(context: StoreContext): Promise<SyncStores> {
  const { syncServer, network } = context.services;
  const transport = syncServer && { server: syncServer, network };
  const sessions = await loadSessionController(context, transport);
  const account = createStore<AccountState>(() => ({
    ...sessions.store.getState(),
    ...createAccountActions(context, sessions, transport),
  }));
  sessions.store.subscribe((state) => account.setState(state));
  return { account, syncStatus: sessions.syncStatus, lastSync: sessions.lastSync };
}
