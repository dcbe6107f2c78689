import '@/native/pluralRules';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeCoverServices } from '@/native/coverServices';
import { createNativeFileServices } from '@/native/fileServices';
import { createNativeLookupServices } from '@/native/lookupServices';
import { createNativeSyncServices } from '@/native/syncServices';
import { createNativeTabletServices } from '@/native/tabletServices';
import { createNativeWatchServices } from '@/native/watchServices';
import { createNativePlatformServices } from '@/native/platformServices';
import { Root } from '@/Root';
import { startApplication } from '@/stores/application';

void preventAutoHideAsync();

const application = startApplication({
  ...createNativePlatformServices(),
  ...createNativeCoverServices(),
  ...createNativeFileServices(),
  ...createNativeLookupServices(),
  ...createNativeSyncServices(),
  ...createNativeTabletServices(),
  ...createNativeWatchServices(),
});

registerRootComponent(() => <Root application={application} />);
