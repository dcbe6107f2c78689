import { createNativePlatformServices } from '@/native/platformServices';
import type { NetworkState, PlatformServices } from '@/services/Services';

import { createBrowserStandIns } from '../browser/standIns';
import { IS_BROWSER, scenario } from '../scenario';
import { openFaultyDatabase } from './faultyDatabase';

function createSwitchableNetwork(network: NetworkState): NetworkState {
  async function isOnline(): Promise<boolean> {
    return scenario.getState().network === 'online' && network.isOnline();
  }
  return {
    isOnline,
    subscribe(listener) {
      const notify = (): void => void isOnline().then(listener);
      const unsubscribeDevice = network.subscribe(notify);
      const unsubscribeScenario = scenario.subscribe((current, previous) => {
        if (current.network !== previous.network) notify();
      });
      return () => {
        unsubscribeDevice();
        unsubscribeScenario();
      };
    },
  };
}

export function createDevPlatformServices(): PlatformServices {
  const services = {
    ...createNativePlatformServices(),
    ...(IS_BROWSER && createBrowserStandIns()),
  };
  return {
    ...services,
    openDatabase: () => openFaultyDatabase(services.openDatabase),
    network: createSwitchableNetwork(services.network),
  };
}
