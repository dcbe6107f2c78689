import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

export const IS_BROWSER = Platform.OS === 'web';

/** The switches of the dev panel with their values, the default first. Each is a URL parameter. */
export const SCENARIO_OPTIONS = {
  network: ['online', 'offline'],
  database: ['working', 'slow', 'failWrites', 'failReads', 'failOpen'],
  lookup: ['working', 'slow', 'primaryDown', 'allDown'],
  camera: ['granted', 'undetermined', 'denied'],
  server: ['real', 'fake', 'fakeSlow', 'fakeDown', 'fakeUnauthorized'],
} as const;

export type ScenarioName = keyof typeof SCENARIO_OPTIONS;
export type Scenario = { [Name in ScenarioName]: (typeof SCENARIO_OPTIONS)[Name][number] };

// Read once, because the router rewrites the address.
const urlParameters = new URLSearchParams(IS_BROWSER ? window.location.search : '');

export function getUrlParameter(name: string): string | null {
  return urlParameters.get(name);
}

export const scenario = createStore<Scenario>(
  () =>
    Object.fromEntries(
      Object.entries(SCENARIO_OPTIONS).map(([name, values]) => [
        name,
        getUrlParameter(name) ?? values[0],
      ]),
    ) as Scenario,
);
