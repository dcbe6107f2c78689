import type { SqlConnection } from '@/database/Database';
import type { Services } from '@/services/Services';

import { createTestSources } from '../collection';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { createFakeNetwork } from '../fakes/network';
import { createTestCoverServices } from './coverServices';
import { createTestFileServices } from './fileServices';
import { createTestLookupServices } from './lookupServices';
import { createTestSyncServices } from './syncServices';
import { createTestTabletServices } from './tabletServices';
import { createTestWatchServices } from './watchServices';

/** Fakes for every service, on real SQL. The views render nothing until `renderApp` sets them. */
export function createTestServices(connection: SqlConnection, seed = 1) {
  return {
    ...createTestSources(seed),
    openDatabase: async () => connection,
    preferences: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
    playHaptic: jest.fn(),
    screenReader: { announce: jest.fn(), focus: jest.fn() },
    interceptBackButton: jest.fn((_handler: () => void) => () => {}),
    network: createFakeNetwork(),
    localization: {
      getLanguageTags: () => ['en-GB'],
      isRightToLeft: false,
      setRightToLeft: jest.fn(),
      reloadApp: jest.fn(async () => {}),
    },
    deviceType: 'phone' as Services['deviceType'],
    TabNavigator: () => null,
    DatePicker: () => null,
    SheetTextInput: () => null,
    ...createTestCoverServices(),
    ...createTestFileServices(),
    ...createTestLookupServices(),
    ...createTestSyncServices(),
    ...createTestTabletServices(),
    ...createTestWatchServices(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
