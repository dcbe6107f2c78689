import axios from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { hashBytes } from '@/native/hashBytes';
import { createSyncServer } from '@/services/sync/serverAddress';
import type { SyncServer, SyncServices } from '@/services/sync/SyncServices';

import {
  createFakeSyncServer,
  type FakeBehavior,
  type FakeSyncServer,
} from '../fakeSyncServer/createFakeSyncServer';
import { getUrlParameter, IS_BROWSER, scenario, type Scenario } from '../scenario';

declare global {
  /** Lets the browser console and Playwright set faults that the dev panel does not offer. */
  var fakeSyncServer: FakeSyncServer;
}

const SCENARIO_BEHAVIORS: Record<Scenario['server'], Partial<FakeBehavior>> = {
  real: {},
  fake: {},
  fakeSlow: { delayMs: 3000 },
  fakeDown: { fault: 'unreachable' },
  fakeUnauthorized: { fault: 'unauthorized' },
};

/** The dev server runs beside the bundler. An empty `serverUrl` imitates a build without sync. */
function getServerUrl(): string {
  const host = IS_BROWSER ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const port = process.env.EXPO_PUBLIC_SERVER_PORT ?? '8080';
  return getUrlParameter('serverUrl') ?? `http://${host ?? 'localhost'}:${port}`;
}

export function createDevSyncServices(): SyncServices {
  const url = getServerUrl();
  if (url === '') return { syncServer: null };

  const realServer = createSyncServer(url);
  const fakeServer = createFakeSyncServer({
    clock: () => new Date(),
    createId: randomUUID,
    hashBytes,
  });
  globalThis.fakeSyncServer = fakeServer;

  function applyScenario({ server }: Scenario): void {
    Object.assign(fakeServer.behavior, { fault: null, delayMs: 0 }, SCENARIO_BEHAVIORS[server]);
  }
  applyScenario(scenario.getState());
  scenario.subscribe(applyScenario);

  const getServer = (): SyncServer =>
    scenario.getState().server === 'real' ? realServer : fakeServer;
  return {
    syncServer: {
      url,
      adapter: (config) => axios.getAdapter(getServer().adapter ?? axios.defaults.adapter)(config),
      openSocket: (socketUrl) => getServer().openSocket(socketUrl),
    },
  };
}
