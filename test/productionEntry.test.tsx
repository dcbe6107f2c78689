import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { buildRecord } from './builders';
import { createTestConnection } from './collection';
import { press } from './renderApp';

// Only the device's side of each module is replaced; the entry and every adapter run for real.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../app.config').default },
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => mockOpenDatabase() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  getRandomValues: (words) => jest.requireActual('node:crypto').randomFillSync(words),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: async () => true,
  updateApplicationContext: jest.fn(),
  watchEvents: { on: () => () => {}, addListener: () => () => {} },
}));
// `require.context` exists only in Metro.
jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

function mockOpenDatabase() {
  return createTestConnection({
    records: [buildRecord({ title: 'Slow Tide', artist: 'Harbour Lights' })],
  });
}

it('draws a record through the production entry', async () => {
  jest.useFakeTimers();
  jest.requireActual('../index');
  const ProductionRoot = jest.mocked(registerRootComponent).mock.calls[0][0];
  await render(<ProductionRoot />);

  await press('Draw');

  expect(screen.getByRole('button', { name: 'Slow Tide by Harbour Lights' })).toBeOnTheScreen();
});
